import { createHttpClient } from '@stock-research/market/httpClient';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { createServer } from '../server';
import { openDataFolder } from '../sources/folder/dataFolder';
import { createFolderSource } from '../sources/folder/folderSource';

/** A Wednesday, 11:00 in New York. */
export const MARKET_HOURS = Date.parse('2025-01-15T16:00:00Z');

export function tempFolder(t: TestContext, files: Record<string, string | object> = {}): string {
  const folder = mkdtempSync(join(tmpdir(), 'market-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(
      join(folder, name),
      typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
    );
  }
  return folder;
}

export function folderWith(t: TestContext, files: Record<string, string | object>) {
  const path = tempFolder(t, files);
  const folder = openDataFolder(path, () => MARKET_HOURS);
  return { path, folder, source: createFolderSource(folder) };
}

/** A real server on a free loopback port, closed when the test ends. */
export async function listen(t: TestContext, options: Parameters<typeof createServer>[0]) {
  const server = await createServer(options);
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => server.close());
  return { server, address, client: createHttpClient({ address }) };
}
