import type { Bar } from '@stock-research/market/schemas';
import { bollinger } from './bollinger';
import { ema } from './ema';
import { kdj } from './kdj';
import { macd } from './macd';
import { rsi } from './rsi';
import type { Series } from './series';
import type { IndicatorName } from './settings';

export type LineName =
  'ema' | 'upper' | 'middle' | 'lower' | 'macd' | 'signal' | 'histogram' | 'rsi' | 'k' | 'd' | 'j';

type PriceBar = Pick<Bar, 'h' | 'l' | 'c' | 'leadIn'>;

function compute(name: IndicatorName, values: readonly number[], bars: readonly PriceBar[]): object {
  const [first, second, third] = values as [number, number, number];
  const closes = bars.map((bar) => bar.c);
  switch (name) {
    case 'ema':
      return { ema: ema(closes, first) };
    case 'bollinger':
      return bollinger(closes, first, second);
    case 'macd':
      return macd(closes, first, second, third);
    case 'rsi':
      return { rsi: rsi(closes, first) };
    case 'kdj':
      return kdj(bars, first, second, third);
  }
}

/** The indicator's lines over the bars that are shown. Lead-in bars feed it and are then dropped. */
export function indicatorLines(
  name: IndicatorName,
  values: readonly number[],
  bars: readonly PriceBar[],
): { name: LineName; values: Series }[] {
  const lines = Object.entries(compute(name, values, bars)) as [LineName, Series][];
  return lines.map(([line, series]) => ({
    name: line,
    values: series.filter((_, index) => !bars[index]!.leadIn),
  }));
}
