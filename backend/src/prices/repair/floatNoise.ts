import type { Quote } from '@stock-research/market/schemas';

const FLOAT_DIGITS = 7;
/** With fewer, the last digits can be real cents of a large price. */
const NOISY_DECIMALS = 5;

/** 78.19 for 78.19000244, which is how a 32-bit float holds it. Any other number is left as it is. */
export function withoutNoise(price: number): number {
  const meant = Number(price.toPrecision(FLOAT_DIGITS));
  const decimals = String(price).split('.')[1]?.length ?? 0;
  return decimals >= NOISY_DECIMALS && Number(Math.fround(meant).toFixed(decimals)) === price ? meant : price;
}

export function quoteWithoutNoise(quote: Quote): Quote {
  const { price, dayHigh, dayLow } = quote;
  return {
    ...quote,
    price: withoutNoise(price),
    dayHigh: dayHigh && withoutNoise(dayHigh),
    dayLow: dayLow && withoutNoise(dayLow),
  };
}
