import { confirm } from '@/components/ui/confirm';
import { planChange } from '@/lib/ledgerChange/planChange';
import type { Change } from '@/lib/records/collections';
import { nextSeq } from '@/lib/records/fields';
import type { EntryOf, TrackerEntry } from '@/lib/records/trackerEntry';
import { putEntries, putResetWithPortfolio, removeEntries } from '@/lib/tracker/changes';
import { entriesOf, findSequenceBreak, partnerOf } from '@/lib/tracker/sequence';
import { today } from '@/services/clock';
import { refuseHaptic } from '@/services/haptics';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { commit, getLedger, getRecords } from '@/store/records';
import { currentContext } from '@/kits/ledgerChange/changeContext';
import { describeRefusal } from '@/kits/saving/describeRefusal';
import { announceSave } from '@/kits/saving/saveWithUndo';
import { describeTrackerRefusal } from '@/kits/saving/describeTrackerRefusal';
import type { EntryDraft } from './entryForm';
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
  const firstSeq = nextSeq(getRecords().trackerEntries);
  return drafts.map((draft, index) => ({ ...draft, id: newId(), seq: firstSeq + index, targetId }));
}

export function addEntries(drafts: readonly EntryDraft[], targetId: string): Outcome {
  return attempt(() => putEntries(place(drafts, targetId)), t('saved', { count: drafts.length }));
}

export function editEntry(entry: TrackerEntry, draft: EntryDraft): Outcome {
  return attempt(() => putEntries([{ ...entry, ...draft }]), t('saved', { count: 1 }));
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
  return attempt(() => {
    const entry = place([draft], targetId)[0] as EntryOf<'reset'>;
    return planChange(putResetWithPortfolio(entry, { id: newId(), date: today() }), currentContext()).change;
  }, t('bothReset'));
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
