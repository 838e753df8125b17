import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

export const TEST_CODE = /\.test\.|[\\/](testing|fixtures)[\\/]/;

/** Every file at or under `relative`, as paths from the project's root. */
export function filesUnder(relative) {
  const full = path.join(ROOT, relative);
  if (!existsSync(full)) return [];
  if (statSync(full).isFile()) return [relative];
  return readdirSync(full)
    .sort()
    .flatMap((name) => filesUnder(path.join(relative, name)));
}

/** Runs `make` unless `stampFile` shows that it already ran on these very inputs. */
export async function whenStale(stampFile, inputs, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder).filter((name) => !TEST_CODE.test(name))) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  const digest = hash.digest('hex');
  const stamp = path.join(ROOT, stampFile);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await make();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
