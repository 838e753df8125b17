import type { Day } from '@stock-research/market/day';
import { useMemo } from 'react';
import { useLedgerHistories } from '@/hooks/queries/history';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { dueDividends } from '@/lib/dividends/dueDividends';
import { heldSymbols } from '@/lib/ledger/heldSymbols';
import { dailyValues, type DailyValues } from '@/lib/performance/dailyValues';
import { endedAccounts } from '@/lib/performance/endedAccounts';
import { withDividends } from '@/lib/performance/marketInputs';
import type { MarketFacts } from '@/lib/splits/reported';
import { closesOf, usableHistories } from '@/lib/valuation/pricing';
import { useLedger, useRecords } from '@/store/records';
import { type AccountDays, priceOnlyAmong } from './useDailyValues';

interface EndedDays extends Pick<AccountDays, 'histories' | 'questions' | 'priceOnly'> {
  /** Oldest first. Undefined while prices are loading. */
  dailies: DailyValues[] | undefined;
}

/** `useDailyValues` for the periods that a reset ended on or after `since`. Without any it loads nothing. */
export function useEndedDays(since: Day, compare: readonly string[]): EndedDays {
  const whole = useLedger();
  const dismissals = useRecords((records) => records.dismissals);
  const ended = useMemo(
    () => endedAccounts(whole, since).map((account) => ({ ...account, held: heldSymbols(account.ledger) })),
    [whole, since],
  );
  const held = ended.flatMap((account) => account.held);
  const histories = useLedgerHistories(ended.length > 0 ? [...held, ...compare] : []);
  const asked = useSplitQuestions({ held, allPeriods: true }).questions;
  const questions = asked.filter(({ period }) => ended.some(({ ledger }) => ledger.current.index === period));

  // As text, so that new arrays with the same symbols work nothing out again.
  const compareList = compare.join();
  const doubts = questions.map(({ period, symbol }) => `${period}:${symbol}`).join();
  const { data, isLoading } = histories;
  const dailies = useMemo(() => {
    if (isLoading) return undefined;
    const usable = usableHistories(data, [], whole.currency);
    const factsOf = (symbol: string): MarketFacts => ({ history: data.get(symbol) });
    return ended.flatMap(({ ledger, lastDay, held: own }) => {
      const records = { transactions: ledger.rows.map(({ tx }) => tx), dismissals };
      const among = (symbols: string[]): typeof usable =>
        usable.filter(({ symbol }) => symbols.includes(symbol));
      const inputs = {
        closes: closesOf(among(own), records),
        compared: new Map(
          among(compareList.split(',')).map((one) => [one.symbol, withDividends(one, undefined, lastDay)]),
        ),
        due: dueDividends({ records, ledger, factsOf })
          .filter(({ row }) => row.date <= lastDay)
          .map(({ row }) => ({ ...row, amount: Number(row.amount) })),
        doubted: own.filter((symbol) => doubts.split(',').includes(`${ledger.current.index}:${symbol}`)),
      };
      return dailyValues(ledger, inputs, lastDay) ?? [];
    });
  }, [isLoading, data, whole.currency, ended, dismissals, compareList, doubts]);

  const priceOnly = useMemo(() => priceOnlyAmong(data, compareList.split(',')), [data, compareList]);
  return { dailies, histories, questions, priceOnly };
}
