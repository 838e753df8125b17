import type { Fact } from '@/components/ui/Facts';
import { toneOf } from '@/components/ui/theme';
import { type Ledger, paidInOf, rowsOf, type Valuation } from '@/lib/ledger';
import { gainFraction, resultsBySymbol, type SymbolResult } from '@/lib/ledger/results';
import { type Decimal, sum } from '@/lib/money';
import { format } from '@/services/locale';
import type { Explanation } from '@/components/ui/Explanation';
import { explanationText } from './explanationStrings';
import { t } from './strings';
import { gainText, markOf, rateText } from './wording';

const SYMBOLS_LISTED = 25;

interface Part {
  label: string;
  amount: Decimal;
  note?: string;
}

type FactOf = (part: Part, currency: string) => Fact;

export const moneyFact: FactOf = ({ label, amount, note }, currency) => ({
  label,
  note,
  value: format.money(amount, currency),
});

export const gainFact: FactOf = ({ label, amount, note }, currency) => ({
  label,
  note,
  value: gainText(amount, currency),
  tone: toneOf(amount),
});

/** The parts, then their total under a rule. */
export function addUp(parts: Part[], total: Part, currency: string, factOf = moneyFact): Fact[] {
  return [...parts.map((part) => factOf(part, currency)), { ...factOf(total, currency), total: true }];
}

/** The largest first, and past a readable number the rest as one. */
export function largest(parts: Part[]): Part[] {
  const ordered = parts.slice().sort((a, b) => b.amount.abs().comparedTo(a.amount.abs()));
  if (ordered.length <= SYMBOLS_LISTED + 1) return ordered;
  const rest = ordered.splice(SYMBOLS_LISTED);
  return [
    ...ordered,
    { label: t('others', { count: rest.length }), amount: sum(rest.map((part) => part.amount)) },
  ];
}

const single = (title: string, words: string, facts: Fact[]): Explanation => ({
  title,
  steps: [{ words, facts }],
});

const totalOf = (results: SymbolResult[], amountOf: (result: SymbolResult) => Decimal): Decimal =>
  sum(results.map(amountOf));

export function explainValue({ current, currency }: Ledger, valuation: Valuation): Explanation {
  const holdings = valuation.holdings.map(({ symbol, qty, value, pricing }) => ({
    label: symbol,
    amount: value,
    note:
      pricing.status === 'priced'
        ? explanationText('valueOfHolding', {
            qty: format.quantity(qty),
            price: format.price(pricing.price, currency),
          })
        : explanationText('atCost', { mark: markOf(pricing)! }),
  }));
  const valueParts = [...largest(holdings), { label: t('cash'), amount: valuation.cash }];
  const gainParts = [
    { label: t('realized'), amount: current.realizedPnL },
    { label: t('unrealized'), amount: valuation.unrealizedPnL },
    { label: t('dividends'), amount: current.dividends },
  ];
  const rate = gainFraction(valuation.gain, current.deposits);
  const deposits = format.money(current.deposits, currency);
  const note = rate === null ? undefined : explanationText('gainNote', { percent: rateText(rate), deposits });
  return {
    title: t('totalValue'),
    steps: [
      {
        words: explanationText('valueIntro'),
        facts: addUp(valueParts, { label: t('totalValue'), amount: valuation.value }, currency),
      },
      {
        words: explanationText('gainIntro', { paidIn: format.money(valuation.paidIn, currency) }),
        facts: addUp(gainParts, { label: t('gain'), amount: valuation.gain, note }, currency, gainFact),
      },
    ],
  };
}

function transfers({ current }: Ledger): Part[] {
  return [
    { label: explanationText('deposits'), amount: current.deposits },
    { label: explanationText('withdrawals'), amount: current.withdrawals.negated() },
  ];
}

export function explainCash(ledger: Ledger): Explanation {
  const { current, currency } = ledger;
  const rows = rowsOf(ledger);
  const movedBy = (type: 'buy' | 'sell'): Decimal =>
    sum(rows.filter((row) => row.tx.type === type).map((row) => row.cashChange));
  const parts = [
    ...transfers(ledger),
    { label: explanationText('buys'), amount: movedBy('buy') },
    { label: explanationText('sells'), amount: movedBy('sell') },
    { label: t('dividends'), amount: current.dividends },
  ];
  return single(
    t('cash'),
    explanationText('cashIntro'),
    addUp(parts, { label: t('cash'), amount: current.cash }, currency),
  );
}

export function explainPaidIn(ledger: Ledger): Explanation {
  const total = { label: t('paidIn'), amount: paidInOf(ledger.current) };
  return single(
    t('paidIn'),
    explanationText('paidInIntro'),
    addUp(transfers(ledger), total, ledger.currency),
  );
}

export function explainUnrealized({ holdings, unrealizedPnL, currency }: Valuation): Explanation {
  const parts = holdings.map(({ symbol, value, cost, unrealizedPnL: amount, pricing }) => {
    const mark = markOf(pricing);
    const sides = { value: format.money(value, currency), cost: format.money(cost, currency) };
    return {
      label: symbol,
      amount,
      note: mark ? explanationText('atCost', { mark }) : explanationText('worthLessCost', sides),
    };
  });
  const total = { label: t('unrealized'), amount: unrealizedPnL };
  return single(
    total.label,
    explanationText('unrealizedIntro'),
    addUp(largest(parts), total, currency, gainFact),
  );
}

export function realizedNote({ proceeds, sellFees, costSold }: SymbolResult, currency: string): string {
  return explanationText('realizedOfSymbol', {
    proceeds: format.money(proceeds, currency),
    fees: format.money(sellFees, currency),
    cost: format.money(costSold, currency),
  });
}

export function explainRealized(ledger: Ledger): Explanation {
  const { current, currency } = ledger;
  const parts = resultsBySymbol(rowsOf(ledger))
    .filter((result) => result.sells > 0)
    .map((result) => ({
      label: result.symbol,
      amount: result.realizedPnL,
      note: realizedNote(result, currency),
    }));
  const total = { label: t('realized'), amount: current.realizedPnL };
  return single(
    total.label,
    explanationText('realizedIntro'),
    addUp(largest(parts), total, currency, gainFact),
  );
}

export function explainDividends(ledger: Ledger): Explanation {
  const parts = resultsBySymbol(rowsOf(ledger).filter((row) => row.tx.type === 'dividend')).map((result) => ({
    label: result.symbol,
    amount: result.dividends,
  }));
  const total = { label: t('dividends'), amount: ledger.current.dividends };
  return single(
    total.label,
    explanationText('dividendsIntro'),
    addUp(largest(parts), total, ledger.currency),
  );
}

export function explainFees(ledger: Ledger): Explanation {
  const results = resultsBySymbol(rowsOf(ledger));
  const parts = [
    { label: explanationText('buyFees'), amount: totalOf(results, (result) => result.buyFees) },
    { label: explanationText('sellFees'), amount: totalOf(results, (result) => result.sellFees) },
  ];
  const total = { label: t('fees'), amount: ledger.current.fees };
  return single(total.label, explanationText('feesIntro'), addUp(parts, total, ledger.currency));
}
