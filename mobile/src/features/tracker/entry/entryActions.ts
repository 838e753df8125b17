import { confirm } from '@/components/ui/confirm';
import { planChange } from '@/lib/ledgerChange/planChange';
import type { Change } from '@/lib/records/collections';
import type { EntryDraft, EntryOf, TrackerEntry } from '@/lib/records/trackerEntry';
import { placeEntries, putEntries, putResetWithPortfolio, removeEntries } from '@/lib/tracker/changes';
import { entriesOf, findSequenceBreak, partnerOf } from '@/lib/tracker/sequence';
import { startingBy } from '@/lib/tracker/versions';
import { today } from '@/services/clock';
import { refuseHaptic } from '@/services/haptics';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { commit, getLedger, getRecords } from '@/store/records';
import { targetOf } from '@/kits/analysis/targets';
import { currentContext } from '@/kits/ledgerChange/changeContext';
import { describeRefusal } from '@/kits/saving/describeRefusal';
import { announceSave } from '@/kits/saving/saveWithUndo';
import { describeTrackerRefusal } from '@/kits/saving/describeTrackerRefusal';
import { agreeToStart } from '../agreeToStart';
import { t } from './strings';

export type Outcome = { status: 'done' | 'declined' } | { status: 'refused'; reason: string };

/** A refusal goes back to the form, where it stays in view beside what was typed. */
function attempt(change: () => Change, message: string): Outcome {
  const result = commit(change);
  if (!result.ok) {
    refuseHaptic();
    return { status: 'refused', reason: describeRefusal(result.refusal) };
  }
  announceSave(result, message);
  return { status: 'done' };
}

function place(drafts: readonly EntryDraft[], targetId: string): TrackerEntry[] {
  return placeEntries(drafts, targetId, getRecords().trackerEntries, newId);
}

/** Entries from before the strategy's start move it, in the same write, if the user agrees. */
async function attemptFrom(
  drafts: readonly EntryDraft[],
  targetId: string,
  change: () => Change,
  message: string,
): Promise<Outcome> {
  const date = drafts.map((draft) => draft.date).sort()[0]!;
  const target = targetOf(getRecords().targets, targetId);
  if (!target || date >= target.startDate) return attempt(change, message);
  if (!(await agreeToStart(target, date))) return { status: 'declined' };
  return attempt(() => {
    const { put, ...rest } = change();
    return { ...rest, put: { ...put, targets: [startingBy(target, date)] } };
  }, message);
}

export function addEntries(drafts: readonly EntryDraft[], targetId: string): Promise<Outcome> {
  const message = t('saved', { count: drafts.length });
  return attemptFrom(drafts, targetId, () => putEntries(place(drafts, targetId)), message);
}

export function editEntry(entry: TrackerEntry, draft: EntryDraft): Promise<Outcome> {
  return attemptFrom(
    [draft],
    entry.targetId,
    () => putEntries([{ ...entry, ...draft }]),
    t('saved', { count: 1 }),
  );
}

export async function resetWithPortfolio(draft: EntryDraft, targetId: string): Promise<Outcome> {
  const { current, currency } = getLedger();
  const agreed = await confirm({
    title: t('resetTitle'),
    message: t('resetMessage', { cash: format.money(current.cash, currency), count: current.positions.size }),
    yes: t('resetBoth'),
    danger: true,
  });
  if (!agreed) return { status: 'declined' };
  function resetBoth(): Change {
    const entry = place([draft], targetId)[0] as EntryOf<'reset'>;
    return planChange(putResetWithPortfolio(entry, { id: newId(), date: today() }), currentContext()).change;
  }
  return attemptFrom([draft], targetId, resetBoth, t('bothReset'));
}

/** A pause or resume that cannot go alone may go with its partner; otherwise neither could ever be deleted. */
export async function deleteEntry(entry: TrackerEntry): Promise<Outcome> {
  const log = entriesOf(entry.targetId, getRecords().trackerEntries);
  const broken = findSequenceBreak(log.filter(({ id }) => id !== entry.id));
  const partner = broken ? partnerOf(entry, log) : undefined;

  let agreed = true;
  if (broken && partner) {
    const message = t('deletePairMessage', { reason: describeTrackerRefusal(broken) });
    agreed = await confirm({ title: t('deletePairTitle'), message, yes: t('deletePair'), danger: true });
  } else if (entry.type === 'reset' && !broken) {
    const message = t(entry.transactionId ? 'deletePortfolioResetMessage' : 'deleteResetMessage');
    agreed = await confirm({ title: t('deleteResetTitle'), message, yes: t('delete'), danger: true });
  }
  if (!agreed) return { status: 'declined' };

  const going = partner ? [entry, partner] : [entry];
  return attempt(() => removeEntries(going), t('deleted', { count: going.length }));
}
