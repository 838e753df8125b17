import type { MarketError } from '@stock-research/market/marketData';

const ABOUT_ONE_SYMBOL: MarketError['code'][] = ['unknownSymbol', 'unreadableFile', 'badReply', 'badRequest'];

type Schedule = <Reply>(request: () => Promise<Reply>) => Promise<Reply>;

/**
 * Runs at most `width` requests at once, so that long downloads neither use up each other's timeout nor hold
 * up quotes. When the server fails, those still waiting fail with it instead of each waiting its own ten seconds.
 */
export function limitConcurrency(width: number): Schedule {
  const waiting: { start(): void; fail(error: unknown): void }[] = [];
  let running = 0;

  return async (request) => {
    if (running < width) running += 1;
    else await new Promise<void>((start, fail) => waiting.push({ start, fail }));
    try {
      return await request();
    } catch (error) {
      if (!ABOUT_ONE_SYMBOL.includes((error as MarketError).code))
        for (const turn of waiting.splice(0)) turn.fail(error);
      throw error;
    } finally {
      const next = waiting.shift();
      if (next) next.start();
      else running -= 1;
    }
  };
}
