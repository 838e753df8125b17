import { plainWords, wordPattern } from './words';

const NOT_CARRIED_OUT = wordPattern(
  `cancel*, rejected, failed, pending, expired, declined, reverted, working, queued, unconfirmed, unfilled, ^open$,
  closed lot, summary, storniert, abgelehnt, annul*, geannuleerd`,
);
/** The last few tell a row's level of detail, which is read from the same column. */
const CARRIED_OUT = wordPattern(
  `filled, executed, complete*, settled, unsettled, done, success*, posted, cleared, booked, processed, ^ok$, ausgeführt,
  gebucht, abgeschlossen, uitgevoerd, exécuté*, ejecutad*, eseguit*, executad*, order, trade, execution, detail`,
);

/** Undefined where the words of a status do not say. */
export function wasCarriedOut(status: string): boolean | undefined {
  const words = plainWords(status);
  return NOT_CARRIED_OUT.test(words) ? false : CARRIED_OUT.test(words) || undefined;
}
