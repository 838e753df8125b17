import { useSyncExternalStore } from 'react';
import { confirm } from '@/components/ui/confirm';
import type { Go } from '@/hooks/useGo';
import type { Analysis } from '@/kits/analysis/analysis';
import { rememberOpen, sameFacts, useLoadCount } from '@/kits/analysis/openSetups';
import type { Setup } from '@/lib/records/analysis';
import { getRecords, useRecords } from '@/store/records';
import { compareFacts, type Comparison } from './compare';
import { t } from './strings';

export function useDraftComparison(analysis: Analysis, setup: Setup): Comparison[] {
  const records = useRecords((all) => all);
  const draft = useSyncExternalStore(analysis.draft.subscribe, analysis.draft.get);
  return compareFacts(analysis.describeParams(setup.params, records), analysis.describeDraft(draft, records));
}

/** Whether the draft holds work that neither a fresh start nor a saved setup would give back. */
function hasUnsavedDraft(analysis: Analysis): boolean {
  const records = getRecords();
  const draft = analysis.describeDraft(analysis.draft.get(), records);
  const saved = records.setups
    .filter(({ kind }) => kind === analysis.kind)
    .map(({ params }) => analysis.describeParams(params, records));
  return [analysis.describeDraft(analysis.freshDraft, records), ...saved].every(
    (facts) => !sameFacts(facts, draft),
  );
}

/** Makes the setup the draft and shows it. */
export async function openSetup(analysis: Analysis, setup: Setup, go: Go): Promise<void> {
  const question = { title: t('replaceDraftTitle'), message: t('replaceDraftMessage'), yes: t('replace') };
  if (hasUnsavedDraft(analysis) && !(await confirm(question))) return;

  analysis.loadDraft(setup.params);
  rememberOpen(setup);
  useLoadCount.setState((count) => count + 1, true);
  go.navigate(analysis.tool.route, undefined, { pop: true });
}
