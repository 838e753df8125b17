import { createHash } from 'node:crypto';

export interface Random {
  between(low: number, high: number): number;
  /** Close to the standard normal distribution, with no value beyond ±3.5. */
  normal(): number;
  pick<T>(choices: readonly T[]): T;
}

/** The same sequence for the same name on every machine: a 32-bit xorshift seeded by the name's hash. */
export function randomFor(name: string): Random {
  let state = createHash('sha256').update(name).digest().readInt32BE() || 1;
  const next = (): number => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
  return {
    between: (low, high) => low + next() * (high - low),
    normal: () => (next() + next() + next() + next() - 2) * Math.sqrt(3),
    pick: (choices) => choices[Math.floor(next() * choices.length)]!,
  };
}
