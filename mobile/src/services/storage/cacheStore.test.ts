import { createCacheStore } from './cacheStore';
import { MemoryDisk } from './testing/memoryStore';

const KILO = 'x'.repeat(1000);

function start() {
  const disk = new MemoryDisk();
  const cache = createCacheStore(disk.area('cache'), () => 3500);
  const held = () => ['a', 'b', 'c', 'd'].filter((key) => cache.getItem(key) !== null).join('');
  return { disk, cache, held };
}

test('what was written longest ago goes first, and the whole stays within its limit', () => {
  const { disk, cache, held } = start();
  for (const key of 'abcad') cache.setItem(key, KILO);
  expect(held()).toBe('acd');
  expect(disk.used).toBeLessThanOrEqual(3500);
});

test('a pinned value outlives newer ones', () => {
  const { cache, held } = start();
  cache.setItem('a', KILO, { pinned: true });
  for (const key of 'bcd') cache.setItem(key, KILO);
  expect(held()).toBe('acd');
});

test('a value too large for the cache evicts nothing', () => {
  const { cache } = start();
  cache.setItem('a', KILO);
  expect(cache.setItem('a', KILO.repeat(4))).toBe(false);
  expect(cache.getItem('a')).toBe(KILO);
});

test('a full device is no error', () => {
  const { disk, cache } = start();
  disk.quota = 0;
  expect(cache.setItem('a', KILO)).toBe(false);
});
