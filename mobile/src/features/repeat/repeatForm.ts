import type { Day } from '@stock-research/market/day';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { dayRule, numberRule } from '@/components/form/rules';
import type { RouteParams } from '@/constants/routes';
import { minorUnits } from '@/lib/money';
import { type Repeat, REPEAT_PERIODS } from '@/lib/records/repeat';
import { format } from '@/services/locale';
import { symbolRule } from '@/kits/symbols/SymbolField';
import { type TypedWeight, typedWeights, weightsRule } from '@/kits/weights/typedWeights';
import { t } from './strings';

export interface RepeatFields extends Pick<Repeat, 'type' | 'fee' | 'fractional' | 'deposits' | 'period'> {
  what: 'one' | 'mix';
  symbol: string;
  items: TypedWeight[];
  amount: string;
  qty: string;
  from: Day;
  to: Day;
}

export interface RepeatTerms extends Omit<Repeat, 'id' | 'anchor' | 'next'> {
  from: Day;
  to: Day;
}

export type RepeatForm = UseFormReturn<RepeatFields, unknown, RepeatTerms>;

export function repeatRules(currency: string): z.ZodType<RepeatTerms, RepeatFields> {
  const decimals = minorUnits(currency);
  const common = {
    type: z.enum(['buy', 'sell']),
    amount: numberRule({ positive: true, decimals, ifEmpty: '' }),
    fee: numberRule({ decimals, ifEmpty: '0' }),
    period: z.enum(REPEAT_PERIODS),
    from: dayRule(),
    to: dayRule(),
    fractional: z.boolean(),
    deposits: z.boolean(),
  };
  const one = { symbol: symbolRule, items: z.any(), qty: numberRule({ positive: true, ifEmpty: '' }) };
  const mix = { symbol: z.string(), items: weightsRule, qty: z.string().transform(() => '') };
  return z
    .discriminatedUnion('what', [
      z.object({ ...common, ...one, what: z.literal('one') }),
      z.object({ ...common, ...mix, what: z.literal('mix') }),
    ])
    .transform(({ what, symbol, items, amount, qty, ...terms }, context): RepeatTerms => {
      const refuse = (field: keyof RepeatFields, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (!amount && !qty) refuse('amount', t(what === 'one' ? 'sizeNeeded' : 'amountNeeded'));
      if (terms.to < terms.from) refuse('to', t('backwards'));
      return {
        ...terms,
        items: what === 'one' ? [{ symbol, weightPct: '100' }] : items,
        sizedBy: amount ? 'amount' : 'qty',
        size: amount || qty,
      };
    });
}

const isPlain = (text: string | undefined): text is string => /^\d+(\.\d+)?$/.test(text ?? '');
const editable = (plain: string | undefined): string =>
  isPlain(plain) && Number(plain) > 0 ? format.editable(plain) : '';

export function firstFields(
  params: RouteParams['Repeat'],
  saved: Repeat | undefined,
  today: Day,
): RepeatFields {
  if (saved) {
    const { type, items, sizedBy, size, fee, fractional, deposits, period, next } = saved;
    const isMix = items.length > 1;
    return {
      ...{ type, fractional, deposits, period, fee: editable(fee), from: next, to: today },
      what: isMix ? 'mix' : 'one',
      symbol: isMix ? '' : items[0]!.symbol,
      items: isMix ? typedWeights(items) : [],
      ...{ amount: '', qty: '', [sizedBy]: editable(size) },
    };
  }
  const { side, symbol = '', amount, qty, fee, from = '' } = params ?? {};
  return {
    type: side === 'sell' ? 'sell' : 'buy',
    what: 'one',
    symbol,
    items: [],
    amount: editable(amount),
    qty: amount ? '' : editable(qty),
    fee: editable(fee),
    period: 'monthly',
    from,
    to: today,
    fractional: true,
    deposits: true,
  };
}

/** What is kept of a repeat once its rows are saved. Filling in earlier dates must not offer the recorded ones again. */
export function repeatAfter(repeat: Repeat, next: Day, saved?: Repeat): Repeat {
  return saved && next < saved.next
    ? { ...repeat, anchor: saved.anchor, next: saved.next }
    : { ...repeat, next };
}

/** A repeat that goes on from where it stopped keeps the date that it counts from. */
export function repeatOf({ from, to: _to, ...terms }: RepeatTerms, id: string, saved?: Repeat): Repeat {
  const goesOn = saved?.next === from && saved.period === terms.period;
  return { id, ...terms, anchor: goesOn ? saved.anchor : from, next: from };
}
