import type { ReportedSplit } from '@stock-research/market/schemas';
import { useMemo, useState } from 'react';
import { useHistories } from '@/hooks/queries/history';
import { useSliced } from '@/hooks/useSliced';
import { useToday } from '@/hooks/useToday';
import { currentContext } from '@/kits/ledgerChange/changeContext';
import { type ReviewedChange, useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { planChange } from '@/lib/ledgerChange/planChange';
import type { Spelling } from '@/lib/statement/layout/spelling';
import { type ShareGap, shareGaps } from '@/lib/statement/plan/gaps';
import {
  type ImportChoices,
  type ImportContext,
  type ImportPlan,
  NO_IMPORT_CHOICES,
  planImport,
} from '@/lib/statement/plan/planImport';
import { isUnreadable } from '@/lib/statement/plan/plannedRow';
import {
  type Corrections,
  readStatement,
  type Statement,
  type StatementFile,
} from '@/lib/statement/readStatement';
import type { Doubt } from '@/lib/statement/rows/doubts';
import type { SplitQuestion } from '@/lib/splits/questions';
import { reportedSplits } from '@/lib/splits/reported';
import { useStoreState } from '@/store/records';
import { useCorrections } from './corrections';
import { t } from './strings';

/** Reading takes about this share of the time, and planning the rest. */
const READING_SHARE = 0.65;

const dividendsWith: ImportContext['dividendsWith'] = (draft) =>
  planChange(draft, currentContext()).dividends;

interface Answers extends Spelling, ImportChoices {
  omittedAccounts: readonly string[];
  /** For an empty portfolio, in place of the file's own. */
  currency?: string;
  /** Imports the other rows, though some cannot be read. */
  skipUnreadable: boolean;
  /** Those that the user has looked at. Reading the file in another way raises new ones. */
  checkedDoubts?: Doubt[];
}

export interface Import {
  file: StatementFile;
  statement: Statement | undefined;
  plan: ImportPlan | undefined;
  reviewed: ReviewedChange;
  histories: ReturnType<typeof useHistories>;
  /** The shares that the file sells and never bought. */
  shareGaps: ShareGap[];
  splitQuestions: SplitQuestion[];
  unreadableCount: number;
  /** The file has no row in the portfolio's currency. */
  hasCurrencyClash: boolean;
  /** Null once what is shown is up to date. */
  progress: number | null;
  answers: Answers;
  answer: (some: Partial<Answers>) => void;
  corrections: Corrections;
  correct: (next: Corrections) => void;
}

/** A split would explain why the file sells more than it bought. */
export const mayHaveSplit = ({ splitQuestions }: Import, gap: ShareGap): boolean =>
  splitQuestions.some(({ symbol }) => symbol === gap.symbol);

/** Keeps a file read and planned under the user's answers, against the ledger and the market as they are. */
export function useImport(file: StatementFile): Import {
  const { records, ledger } = useStoreState();
  const today = useToday();
  const [corrections, correct] = useCorrections(file);
  const [answers, setAnswers] = useState<Answers>({
    ...NO_IMPORT_CHOICES,
    omittedAccounts: [],
    skipUnreadable: false,
  });
  const {
    dateOrder,
    decimalMark,
    omittedAccounts,
    keepRepeats,
    keepCash,
    addDeposits,
    openings,
    unknownCosts,
  } = answers;
  const hasBegun = ledger.rows.length > 0;
  const currency = (hasBegun ? undefined : answers.currency) ?? ledger.currency;
  const isCurrencyFixed = hasBegun || answers.currency !== undefined;

  const reading = useSliced(
    useMemo(() => {
      const choices = {
        dateOrder,
        decimalMark,
        omittedAccounts,
        corrections,
        currency,
        isCurrencyFixed,
        today,
      };
      return () => readStatement(file, choices);
    }, [file, dateOrder, decimalMark, omittedAccounts, corrections, currency, isCurrencyFixed, today]),
  );
  const contents = reading.value?.contents;
  const hasCurrencyClash =
    hasBegun && !!contents?.currencies.length && !contents.currencies.some(({ value }) => value === currency);
  const symbols = useMemo(() => contents?.securities.map(({ symbol }) => symbol) ?? [], [contents]);
  const histories = useHistories(symbols);
  // As text, so that a history without splits does not start the planning again.
  const splitsText = useMemo(() => {
    const bySymbol = [...histories.data].map(
      ([symbol, history]) => [symbol, reportedSplits({ history })] as const,
    );
    return JSON.stringify(bySymbol.filter(([, splits]) => splits.length > 0));
  }, [histories.data]);

  const { dismissals } = records;
  const planning = useSliced(
    useMemo(() => {
      if (!contents || hasCurrencyClash) return null;
      const splits = JSON.parse(splitsText) as [string, ReportedSplit[]][];
      const notes = { deposit: t('depositNote'), opening: t('openingNote') };
      const context = { ledger, dismissals, reportedSplits: new Map(splits), notes, dividendsWith };
      return () =>
        planImport(contents, { keepRepeats, keepCash, addDeposits, openings, unknownCosts }, context);
    }, [
      contents,
      hasCurrencyClash,
      splitsText,
      ledger,
      dismissals,
      keepRepeats,
      keepCash,
      addDeposits,
      openings,
      unknownCosts,
    ]),
  );
  const plan = planning.value;
  const reviewed = useReviewedChange(plan?.draft ?? null, { skipsRepeats: true, isLarge: true });
  const { plan: joined, loading } = reviewed;
  const gaps = useMemo(
    () => (joined && !loading && !joined.preview.ok ? shareGaps(ledger, joined.change) : []),
    [joined, loading, ledger],
  );
  const { questions: splitQuestions } = useSplitQuestions({ held: symbols, change: joined?.change });
  const unreadableCount = useMemo(() => plan?.rows.filter(isUnreadable).length ?? 0, [plan]);
  const planned = planning.isWorking ? READING_SHARE + planning.fraction * (1 - READING_SHARE) : null;

  return {
    file,
    statement: reading.value,
    plan,
    reviewed,
    histories,
    shareGaps: gaps,
    splitQuestions,
    unreadableCount,
    hasCurrencyClash,
    progress: reading.isWorking ? reading.fraction * READING_SHARE : planned,
    answers,
    answer: (some) => setAnswers((given) => ({ ...given, ...some })),
    corrections,
    correct,
  };
}
