import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DEFAULT_REQUESTS_PER_MINUTE } from './server';

const DEFAULT_PORT = 8080;

export const USAGE = `Options:
  --data DIR          Serve the price files in this folder
  --download URL      Keep that folder filled with daily prices from this address,
                      in which {symbol} is the symbol and {key} is $DOWNLOAD_KEY
  --download-intraday URL
                      The same for five-minute bars, which keep quotes current
  --upstream URL      Relay another server that speaks this API
                      (with neither, serve the generated sample market)
  --port N            Default ${DEFAULT_PORT}; 0 takes any free port
  --host ADDRESS      Default 127.0.0.1
  --web DIR           Also serve the app's web build from this folder
  --rate-limit N      Requests a minute for each client; default ${DEFAULT_REQUESTS_PER_MINUTE}
  --trust-proxy LIST  Addresses of reverse proxies whose X-Forwarded-For is believed
  --help`;

/** npm runs a script in the package's folder, but a typed path is meant from where it was typed. */
const path = z
  .string()
  .min(1, 'needs a path')
  .transform((typed) => resolve(process.env.INIT_CWD ?? '.', typed));
const wholeNumber = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const statOf = (file: string): ReturnType<typeof statSync> => statSync(file, { throwIfNoEntry: false });

const httpAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true });
const template = httpAddress
  .refine((address) => address.includes('{symbol}'), 'must hold {symbol}')
  .refine((address) => !/\{(?!(symbol|key)\})/.test(address), 'can hold only {symbol} and {key}')
  // Otherwise a client could choose the host that is called.
  .refine(
    (address) => !/^\w+:\/*[^/?]*[{@]/.test(address),
    'cannot have a placeholder or a password before its path',
  )
  .refine(
    (address) => !address.includes('{key}') || process.env.DOWNLOAD_KEY,
    'holds {key}, so set DOWNLOAD_KEY',
  );

const optionsSchema = z
  .object({
    data: path.optional(),
    download: template.optional(),
    'download-intraday': template.optional(),
    upstream: httpAddress.optional(),
    port: wholeNumber.refine((port) => port <= 65_535, 'must be at most 65535').default(DEFAULT_PORT),
    host: z.string().min(1, 'needs an address').default('127.0.0.1'),
    web: path.refine((folder) => statOf(join(folder, 'index.html')), 'must hold an index.html').optional(),
    'rate-limit': wholeNumber.refine((limit) => limit > 0, 'must be at least 1').optional(),
    'trust-proxy': z.string().optional(),
    help: z.boolean().optional(),
  })
  .refine(({ data, upstream }) => !(data && upstream), {
    path: ['data'],
    error: 'cannot go with --upstream',
  })
  // A folder that is to be filled is made if need be.
  .refine((options) => !options.data || (statOf(options.data)?.isDirectory() ?? options.download), {
    path: ['data'],
    error: 'must be a folder',
  })
  .refine((options) => options.data || !(options.download ?? options['download-intraday']), {
    path: ['data'],
    error: 'must name the folder that downloads go to',
  });

export type Options = z.infer<typeof optionsSchema>;

/** Throws an error that names the option at fault. */
export function readOptions(args: string[]): Options {
  const kinds = Object.keys(optionsSchema.shape).map((name) => [
    name,
    { type: name === 'help' ? 'boolean' : 'string' },
  ]);
  const options = optionsSchema.safeParse(parseArgs({ args, options: Object.fromEntries(kinds) }).values);
  if (options.success) return options.data;
  throw new Error(options.error.issues.map(({ path, message }) => `--${path.join()} ${message}`).join('\n'));
}
