import type { Fact } from '@/components/ui/Facts';

export interface Comparison {
  label: string;
  saved: string | undefined;
  draft: string | undefined;
  differs: boolean;
}

/** One line for each label of either side, the saved setup's first. */
export function compareFacts(saved: readonly Fact[], draft: readonly Fact[]): Comparison[] {
  const byLabel = (facts: readonly Fact[]): Map<string, string> =>
    new Map(facts.map(({ label, value }) => [label, value]));
  const left = byLabel(saved);
  const right = byLabel(draft);
  return [...new Set([...left.keys(), ...right.keys()])].map((label) => ({
    label,
    saved: left.get(label),
    draft: right.get(label),
    differs: left.get(label) !== right.get(label),
  }));
}
