import { z } from 'zod';
import { create } from 'zustand';
import { reportSchema, type AnalysisKind, type Setup } from '@/lib/records/analysis';
import { definePreference } from '@/store/preferences';
import { useRecords } from '@/store/records';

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
