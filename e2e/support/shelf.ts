import type { Page } from '@playwright/test';

type ShelfName = 'records' | 'reports' | 'replies';

/** The keys of one of the app's IndexedDB databases. Those that contain `damage` get a value that cannot be read. */
function visit(page: Page, name: ShelfName, damage?: string): Promise<string[]> {
  return page.evaluate(
    async ([name, damage]) => {
      const done = (request: IDBRequest) =>
        new Promise<never>((resolve) => (request.onsuccess = () => resolve(request.result as never)));
      if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
      const database: IDBDatabase = await done(indexedDB.open(name!));
      const items = database.transaction('items', 'readwrite').objectStore('items');
      const keys: string[] = await done(items.getAllKeys());
      for (const key of keys) if (damage && key.includes(damage)) await done(items.put('damaged', key));
      database.close();
      return keys;
    },
    [name, damage],
  );
}

export const shelfKeys = (page: Page, name: ShelfName) => visit(page, name);

export const damageOnShelf = (page: Page, name: ShelfName, keyPart: string) => visit(page, name, keyPart);
