import etag from '@fastify/etag';
import type { MarketData } from '@stock-research/market/marketData';
import Fastify, { type FastifyInstance } from 'fastify';
import { serveMarketRoutes, type ApiOptions } from './http/api';
import { replyToError, sendError } from './http/errors';
import { privacyPage } from './http/privacyPage';
import { CONTENT_SECURITY_POLICY, isAppLink, sendApp, serveWebFiles } from './http/webApp';

export const DEFAULT_REQUESTS_PER_MINUTE = 6000;
const REQUEST_TIMEOUT_MS = 15_000;

interface ServerOptions extends Partial<ApiOptions> {
  source: MarketData;
  /** The absolute path of the app's web build. */
  webFolder?: string;
  /** Addresses of reverse proxies whose `X-Forwarded-For` names the client. */
  trustProxy?: string;
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { source, dataset, webFolder, requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE, trustProxy } = options;
  const app = Fastify({
    trustProxy,
    bodyLimit: 1024,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
    frameworkErrors: replyToError,
  });
  app.setErrorHandler(replyToError);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff').header('referrer-policy', 'no-referrer');
    done();
  });

  // Weak, because one tag stands for the plain and the compressed forms of a reply.
  await app.register(etag, { weak: true });
  await app.register(serveMarketRoutes, { prefix: '/v1', source, dataset, requestsPerMinute });

  app.get('/privacy', async (_request, reply) => {
    reply.type('text/html; charset=utf-8');
    reply.headers({ 'cache-control': 'no-cache', 'content-security-policy': CONTENT_SECURITY_POLICY });
    return privacyPage();
  });

  if (webFolder) await serveWebFiles(app, webFolder);
  app.setNotFoundHandler((request, reply) => {
    if (webFolder && isAppLink(request)) return sendApp(reply);
    return sendError(reply, 404, 'notFound', 'There is no such route. See /v1/openapi.json.');
  });
  return app;
}
