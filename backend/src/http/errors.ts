import { MarketError, type MarketErrorCode } from '@stock-research/market/marketData';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

const DEFAULT_RETRY_SECONDS = 30;

const STATUS: Record<MarketErrorCode, number> = {
  badRequest: 400,
  unknownSymbol: 404,
  unreadableFile: 422,
  rateLimited: 429,
  unreachable: 502,
  badReply: 502,
  downloadFailed: 502,
  downloading: 503,
  timeout: 504,
};

export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export function sendError(reply: FastifyReply, status: number, code: string, message: string): FastifyReply {
  return reply.code(status).header('cache-control', 'no-store').send({ error: { code, message } });
}

function describeInvalidQuery(problems: NonNullable<FastifyError['validation']>): string {
  const [{ instancePath, message } = { instancePath: '' }] = problems;
  return `Check the parameter "${instancePath.split('/')[1]}": ${message}`;
}

export function replyToError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof MarketError) {
    if (error.code === 'rateLimited' || error.code === 'downloading')
      reply.header('retry-after', error.retryAfterSeconds ?? DEFAULT_RETRY_SECONDS);
    return sendError(reply, STATUS[error.code], error.code, error.message);
  }
  if (error.validation) return sendError(reply, 400, 'badRequest', describeInvalidQuery(error.validation));
  if (error.statusCode && error.statusCode < 500) {
    return sendError(reply, error.statusCode, 'badRequest', 'The request cannot be understood.');
  }

  // The error's message may hold a symbol or search text, so only its kind and origin are logged.
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? [];
  console.error([`${error.name} in ${request.routeOptions.url ?? 'a request'}`, ...frames].join('\n'));
  return sendError(reply, 500, 'internal', 'The server failed to answer.');
}
