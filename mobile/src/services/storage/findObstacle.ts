import { countWhile } from '@/lib/countWhile';
import { applyChanges } from '@/lib/records/changes';
import type { Records } from '@/lib/records/collections';
import { unpack, type LoggedChange } from './changeLog';

/**
 * Of the `later` changes, oldest first, one that stands in an undo's way: the undo `works` on the records from just
 * before it and not on those from just after. Each try replays the ledger, so it halves the list rather than walk it.
 */
export function findObstacle(
  records: Records,
  later: readonly LoggedChange[],
  works: (records: Records) => boolean,
): LoggedChange | undefined {
  const standing = later.filter(({ undone, wayBack }) => !undone && wayBack).reverse();
  const recordsBefore: Records[] = [];
  for (const { wayBack } of standing) {
    const after = recordsBefore.at(-1) ?? records;
    recordsBefore.push(applyChanges(after, [unpack(wayBack!, after)]));
  }

  return standing[countWhile(standing.length, (at) => !works(recordsBefore[at]!))];
}
