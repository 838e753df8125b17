import { targetOf } from '@/kits/analysis/targets';
import type { Target } from '@/lib/records/target';
import { useRecords } from '@/store/records';

export function useTarget(id: string | undefined): Target | undefined {
  return useRecords((records) => targetOf(records.targets, id ?? null));
}
