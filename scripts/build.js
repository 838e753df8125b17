// usage: build.js [server] [web]. With neither, it builds both.
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT, run, TO_STDERR } from './run.js';
import { whenStale } from './stale.js';

const named = process.argv.slice(2);
const wanted = (part) => named.length === 0 || named.includes(part);
const SHARED = ['package-lock.json', 'market/src', 'scripts/build.js'];
const APP = ['src', 'assets', 'public', 'index.ts', 'app.json', 'babel.config.js', 'metro.config.js'];

if (wanted('server')) {
  await whenStale('dist/.server', [...SHARED, 'backend/src'], () =>
    build({
      absWorkingDir: ROOT,
      entryPoints: ['backend/src/main.ts'],
      outfile: 'dist/server.cjs',
      bundle: true,
      platform: 'node',
      target: 'node20',
    }),
  );
}

if (wanted('web')) {
  const exportWeb = ['expo', 'export', '--platform', 'web', '--output-dir', '../dist/web'];
  await whenStale('dist/.web', [...SHARED, ...APP.map((name) => `mobile/${name}`)], () =>
    run('npx', exportWeb, { cwd: path.join(ROOT, 'mobile'), ...TO_STDERR }),
  );
}
