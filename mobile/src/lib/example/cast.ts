import { addDays, type Day, earliest } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { shiftMonths } from '../calendar';
import { PARTS } from '../commonFunds';

/** What the example trades, and over which days. */
export interface Cast {
  /** The strategy's assets, its largest first. */
  core: History[];
  /** Bought outside the strategy, and sold within the year. */
  outsider?: History;
  currency: string;
  start: Day;
  end: Day;
}

export const castOf = ({ core, outsider }: Cast): History[] => (outsider ? [...core, outsider] : core);

export const MOST_YEARS = 5;
const MOST_IN_CORE = 5;
const LEAST_IN_CORE = 2;
const DAYS_ENDS_MAY_DIFFER = 7;

const USUAL = [PARTS.stocks, PARTS.bonds, PARTS.abroad, PARTS.gold, ['KO', 'NIMB.ZZ'], ['MSFT', 'ORCH.ZZ']];

/** A balanced mix where the source has these. Each costs a downloading source one download. */
export function usualSymbols(sample: boolean): string[] {
  return USUAL.map((symbols) => symbols.at(sample ? -1 : 0)!);
}

/** A suspected split would have to be asked about, so the example stays after the last one. */
function firstSureDay({ dates, suspectedSplits }: History): Day {
  return suspectedSplits?.at(-1)?.date ?? dates[0]!;
}

function castLedBy(lead: History, all: readonly History[], years: number, today: Day): Cast | undefined {
  const { currency } = lead;
  const leadEnd = earliest(lead.dates.at(-1)!, addDays(today, -1));
  const start = shiftMonths(leadEnd, -12 * years);
  const members = all.filter(
    (history) =>
      history.currency === currency &&
      firstSureDay(history) <= start &&
      history.dates.at(-1)! >= addDays(leadEnd, -DAYS_ENDS_MAY_DIFFER),
  );
  if (members.length < LEAST_IN_CORE) return undefined;
  const cast = members.slice(0, MOST_IN_CORE + 1);
  const end = earliest(leadEnd, ...cast.map(({ dates }) => dates.at(-1)!));
  const outsider = cast.length > LEAST_IN_CORE + 1 ? cast.pop() : undefined;
  return { core: cast, outsider, currency, start, end };
}

/** As many whole years as two symbols of one currency share, from `histories` in their order of preference. */
export function chooseCast(histories: readonly History[], today: Day): Cast | undefined {
  const priced = histories.filter(({ dates }) => dates.length > 0);
  for (let years = MOST_YEARS; years > 0; years--) {
    for (const lead of priced) {
      const cast = castLedBy(lead, priced, years, today);
      if (cast) return cast;
    }
  }
  return undefined;
}
