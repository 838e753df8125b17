import type { Page } from '@playwright/test';

type ShelfName = 'records' | 'reports' | 'replies';

/** The keys of one of the app's IndexedDB databases, each with its value if `read`. Those that contain `damage` are spoilt. */
function visit(
  page: Page,
  name: ShelfName,
  options: { read?: boolean; damage?: string } = {},
): Promise<Record<string, string>> {
  return page.evaluate(
    async ({ name, read, damage }) => {
      const done = (request: IDBRequest) =>
        new Promise<never>((resolve) => (request.onsuccess = () => resolve(request.result as never)));
      if (!(await indexedDB.databases()).some((database) => database.name === name)) return {};
      const database: IDBDatabase = await done(indexedDB.open(name));
      const items = database.transaction('items', 'readwrite').objectStore('items');
      const keys: string[] = await done(items.getAllKeys());
      const values: string[] = read ? await done(items.getAll()) : [];
      for (const key of keys) if (damage && key.includes(damage)) await done(items.put('damaged', key));
      database.close();
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? '']));
    },
    { name, ...options },
  );
}

/** A reply is shown before it is stored, so a test that needs it after a reload waits for it here. */
export const savedReplies = async (page: Page, kind: 'bars' | 'history') =>
  Object.keys(await visit(page, 'replies')).filter((key) => key.includes(kind));

export const shelfItems = (page: Page, name: ShelfName) => visit(page, name, { read: true });

/** Resolves to all its keys. */
export const damageOnShelf = async (page: Page, name: ShelfName, damage: string) =>
  Object.keys(await visit(page, name, { damage }));
