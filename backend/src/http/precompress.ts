import { readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|otf|ico)$/;
const COMPRESSORS = {
  gz: (bytes: Buffer) => promisify(gzip)(bytes, { level: 9 }),
  br: (bytes: Buffer) => promisify(brotliCompress)(bytes),
};

async function needsCopy(original: string, copy: string): Promise<boolean> {
  const copied = await stat(copy).catch(() => null);
  return !copied || copied.mtimeMs < (await stat(original)).mtimeMs;
}

async function writeCopy(original: string, extension: keyof typeof COMPRESSORS): Promise<void> {
  const copy = `${original}.${extension}`;
  if (!(await needsCopy(original, copy))) return;
  const unfinished = `${copy}.${process.pid}.tmp`;
  await writeFile(unfinished, await COMPRESSORS[extension](await readFile(original)));
  await rename(unfinished, copy);
}

/**
 * Writes `.gz` and `.br` copies beside the files of a web build that lack current ones. It resolves once gzip
 * is there; brotli takes seconds, and is served from when it is done.
 */
export async function precompress(folder: string): Promise<{ finished: Promise<void> }> {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(folder, name));
  for (const file of files) {
    if (await needsCopy(file, `${file}.br`)) await rm(`${file}.br`, { force: true });
  }
  await Promise.all(files.map((file) => writeCopy(file, 'gz')));
  const writeBrotliCopies = async (): Promise<void> => {
    for (const file of files) await writeCopy(file, 'br');
  };
  return { finished: writeBrotliCopies() };
}
