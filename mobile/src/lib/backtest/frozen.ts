import { dayFromNumber, dayNumber } from '@stock-research/market/day';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { minorUnits } from '../money';
import { RATIO_DECIMALS, roundTo } from '../rounding';
import { MAX_YEARS, MIN_TRADING_DAYS } from './limits';
import { type ColumnFormat, packBytes, packColumn, unpackBytes, unpackColumn } from '../packing';
import { assetValuesOn, investedAfter, SHARE_DECIMALS } from './roundedFigures';
import { byTrack } from './tracks';
import { type BacktestResult, stepSchema, summarySchema, TRACKS, type TradeColumns } from './types';

// A frozen result is a list of words: a checksum, the summary, then one word for each column of numbers.

const VERSION = 1;
const MAX_HEAD_BYTES = 1_000_000;
const TRADE_COLUMNS = ['quantity', 'fill', 'amount', 'fee', 'slippage', 'invested'] as const;

const headSchema = z
  .object({
    version: z.literal(VERSION),
    dayCount: z
      .int()
      .min(MIN_TRADING_DAYS)
      .max(MAX_YEARS * 366),
    steps: z
      .array(stepSchema)
      .min(1)
      .max(MAX_YEARS * 12 + 1),
    summary: summarySchema,
  })
  .refine(({ steps, dayCount }) =>
    steps.every(({ day }, step) => day < dayCount && (step === 0 ? day === 0 : day > steps[step - 1]!.day)),
  )
  .refine(({ summary: { assets, years, worstDrawdown } }) =>
    [...years.map((year) => year.atEnd), ...Object.values(worstDrawdown ?? {})].every(
      ({ contributions }) => contributions.length === assets.length,
    ),
  );

function columnFormats(
  currency: string,
): Record<keyof TradeColumns | 'day' | 'value' | 'drawdown', ColumnFormat> {
  const money = minorUnits(currency);
  return {
    day: { decimals: 0, level: true },
    value: { decimals: money, level: true },
    drawdown: { decimals: RATIO_DECIMALS, level: true },
    quantity: { decimals: SHARE_DECIMALS, level: false },
    fill: { decimals: SHARE_DECIMALS, level: true },
    amount: { decimals: money, level: false },
    fee: { decimals: money, level: false },
    slippage: { decimals: money, level: false },
    invested: { decimals: money, level: true },
  };
}

function checksum(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  return (hash >>> 0).toString(36);
}

/** Compact text that keeps every figure as it is shown. */
export function encodeBacktest(result: BacktestResult): string {
  const { days, values, drawdown, assetValues: _unrounded, steps, trades, ...summary } = result;
  const formats = columnFormats(result.currency);
  const valuesByDay = days.map((_, day) => assetValuesOn(result, day));
  const investedByStep = steps.map((_, step) => investedAfter(result, step));

  const assetWords = trades.flatMap((own, asset) => {
    const columns = { ...own, invested: investedByStep.map((row) => row[asset]!) };
    return [
      packColumn(
        valuesByDay.map((row) => row[asset]!),
        formats.value,
      ),
      ...TRADE_COLUMNS.map((name) => packColumn(columns[name], formats[name])),
    ];
  });
  const body = [
    packBytes(strToU8(JSON.stringify({ version: VERSION, dayCount: days.length, steps, summary }))),
    packColumn(days.map(dayNumber), formats.day),
    ...assetWords,
    packColumn(values.buyAndHold, formats.value),
    packColumn(values.benchmark, formats.value),
    ...TRACKS.map((track) => packColumn(drawdown[track], formats.drawdown)),
  ].join(' ');
  return `${checksum(body)} ${body}`;
}

function readBody([headWord = '', ...words]: string[]): BacktestResult {
  const { dayCount, steps, summary } = headSchema.parse(
    JSON.parse(strFromU8(unpackBytes(headWord, MAX_HEAD_BYTES))),
  );
  const formats = columnFormats(summary.currency);
  const daily = (format: ColumnFormat): Float64Array => unpackColumn(words.shift() ?? '', dayCount, format);
  const traded = (name: keyof TradeColumns): [string, Float64Array] => [
    name,
    unpackColumn(words.shift() ?? '', steps.length, formats[name]),
  ];

  const days = Array.from(daily(formats.day), dayFromNumber);
  const assets = summary.assets.map(() => ({
    values: daily(formats.value),
    trades: Object.fromEntries(TRADE_COLUMNS.map(traded)) as Record<keyof TradeColumns, Float64Array>,
  }));
  const portfolio = Float64Array.from(days, (_, day) => {
    const total = assets.reduce((sum, { values }) => sum + values[day]!, 0);
    return roundTo(total, formats.value.decimals);
  });
  return {
    ...summary,
    days,
    steps,
    assetValues: assets.map(({ values }) => values),
    trades: assets.map(({ trades }) => trades),
    values: { portfolio, buyAndHold: daily(formats.value), benchmark: daily(formats.value) },
    drawdown: byTrack(() => daily(formats.drawdown)),
  };
}

/** Null where the text is damaged, or is not a frozen backtest of this version. */
export function decodeBacktest(text: string): BacktestResult | null {
  const [stated = '', ...words] = text.split(' ');
  if (checksum(text.slice(stated.length + 1)) !== stated) return null;
  try {
    return readBody(words);
  } catch {
    return null;
  }
}
