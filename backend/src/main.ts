import type { MarketData } from '@stock-research/market/marketData';
import type { AddressInfo } from 'node:net';
import { precompress } from './http/precompress';
import { readOptions, USAGE, type Options } from './options';
import { createServer } from './server';
import { createSampleSource } from './sources/sample/sampleSource';

interface OpenSource {
  source: MarketData;
  description: string;
  /** Work that can wait until the server is listening. */
  afterStart?(): Promise<void>;
}

function openSource(_options: Options): OpenSource {
  return { source: createSampleSource(), description: 'the sample market (generated prices)' };
}

function warnUncompressed(error: Error): void {
  console.warn(`Part of the web build is served uncompressed: ${error.message}`);
}

async function start(options: Options): Promise<void> {
  const { source, description, afterStart } = openSource(options);
  if (options.web) {
    const compression = await precompress(options.web).catch(warnUncompressed);
    compression?.finished.catch(warnUncompressed);
  }
  const server = await createServer({
    source,
    webFolder: options.web,
    requestsPerMinute: options['rate-limit'],
    trustProxy: options['trust-proxy'],
  });
  await server.listen({ port: options.port, host: options.host });

  const { port } = server.server.address() as AddressInfo;
  const host = options.host.includes(':') ? `[${options.host}]` : options.host;
  console.log(`Stock Research is at http://${host}:${port}`);
  console.log(`Serving ${description}.`);
  await afterStart?.();
}

async function main(): Promise<void> {
  const options = readOptions(process.argv.slice(2));
  if (options.help) console.log(USAGE);
  else await start(options);
}

main().catch((error: NodeJS.ErrnoException) => {
  const advice = error.code === 'EADDRINUSE' ? 'Choose another with --port.' : 'See --help.';
  console.error(`${error.message}\n${advice}`);
  process.exit(1);
});
