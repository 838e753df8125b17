import type { Fact } from '@/components/ui/Facts';
import type { Target } from '@/lib/records/target';
import { t } from './strings';

export function targetOf(targets: readonly Target[], id: string | null): Target | undefined {
  return targets.find((target) => target.id === id);
}

/** `name` is null for a target that has since been deleted. */
export function targetFact(id: string | null, name: string | null): Fact {
  return { label: t('target'), value: name ?? t(id === null ? 'noTarget' : 'deletedTarget') };
}
