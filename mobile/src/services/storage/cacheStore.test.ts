import { createCacheStore } from './cacheStore';
import { MemoryShelf } from './testing/memoryDevice';

const KILO = 'x'.repeat(1000);

function start(pinned = '') {
  const shelf = new MemoryShelf();
  const cache = createCacheStore(() => shelf, { pinned: 2500, others: 3500 });
  const write = (name: string, text = KILO) =>
    cache.write(new Map([[name, text]]), (other) => pinned.includes(other));
  async function held() {
    const texts = await Promise.all([...'abcdef'].map(cache.read));
    return [...'abcdef'].filter((_, index) => texts[index]).join('');
  }
  return { shelf, cache, write, held };
}

test('what was written longest ago goes first', async () => {
  const { write, held } = start();
  for (const name of 'abcad') await write(name);
  expect(await held()).toBe('acd');
});

test('texts written together count as written in their order', async () => {
  const { cache, held } = start();
  const texts = new Map([...'abcd'].map((name) => [name, KILO]));
  expect([await cache.write(texts, () => false), await held()]).toEqual([false, 'bcd']);
});

test('pinned values outlive newer ones, and take none of their room', async () => {
  const { write, held } = start('ab');
  await Promise.all([...'abcdef'].map((name) => write(name)));
  expect(await held()).toBe('abdef');
});

test('a value too large for the cache evicts nothing', async () => {
  const { cache, write } = start();
  await write('a');
  expect([await write('a', KILO.repeat(4)), await cache.read('a')]).toEqual([false, KILO]);
});

test('names asked for in one turn are one read', async () => {
  const { shelf, held } = start();
  const read = jest.spyOn(shelf, 'read');
  await held();
  expect(read).toHaveBeenCalledTimes(1);
});

test('an erase takes a write that was under way with it', async () => {
  const { shelf, cache, write } = start();
  await Promise.all([write('a'), cache.erase()]);
  expect(shelf.items.size).toBe(0);
});

test('a device that refuses is no error', async () => {
  const { shelf, cache, write } = start();
  shelf.broken = true;
  expect([await write('a'), await cache.read('a')]).toEqual([false, undefined]);
});
