import { dayFromNumber, dayNumber } from '@stock-research/market/day';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { minorUnits } from '../money';
import { type ColumnFormat, packColumn, unpackBytes, unpackColumn } from '../packing';
import { comparisonParamsSchema } from '../records/backtestParams';
import { RATIO_DECIMALS, roundTo } from '../rounding';
import { eachSliced, type Sliced, within } from '../slices';
import { type Comparison, rangeLimitSchema } from './comparison';
import { MAX_YEARS } from './limits';
import { assetValuesOn, investedAfter } from './roundedFigures';
import { rowsByAsset, SHARE_DECIMALS, tradeMoneyOf } from './trades';
import { type BacktestResult, stepSchema, summarySchema, TRACKS, type TradeColumns } from './types';

/** The summary as it is, and one packed text for each column of numbers. */
export interface FrozenBacktest {
  head: z.input<typeof headSchema>;
  columns: string[];
}

const MOST_DAYS = MAX_YEARS * 366;
const DAYS_A_SLICE = 100;
const VERSION_1_HEAD_BYTES = 1_000_000;
const TRADE_COLUMNS = ['quantity', 'fill', 'amount', 'fee', 'slippage', 'invested'] as const;

const headSchema = z
  .object({
    dayCount: z.int().min(2).max(MOST_DAYS),
    steps: z.array(stepSchema).min(1),
    summary: summarySchema,
  })
  .refine(({ steps, dayCount }) =>
    steps.every(({ day }, step) => day < dayCount && (step === 0 ? day === 0 : day > steps[step - 1]!.day)),
  )
  .refine(({ summary: { assets, years, worstDrawdown } }) =>
    [...years.map((year) => year.atEnd), ...Object.values(worstDrawdown ?? {})].every(
      ({ contributions }) => contributions.length === assets.length,
    ),
  )
  .refine(({ summary: { assets, correlation } }) =>
    (correlation ? [correlation, ...correlation] : []).every(({ length }) => length === assets.length),
  );

const frozenSchema = z.object({ head: headSchema, columns: z.array(z.string()) });

function columnFormats(
  money: number,
): Record<keyof TradeColumns | 'day' | 'value' | 'drawdown', ColumnFormat> {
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

/** One column for each asset, from rows that hold every asset. */
function* columnsOf(assets: number, length: number, rowAt: (at: number) => number[]): Sliced<Float64Array[]> {
  const columns = Array.from({ length: assets }, () => new Float64Array(length));
  for (let at = 0; at < length; at++) {
    const row = rowAt(at);
    for (let asset = 0; asset < assets; asset++) columns[asset]![at] = row[asset]!;
    if (at % DAYS_A_SLICE === 0) yield at / length;
  }
  return columns;
}

/** A compact JSON value that keeps every figure as it is shown. */
export function* freezeBacktest(result: BacktestResult): Sliced<FrozenBacktest> {
  const {
    days,
    values,
    drawdown,
    unitValues: _prices,
    units: _shares,
    steps,
    trades,
    thawed: _,
    ...summary
  } = result;
  const formats = columnFormats(minorUnits(result.currency));
  const assetValues = yield* within(
    0,
    0.4,
    columnsOf(trades.length, days.length, (day) => assetValuesOn(result, day)),
  );
  const invested = yield* within(
    0.4,
    0.45,
    columnsOf(trades.length, steps.length, (step) => investedAfter(result, step)),
  );
  const money = yield* within(
    0.45,
    0.5,
    eachSliced(rowsByAsset(result), (row) => tradeMoneyOf(result, row)),
  );

  type Column = [ArrayLike<number>, ColumnFormat];
  const all: Column[] = [
    [days.map(dayNumber), formats.day],
    ...trades.flatMap((own, asset): Column[] => {
      const shown = { ...own, ...money[asset]!, invested: invested[asset]! };
      return [
        [assetValues[asset]!, formats.value],
        ...TRADE_COLUMNS.map((name): Column => [shown[name], formats[name]]),
      ];
    }),
    [values.buyAndHold, formats.value],
    [values.benchmark, formats.value],
    ...TRACKS.map((track): Column => [drawdown[track], formats.drawdown]),
  ];
  const columns = yield* within(
    0.5,
    1,
    eachSliced(all, (column) => packColumn(...column)),
  );
  return { head: { dayCount: days.length, steps, summary }, columns };
}

/** Version 1 was one text: a checksum, the packed head and the columns, with spaces between. */
function partsOfVersion1(text: string): unknown {
  const [checksum = '', head = '', ...columns] = text.split(' ');
  let hash = 0;
  for (let at = checksum.length + 1; at < text.length; at++)
    hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
  if ((hash >>> 0).toString(36) !== checksum) throw new RangeError('Wrong checksum');
  return { head: JSON.parse(strFromU8(unpackBytes(head, VERSION_1_HEAD_BYTES))), columns };
}

/**
 * Version 1 packed money to the device's minor unit, which for HUF and others was a whole one on some devices.
 * Buy-and-hold starts at the capital, and so shows which it was.
 */
function moneyDecimalsOf({ head: { dayCount, summary }, columns }: z.infer<typeof frozenSchema>): number {
  const decimals = minorUnits(summary.currency);
  const buyAndHold = columns[1 + summary.assets.length * (1 + TRADE_COLUMNS.length)] ?? '';
  const [start = 0] = unpackColumn(buyAndHold, dayCount, columnFormats(decimals).value);
  return start < Number(summary.params.capital) / 2 ? 0 : decimals;
}

function* thaw({ head, columns }: z.infer<typeof frozenSchema>): Sliced<BacktestResult> {
  const { dayCount, steps, summary } = head;
  const formats = columnFormats(moneyDecimalsOf({ head, columns }));
  let read = 0;
  function* next(count: number, format: ColumnFormat): Sliced<Float64Array> {
    yield read / columns.length;
    return unpackColumn(columns[read++] ?? '', count, format);
  }

  const days = yield* within(0, 0, eachSliced([...(yield* next(dayCount, formats.day))], dayFromNumber));
  const assetValues: Float64Array[] = [];
  const trades: TradeColumns[] = [];
  const portfolio = new Float64Array(dayCount);
  while (assetValues.length < summary.assets.length) {
    const values = yield* next(dayCount, formats.value);
    for (let day = 0; day < dayCount; day++) portfolio[day]! += values[day]!;
    assetValues.push(values);
    const own = {} as TradeColumns;
    for (const name of TRADE_COLUMNS) own[name] = yield* next(steps.length, formats[name]);
    trades.push(own);
  }
  const values = {
    portfolio: portfolio.map((total) => roundTo(total, formats.value.decimals)),
    buyAndHold: yield* next(dayCount, formats.value),
    benchmark: yield* next(dayCount, formats.value),
  };
  const drawdown: BacktestResult['drawdown'] = { ...values };
  for (const track of TRACKS) drawdown[track] = yield* next(dayCount, formats.drawdown);
  // A report keeps each asset's whole value, as if it were one unit.
  const ones = assetValues.map(() => 1);
  const units = steps.map(() => ones);
  return { ...summary, days, steps, unitValues: assetValues, units, trades, values, drawdown, thawed: true };
}

/** Null where what was frozen is damaged. */
export function* thawBacktest(frozen: unknown): Sliced<BacktestResult | null> {
  try {
    return yield* thaw(frozenSchema.parse(typeof frozen === 'string' ? partsOfVersion1(frozen) : frozen));
  } catch {
    return null;
  }
}

const frozenComparisonSchema = z
  .object({
    params: comparisonParamsSchema,
    limits: z.array(rangeLimitSchema),
    results: z.array(z.unknown()),
  })
  .refine(({ params, results }) => results.length === params.mixes.length);

export function* freezeComparison(comparison: Comparison): Sliced<z.infer<typeof frozenComparisonSchema>> {
  const results: FrozenBacktest[] = [];
  for (const result of comparison.results) results.push(yield* freezeBacktest(result));
  return { ...comparison, results };
}

export function* thawComparison(frozen: unknown): Sliced<Comparison | null> {
  const comparison = frozenComparisonSchema.safeParse(frozen).data;
  const results: BacktestResult[] = [];
  for (const part of comparison?.results ?? []) {
    const result = yield* thawBacktest(part);
    if (!result) return null;
    results.push(result);
  }
  return comparison ? { ...comparison, results } : null;
}
