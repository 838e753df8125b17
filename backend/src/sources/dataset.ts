import { createHash } from 'node:crypto';

/** Stable for one origin of data, without telling clients its path or address. */
export function datasetName(kind: string, origin: string): string {
  return `${kind}-${createHash('sha256').update(origin).digest('hex').slice(0, 12)}`;
}
