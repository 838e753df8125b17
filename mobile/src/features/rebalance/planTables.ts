import { z } from 'zod';
import type { Fact } from '@/components/ui/Facts';
import { toneOf } from '@/components/ui/theme';
import { Decimal } from '@/lib/money';
import { planSchema, saleTaxSchema, type Plan, type PlanRow } from '@/lib/rebalance/types';
import { rebalanceParamsSchema } from '@/lib/records/analysis';
import { roundedPercents } from '@/lib/tracker/drift';
import { format } from '@/services/locale';
import { describeAsOf, runContextSchema } from '@/kits/analysis/runs';
import type { ReportSection } from '@/kits/results/sections';
import { t } from './strings';

export const rebalanceRunSchema = runContextSchema.extend({
  params: rebalanceParamsSchema,
  plan: planSchema,
  /** Absent in reports of version 1. */
  tax: saleTaxSchema.nullish(),
});
export type RebalanceRun = z.infer<typeof rebalanceRunSchema>;

const percent = (pct: number | string, signed = false): string =>
  format.percent(Decimal.div(pct, 100), { signed });

export const isUnfunded = (plan: Plan): boolean => Number(plan.projectedCash) < 0;

/** A line of the proposal in words. The last line is the cash, which has no row. */
interface ProposalLine {
  row: PlanRow | undefined;
  name: string;
  status: string | undefined;
  price: string;
  current: string;
  target: string;
  drift: string;
  amount: string;
  quantity: string;
}

function describeQty(qty: string): string {
  const shares = new Decimal(qty);
  return shares.isZero()
    ? t('noTrade')
    : t(shares.gt(0) ? 'buyQty' : 'sellQty', { qty: format.quantity(shares.abs()) });
}

export function proposalLines({ plan, currency }: RebalanceRun): ProposalLine[] {
  const currentPcts = roundedPercents({
    assets: plan.rows.map(({ symbol, currentPct, targetPct }) => ({
      symbol,
      currentPct: new Decimal(currentPct),
      targetPct: new Decimal(targetPct),
    })),
    cashPct: new Decimal(plan.cashPct),
    driftPct: new Decimal(plan.driftPct),
  });
  return currentPcts.map((currentPct, index) => {
    const row = plan.rows[index];
    const targetPct = new Decimal(row?.targetPct ?? 0).toDecimalPlaces(2);
    return {
      row,
      name: row?.symbol ?? t('cash'),
      status: row && row.status !== 'proposed' ? t(row.status) : undefined,
      price: row?.price ? format.price(row.price, currency) : '',
      current: percent(currentPct),
      target: percent(targetPct.toString()),
      drift: percent(Decimal.sub(currentPct, targetPct).toString(), true),
      amount: row ? format.money(row.amount, currency, { signed: true }) : '',
      quantity: row ? describeQty(row.qty) : '',
    };
  });
}

/** The columns after the asset's name, where there is room for each to stand alone. */
export const FIGURE_COLUMNS = ['price', 'current', 'target', 'drift', 'amount', 'quantity'] as const;

export function outcomeFacts({ plan, currency }: RebalanceRun): Fact[] {
  return [
    {
      label: t('projectedCash'),
      value: format.money(plan.projectedCash, currency),
      tone: isUnfunded(plan) ? 'loss' : 'text',
    },
    {
      label: t('fundingGap'),
      value: format.money(plan.fundingGap, currency),
      tone: Number(plan.fundingGap) > 0 ? 'warning' : 'text',
    },
    { label: t('remainingDrift'), value: percent(plan.remainingDriftPct) },
  ];
}

export function cashFacts({ plan, currency }: RebalanceRun, { depositsGap = false } = {}): Fact[] {
  const deposits = depositsGap && isUnfunded(plan);
  const moved = (amount: Decimal | string): string => format.money(amount, currency, { signed: true });
  return [
    { label: t('cashNow'), value: format.money(plan.cash, currency) },
    ...(deposits ? [{ label: t('deposit'), value: moved(plan.fundingGap) }] : []),
    { label: t('sells'), value: moved(plan.sells) },
    { label: t('buys'), value: moved(Decimal.mul(plan.buys, -1)) },
    { label: t('fees'), value: moved(Decimal.mul(plan.fees, -1)) },
    {
      label: t('projectedCash'),
      value: format.money(deposits ? 0 : plan.projectedCash, currency),
      total: true,
    },
  ];
}

/** None where nothing is sold. */
export function taxFacts({ tax, currency }: RebalanceRun): Fact[] {
  if (!tax) return [];
  const gain = (label: string, amount: Decimal | string): Fact => ({
    label,
    value: format.money(amount, currency, { signed: true }),
    tone: toneOf(Number(amount)),
  });
  return [
    gain(t('shortGain'), tax.short),
    gain(t('longGain'), tax.long),
    { ...gain(t('realized'), Decimal.add(tax.short, tax.long)), total: true },
    { label: t('estimatedTax'), value: format.money(tax.estimate, currency), note: t('estimatedTaxNote') },
  ];
}

export function planWarnings({ plan, currency }: RebalanceRun, { depositsGap = false } = {}): string[] {
  const naming = (
    key: 'unpriced' | 'inDoubt' | 'unaffordable',
    fits: (row: PlanRow) => boolean,
  ): string[] => {
    const symbols = plan.rows.filter(fits).map((row) => row.symbol);
    return symbols.length > 0 ? [t(key, { symbols: symbols.join(', ') })] : [];
  };
  const gap = format.money(plan.fundingGap, currency);
  const scaled = Number(plan.fundingGap) > 0 && !isUnfunded(plan);
  const wantsBuy = (row: PlanRow): boolean => row.status === 'proposed' && Number(row.driftPct) < 0;
  return [
    ...naming('unpriced', (row) => row.status === 'noPrice'),
    ...naming('inDoubt', (row) => row.status === 'checkSplit'),
    ...(isUnfunded(plan) && !depositsGap ? [t('unfunded', { gap })] : []),
    ...(scaled
      ? [t('scaled', { gap }), ...naming('unaffordable', (row) => wantsBuy(row) && row.qty === '0')]
      : []),
  ];
}

export function planFootnote({ plan, asOf }: RebalanceRun): string {
  const prices = describeAsOf(asOf);
  return t('footnote', { drift: percent(plan.driftPct) }) + (prices ? ` ${prices}.` : '');
}

export function planSections(run: RebalanceRun): ReportSection[] {
  return [
    { label: t('outcome'), facts: outcomeFacts(run) },
    ...planWarnings(run),
    {
      label: t('proposal'),
      columns: [t('asset'), ...FIGURE_COLUMNS.map((column) => t(column))],
      lines: proposalLines(run).map((line) => ({
        cells: [
          line.status ? t('withStatus', { symbol: line.name, status: line.status }) : line.name,
          ...FIGURE_COLUMNS.map((column) => line[column]),
        ],
      })),
    },
    planFootnote(run),
    { label: t('cashAfter'), facts: cashFacts(run) },
    ...(run.tax ? [{ label: t('gainsAndTax'), facts: taxFacts(run) }] : []),
  ];
}
