import type { ReactElement } from 'react';
import type { Fact } from '@/components/ui/Facts';
import { toneOf } from '@/components/ui/theme';
import { useToday } from '@/hooks/useToday';
import { symbolList } from '@/kits/symbols/symbolList';
import {
  lastSession,
  todaysChange,
  type Session,
  type SymbolChange,
  type TodaysChange,
} from '@/lib/ledger/todaysChange';
import { format } from '@/services/locale';
import { ExplainedTile, type Explanation } from '@/components/ui/Explanation';
import { addUp, gainFact, largest } from './explainTotals';
import { explanationText } from './explanationStrings';
import { t } from './strings';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';
import { gainText, rateText } from './wording';

function changeNote({ value, sold, bought, opening }: SymbolChange, currency: string): string {
  const terms = [
    ['now', value],
    ['soldToday', sold],
    ['boughtToday', bought],
    ['atPreviousClose', opening],
  ] as const;
  return terms
    .filter(([key, amount]) => key === 'now' || !amount.isZero())
    .map(([key, amount]) => explanationText(key, { amount: format.money(amount, currency) }))
    .join(' ');
}

function changeFacts(label: string, { counted, change, fraction }: TodaysChange, currency: string): Fact[] {
  const parts = counted.map((line) => ({
    label: line.symbol,
    amount: line.change,
    note: changeNote(line, currency),
  }));
  const note = fraction === null ? undefined : explanationText('todayNote', { percent: rateText(fraction) });
  return addUp(largest(parts), { label, amount: change, note }, currency, gainFact);
}

function explain(change: TodaysChange, session: Session | undefined, currency: string): Explanation {
  const steps: Explanation['steps'] = [{ words: explanationText('todayIntro') }];
  if (session) {
    const date = format.day(session.day);
    steps.push({
      words: explanationText('lastSession', { date }),
      facts: changeFacts(date, session, currency),
    });
  } else {
    steps[0]!.facts = changeFacts(t('today'), change, currency);
  }
  const { leftOut } = session ?? change;
  if (leftOut.length > 0) steps.push({ words: explanationText('leftOut', { symbols: symbolList(leftOut) }) });
  return { title: t('today'), steps };
}

function detailOf(
  { fraction, leftOut }: TodaysChange,
  session: Session | undefined,
  currency: string,
): string {
  if (session) {
    return t('lastSession', {
      date: format.day(session.day, 'dayMonth'),
      change: gainText(session.change, currency),
    });
  }
  if (fraction === null) return t(leftOut.length > 0 ? 'todayNoQuotes' : 'nothingHeld');
  const percent = rateText(fraction);
  return leftOut.length > 0 ? t('todayPartial', { percent, count: leftOut.length }) : percent;
}

export function TodayTile({ ledger, pricings }: Pick<ValuedPortfolio, 'ledger' | 'pricings'>): ReactElement {
  const { currency } = ledger;
  const today = useToday();
  const change = todaysChange(ledger, pricings, today);
  const isTrading = change.counted.length > 0;
  const session = isTrading ? undefined : lastSession(ledger, pricings, today);
  return (
    <ExplainedTile
      label={t('today')}
      icon="area-chart"
      value={isTrading ? gainText(change.change, currency) : t('none')}
      tone={toneOf(change.change)}
      detail={detailOf(change, session, currency)}
      explain={() => explain(change, session, currency)}
    />
  );
}
