import { spawn } from 'node:child_process';

const COMMAND = 'scripts/stock-research.js';

/** The built app and API on a free loopback port. `options` are those of `npm start`. */
export function startServer(
  options: string[] = [],
  checkout = '.',
): Promise<{ url: string; stop: () => void }> {
  const server = spawn(process.execPath, [COMMAND, '--port', '0', ...options], {
    cwd: checkout,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    server.on('exit', (code) => reject(new Error(`The server stopped with code ${code}.`)));
    server.stdout.on('data', (text) => {
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(String(text))?.[0];
      if (url) resolve({ url, stop: () => server.kill() });
    });
  });
}
