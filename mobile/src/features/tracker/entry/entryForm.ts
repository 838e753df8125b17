import type { Day } from '@stock-research/market/day';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { dayRule, noteRule, numberRule } from '@/components/form/rules';
import { grossOf, MAX_WHOLE_DIGITS, minorUnits } from '@/lib/money';
import type { Trade } from '@/lib/records/transaction';
import type { EntryDraft, EntryType, Measurement, TrackerEntry } from '@/lib/records/trackerEntry';
import { PERCENT_DECIMALS } from '@/lib/tracker/drift';
import { byLogOrder } from '@/lib/tracker/sequence';
import { copyTrade } from '@/lib/tracker/source';
import { format } from '@/services/locale';
import { symbolRule } from '@/kits/symbols/SymbolField';
import { t } from './strings';

/** Beyond the seven types: trades picked from the ledger, an edit of one of those, and a pause with its resume. */
export type FormKind = EntryType | 'ledgerTrades' | 'copiedTrade' | 'pastPause';

export interface EntryValues {
  kind: FormKind;
  date: Day;
  text: string;
  driftPct: string;
  measurement: Measurement | null;
  side: 'buy' | 'sell';
  symbol: string;
  qty: string;
  price: string;
  fee: string;
  amount: string;
  picked: Trade[];
  resumedOn: Day;
  alsoPortfolio: boolean;
}

export type EntryControl = Control<EntryValues, unknown, EntryDraft[]>;

export function blankValues(kind: FormKind, today: Day): EntryValues {
  const texts = { text: '', driftPct: '', symbol: '', qty: '', price: '', fee: '', amount: '' };
  return {
    ...texts,
    kind,
    date: today,
    resumedOn: today,
    side: 'buy',
    measurement: null,
    picked: [],
    alsoPortfolio: false,
  };
}

export function valuesOf(entry: TrackerEntry): EntryValues {
  const common = { ...blankValues(entry.type, entry.date), text: entry.text };
  switch (entry.type) {
    case 'drift':
      return { ...common, driftPct: format.editable(entry.driftPct), measurement: entry.measurement ?? null };
    case 'fee':
      return { ...common, amount: format.editable(entry.amount) };
    case 'trade':
      return {
        ...common,
        kind: entry.transactionId === undefined ? 'trade' : 'copiedTrade',
        side: entry.side,
        symbol: entry.symbol,
        qty: format.editable(entry.qty),
        price: format.editable(entry.price),
        fee: format.editable(entry.fee),
      };
    default:
      return common;
  }
}

/** Switching between the forms of one entry types nothing. */
export function differsBeyondKind(values: EntryValues, first: EntryValues): boolean {
  return JSON.stringify({ ...first, ...values, kind: first.kind }) !== JSON.stringify(first);
}

type Rule = z.ZodType<EntryDraft[]>;

interface Common {
  date: z.ZodType<Day, string>;
  text: z.ZodType<string, string>;
}

function typedTradeRule(common: Common, currency: string): Rule {
  const fields = z.object({
    ...common,
    side: z.enum(['buy', 'sell']),
    symbol: symbolRule,
    qty: numberRule({ positive: true }),
    price: numberRule({ positive: true }),
    fee: numberRule({ decimals: minorUnits(currency), ifEmpty: '0' }),
  });
  return fields.transform((trade, context) => {
    const gross = grossOf(trade.qty, trade.price, currency);
    if (gross.isZero() || gross.gte(10 ** MAX_WHOLE_DIGITS)) {
      context.addIssue({
        code: 'custom',
        path: ['price'],
        message: t(gross.isZero() ? 'zeroGross' : 'hugeGross'),
      });
    }
    return [{ type: 'trade', ...trade, amount: gross.toString(), currency }];
  });
}

function ledgerTradesRule(currency: string): Rule {
  return z
    .object({ text: noteRule, picked: z.array(z.custom<Trade>()).min(1, t('pickOne')) })
    .transform(({ text, picked }) =>
      picked.sort(byLogOrder).map((trade) => ({ type: 'trade', text, ...copyTrade(trade, currency) })),
    );
}

function pastPauseRule(common: Common): Rule {
  return z
    .object({ ...common, resumedOn: dayRule() })
    .refine(({ date, resumedOn }) => resumedOn >= date, { path: ['resumedOn'], error: t('beforePause') })
    .transform(({ date, text, resumedOn }) => [
      { type: 'pause', date, text },
      { type: 'resume', date: resumedOn, text: '' },
    ]);
}

function driftRule(common: Common): Rule {
  const driftPct = numberRule({ max: 100, decimals: PERCENT_DECIMALS });
  return z
    .object({ ...common, driftPct, measurement: z.custom<Measurement | null>() })
    .transform((drift) => [{ type: 'drift', ...drift, measurement: drift.measurement ?? undefined }]);
}

/** The form's values in, the entries to save out. */
export function entryRule(kind: FormKind, currency: string, edited: TrackerEntry | undefined): Rule {
  const common = { date: dayRule(edited?.date), text: noteRule };
  switch (kind) {
    case 'observation':
      return z
        .object({ ...common, text: noteRule.min(1, t('textRequired')) })
        .transform((fields) => [{ type: kind, ...fields }]);
    case 'fee':
      return z
        .object({ ...common, amount: numberRule({ positive: true, decimals: minorUnits(currency) }) })
        .transform((fields) => [{ type: kind, ...fields, currency }]);
    case 'drift':
      return driftRule(common);
    case 'trade':
      return typedTradeRule(common, currency);
    case 'ledgerTrades':
      return ledgerTradesRule(currency);
    case 'copiedTrade':
      return z.object({ text: noteRule }).transform(({ text }) => [{ ...edited!, text }]);
    case 'pastPause':
      return pastPauseRule(common);
    default:
      return z.object(common).transform((fields) => [{ type: kind, ...fields }]);
  }
}
