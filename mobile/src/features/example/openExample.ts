import { useConnection } from '@/hooks/queries/connection';
import { getSourceInfo } from '@/hooks/queries/source';
import type { Analyses } from '@/kits/analysis/analysis';
import { rememberOpen } from '@/kits/analysis/openSetups';
import { makeExample } from '@/lib/example/makeExample';
import { nowIso, today } from '@/services/clock';
import { useInExample } from '@/services/example';
import { inSlices } from '@/services/inSlices';
import { openScratch } from '@/services/storage/scratch';
import { enterExample, leaveExample } from '@/store/example';
import { getRecords, publish } from '@/store/records';
import { loadCast } from './loadCast';
import { t } from './strings';

/** Its trades fit one source's prices. "Delete all data" in any tab ends it in the same way. */
function leaveWithItsPrices(): void {
  const stopWatching = useConnection.subscribe((now, before) => {
    if (now.sourceEpoch !== before.sourceEpoch) leaveExample();
  });
  const stop = useInExample.subscribe(() => [stopWatching, stop].forEach((unsubscribe) => unsubscribe()));
}

/** Resolves to false where the source has too little. Rejects with a `MarketError`. */
export async function openExample(
  analyses: Analyses,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  const cast = await loadCast();
  if (!cast) return false;
  const { sample } = getSourceInfo()!;
  const given = { today: today(), now: nowIso(), sample, settings: getRecords().settings, say: t };
  const records = await inSlices(makeExample(cast, given), { signal, onProgress });
  if (!records) return false;
  const example = await openScratch(records, publish);
  if (signal.aborted) return false;
  enterExample(example);
  for (const setup of records.setups) {
    analyses[setup.kind].loadDraft(setup.params);
    rememberOpen(setup);
  }
  leaveWithItsPrices();
  return true;
}
