import type { Target, Weight } from '../../records/target';
import type { EntryOf, EntryType } from '../../records/trackerEntry';
import { putVersion, type TargetVersion } from '../versions';

export function weights(pcts: Record<string, number | string>): Weight[] {
  return Object.entries(pcts).map(([symbol, pct]) => ({ symbol, weightPct: String(pct) }));
}

export function strategy(fields: Partial<Target> = {}): Target {
  return {
    id: 'core',
    name: 'Core',
    items: weights({ ALFA: 60, BRVO: 40 }),
    createdAt: '2024-01-01T09:00:00.000Z',
    startDate: '2024-01-01',
    earlierVersions: [],
    ...fields,
  };
}

const DEFAULTS: Partial<Record<EntryType, object>> = {
  observation: { text: 'A note' },
  drift: { driftPct: '5' },
  trade: { side: 'buy', symbol: 'ALFA', qty: '10', price: '100', fee: '0', amount: '1000', currency: 'USD' },
  fee: { amount: '10', currency: 'USD' },
};

let entriesMade = 0;

/** Entry order is the order of the calls. */
export function entry<Type extends EntryType>(
  type: Type,
  date: string,
  fields: Partial<EntryOf<Type>> = {},
): EntryOf<Type> {
  const seq = ++entriesMade;
  const common = { id: `entry-${seq}`, seq, targetId: 'core', type, date, text: '' };
  return { ...common, ...DEFAULTS[type], ...fields } as EntryOf<Type>;
}

/** The target with other weights from `since` on, and the band given or else none. */
export function revised(
  target: Target,
  since: string,
  pcts: Record<string, number>,
  more: Partial<TargetVersion> = {},
): Target {
  return putVersion(target, { since, seq: 0, items: weights(pcts), ...more });
}
