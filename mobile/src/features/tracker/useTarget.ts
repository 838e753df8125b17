import type { Target } from '@/lib/records/target';
import { useRecords } from '@/store/records';

export function useTarget(id: string | undefined): Target | undefined {
  return useRecords((records) => records.targets.find((target) => target.id === id));
}
