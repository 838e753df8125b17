import { z } from 'zod';
import { create } from 'zustand';
import type { Fact } from '@/components/ui/Facts';
import { type AnalysisKind, reportSchema, type Setup } from '@/lib/records/analysis';
import { definePreference } from '@/store/preferences';
import { useRecords } from '@/store/records';
import type { Analysis } from './analysis';

const openIds = definePreference('openSetups', z.partialRecord(reportSchema.shape.kind, z.string()), {});

/** Counts the setups loaded into a draft, so that a form which is already on screen starts afresh. */
export const useLoadCount = create<number>(() => 0);

export function rememberOpen({ kind, id }: Setup): void {
  openIds.set({ ...openIds.get(), [kind]: id });
}

/** The setup that this kind's draft was last opened from or saved as. */
export function useOpenSetup(kind: AnalysisKind): Setup | undefined {
  const id = openIds.useValue()[kind];
  return useRecords((records) => records.setups.find((setup) => setup.id === id));
}

/** The same inputs, in whatever order. */
export function sameFacts(one: readonly Fact[], other: readonly Fact[]): boolean {
  const text = (facts: readonly Fact[]): string =>
    JSON.stringify(facts.map(({ label, value }) => [label, value]).sort());
  return text(one) === text(other);
}

/** The saved setup that has exactly these inputs, the open one first: results of any other inputs are not its own. */
export function useSetupOf<Params>(analysis: Analysis<Params>, params: Params | null): Setup | undefined {
  const records = useRecords((all) => all);
  const open = useOpenSetup(analysis.kind);
  if (!params) return undefined;
  const facts = analysis.describeParams(params, records);
  return [...(open ? [open] : []), ...records.setups].find(
    (setup) =>
      setup.kind === analysis.kind &&
      sameFacts(facts, analysis.describeParams(setup.params as Params, records)),
  );
}
