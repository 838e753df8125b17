import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { DATASET_HEADER, MarketError, type MarketData } from '@stock-research/market/marketData';
import { ROUTES, type RouteName } from '@stock-research/market/routes';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { constants } from 'node:zlib';
import { FRESH_SECONDS } from '../freshness';
import { errorSchema } from './errors';

const MS_PER_MINUTE = 60_000;

export interface ApiOptions {
  source: MarketData;
  /** The source's data set, if that cannot change. It spares clients asking for `info` again. */
  dataset?: string;
  /** For each client address. */
  requestsPerMinute: number;
}

/** A device always asks again, by ETag: it keeps its own cache, and must notice a change of source at once. */
function cacheControl(name: RouteName): string {
  return FRESH_SECONDS[name] === 0 ? 'no-cache' : `public, max-age=0, s-maxage=${FRESH_SECONDS[name]}`;
}

const written = new WeakMap<object, string>();

/** Writing 30 years of prices as text is most of the cost of sending them. */
function toJsonOnce(reply: object): string {
  if (!written.has(reply)) written.set(reply, JSON.stringify(reply));
  return written.get(reply)!;
}

export async function serveMarketRoutes(
  app: FastifyInstance,
  { source, dataset, requestsPerMinute }: ApiOptions,
): Promise<void> {
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD'],
    exposedHeaders: ['Retry-After', 'ETag', DATASET_HEADER],
  });
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MS_PER_MINUTE,
    // A shared cache would hand one client's count to another.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) =>
      new MarketError('rateLimited', 'Too many requests.', Math.ceil(ttl / 1000)),
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // On columns of digits, higher levels cost several times the time to save a few percent.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
  });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Stock Research market API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Sources check what they read, so checking each reply again would only cost time.
  app.setSerializerCompiler(({ url }) => (url.endsWith('/history') ? toJsonOnce : JSON.stringify));

  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const { summary, query, reply: replySchema } = ROUTES[name];
    const response = { 200: replySchema, default: errorSchema };
    const schema = { operationId: name, summary, querystring: query, response };
    app.get(`/${name}`, { schema }, async (request, reply) => {
      const body = await source[name](request.query as never);
      reply.header('cache-control', cacheControl(name));
      if (dataset) reply.header(DATASET_HEADER, dataset);
      return body;
    });
  }

  app.get('/openapi.json', { schema: { hide: true } }, async (_request, reply) => {
    reply.header('cache-control', 'no-cache');
    return app.swagger();
  });
}
