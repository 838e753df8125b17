import type { Fact } from '@/components/ui/Facts';
import { toneOf } from '@/components/ui/theme';
import { type Ledger, paidInOf, rowsOf, type Valuation } from '@/lib/ledger';
import { gainFraction, resultsBySymbol, type SymbolResult } from '@/lib/ledger/results';
import { type Decimal, sum, ZERO } from '@/lib/money';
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

const unlessZero = (parts: Part[]): Part[] => parts.filter((part) => !part.amount.isZero());

/** Interest, and what `fee` and `tax` rows took, where there is any. */
export function otherResults(totals: { interest?: Decimal; charges: Decimal; taxes: Decimal }): Part[] {
  return unlessZero([
    { label: explanationText('interest'), amount: totals.interest ?? ZERO },
    { label: explanationText('charges'), amount: totals.charges.negated() },
    { label: explanationText('taxes'), amount: totals.taxes.negated() },
  ]);
}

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
    ...otherResults(current),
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
    ...otherResults(current),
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
  const parts = resultsBySymbol(ledger)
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

export function explainIncome(ledger: Ledger): Explanation {
  const { dividends, interest } = ledger.current;
  const bySymbol = resultsBySymbol(ledger, (_, tx) => tx.type === 'dividend').map((result) => ({
    label: result.symbol,
    amount: result.dividends,
  }));
  const others = unlessZero([
    { label: explanationText('noSymbol'), amount: dividends.minus(sum(bySymbol.map((part) => part.amount))) },
    { label: explanationText('interest'), amount: interest },
  ]);
  const total = incomeOf(ledger);
  return single(
    total.label,
    explanationText('incomeIntro'),
    addUp([...largest(bySymbol), ...others], total, ledger.currency),
  );
}

export function explainCosts(ledger: Ledger): Explanation {
  const { charges, taxes } = ledger.current;
  const results = resultsBySymbol(ledger);
  const parts = [
    { label: explanationText('buyFees'), amount: totalOf(results, (result) => result.buyFees) },
    { label: explanationText('sellFees'), amount: totalOf(results, (result) => result.sellFees) },
    ...otherResults({ charges, taxes }).map((part) => ({ ...part, amount: part.amount.negated() })),
  ];
  const total = costsOf(ledger);
  return single(total.label, explanationText('feesIntro'), addUp(parts, total, ledger.currency));
}

export function incomeOf({ current: { dividends, interest } }: Ledger): Part {
  const label = t(interest.isZero() ? 'dividends' : 'income');
  return {
    label,
    amount: dividends.plus(interest),
    note: t(interest.isZero() ? 'dividendsDetail' : 'incomeDetail'),
  };
}

export function costsOf({ current: { fees, charges, taxes } }: Ledger): Part {
  const note = t(charges.isZero() && taxes.isZero() ? 'feesDetail' : 'costsDetail');
  return { label: t(taxes.isZero() ? 'fees' : 'feesAndTax'), amount: sum([fees, charges, taxes]), note };
}
