import { magnitude, ONE, toUnits, type Units, unitsText } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';
import { termsFor } from '../rows/pricing';
import type { Opening } from './gaps';
import { Holdings } from './holdings';
import { moneyInFirst } from './order';
import { hasLooseCash, leaveOut, type PlannedRow, wordsOf } from './plannedRow';
import { type KnownShares, resolveShareEvents, splitNear } from './shareEvents';

/** A sale may pass its holding by this much, where a statement shows fewer decimals than the broker keeps. */
const DUST = ONE / 100_000n;
const MAX_KEPT_NOTE_LENGTH = 200;

export interface WalkRules extends Omit<KnownShares, 'held'> {
  /** Recorded rows and reported splits, oldest first. */
  known: readonly RowDraft[];
  markRepeat: (row: PlannedRow) => void;
  minorUnit: Units;
  isOwn: boolean;
  keepRepeats: boolean;
  keepCash: boolean;
  openings: readonly Opening[];
  unknownCosts: readonly string[];
}

function keepCashOf(row: PlannedRow): void {
  const { id, date, cash } = row;
  const note = wordsOf(row).slice(0, MAX_KEPT_NOTE_LENGTH);
  row.entries = [
    { id, date, type: cash > 0n ? 'deposit' : 'withdraw', amount: unitsText(magnitude(cash)), note },
  ];
}

/** A day cut at each row that the others must not pass. */
function stretchesOf(day: readonly PlannedRow[]): PlannedRow[][] {
  const stretches: PlannedRow[][] = [[]];
  for (const row of day) {
    const entry = row.entries[0]!;
    if ('amount' in entry || 'qty' in entry) stretches.at(-1)!.push(row);
    else stretches.push([row], []);
  }
  return stretches;
}

/** Goes through a file's days beside the ledger's, settling what depends on the shares held at the time. */
export class Walk {
  /** The rows that go in, in entry order. */
  readonly entered: PlannedRow[] = [];
  private readonly held: Holdings;
  /** What is left of each opening position. It is kept apart, since it says nothing of a split's ratio. */
  private readonly opened = new Map<string, Units>();

  constructor(private readonly rules: WalkRules) {
    this.held = new Holdings(rules.known);
    for (const { symbol, qty } of rules.openings) this.opened.set(symbol, this.heldOf(symbol) + toUnits(qty));
  }

  take(day: readonly PlannedRow[]): void {
    const { rules, held } = this;
    held.catchUp(day[0]!.date);
    if (day.some(({ shares }) => shares)) resolveShareEvents(day, { ...rules, held });
    for (const row of day) {
      const type = row.entries[0]?.type;
      const needsShares = type === 'split' || type === 'writeOff';
      if (needsShares && !rules.isOwn && !rules.isTraded(row.symbol)) leaveOut(row, 'notHeld');
      this.settle(row);
    }
    const taken = day.filter((row) => this.goesIn(row));
    if (taken.some(({ entryOrder }) => entryOrder !== undefined)) for (const row of taken) this.enter(row);
    else
      for (const stretch of stretchesOf(taken))
        for (const row of moneyInFirst(stretch, this.heldOf)) this.enter(row);
  }

  private readonly heldOf = (symbol: string): Units => this.held.of(symbol) + (this.opened.get(symbol) ?? 0n);

  private goesIn({ entries, isRepeat }: PlannedRow): boolean {
    return entries.length > 0 && (this.rules.keepRepeats || !isRepeat);
  }

  private settle(row: PlannedRow): void {
    if (this.rules.keepCash && hasLooseCash(row)) keepCashOf(row);
    this.rules.markRepeat(row);
  }

  private enter(row: PlannedRow): void {
    const entry = row.entries[0]!;
    if (entry.type === 'sell') this.checkSale(row, entry);
    if (!this.goesIn(row)) return;
    for (const each of row.entries) {
      const isCounted = each.type === 'split' && splitNear(this.rules.reportedSplits, each.symbol, each.date);
      const lacking = isCounted ? 0n : this.held.post(each);
      const opening = lacking && this.opened.get(row.symbol);
      if (opening) this.opened.set(row.symbol, opening > lacking ? opening - lacking : 0n);
    }
    this.entered.push(row);
  }

  private checkSale(row: PlannedRow, sale: Extract<RowDraft, { qty: string }>): void {
    const { isOwn, minorUnit, unknownCosts } = this.rules;
    const held = this.heldOf(sale.symbol);
    const lacking = toUnits(sale.qty) - held;
    if (lacking <= 0n) return;
    const stated = { price: toUnits(sale.price), fee: toUnits(sale.fee) };
    const terms =
      !isOwn && held > 0n && lacking <= DUST && termsFor('sell', held, row.cash, stated, minorUnit);
    if (terms) {
      row.entries = [
        { ...sale, qty: unitsText(held), price: unitsText(terms.price), fee: unitsText(terms.fee) },
      ];
    } else if (unknownCosts.includes(sale.symbol)) {
      leaveOut(row, 'costUnknown');
      this.settle(row);
    }
  }
}
