import { precompress } from '@stock-research/backend/http/precompress';

/** Otherwise each server that starts on a new build spends many seconds on the same brotli copies. */
export default async function compressOnce() {
  await (
    await precompress('dist/web')
  ).finished;
}
