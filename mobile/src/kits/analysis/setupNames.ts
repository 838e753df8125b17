import type { AnalysisKind, Setup } from '@/lib/records/analysis';
import { nameEndingIn } from '@/lib/records/fields';

/** Within a kind, a name identifies one setup, whatever its case. */
export function setupNamed(setups: readonly Setup[], kind: AnalysisKind, name: string): Setup | undefined {
  const wanted = name.trim().toLowerCase();
  return setups.find((setup) => setup.kind === kind && setup.name.toLowerCase() === wanted);
}

/** `Name copy`, then `Name copy 2`, the name shortened where it has to be. */
export function nameOfCopy(setups: readonly Setup[], { kind, name }: Setup, word: string): string {
  for (let serial = 1; ; serial++) {
    const copy = nameEndingIn(name, serial === 1 ? ` ${word}` : ` ${word} ${serial}`);
    if (!setupNamed(setups, kind, copy)) return copy;
  }
}
