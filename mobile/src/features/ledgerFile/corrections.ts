import { symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { type Corrections, NO_CORRECTIONS, type StatementFile } from '@/lib/statement/readStatement';
import { MEANINGS } from '@/lib/statement/vocabulary/actions';
import { ROLES } from '@/lib/statement/vocabulary/columns';
import { definePreference } from '@/store/preferences';

const MAX_LAYOUTS = 30;

const correctionsSchema = z.object({
  columns: z.record(z.string(), z.record(z.string(), z.enum(ROLES).nullable())),
  meanings: z.record(z.string(), z.enum(MEANINGS)),
  symbols: z.record(z.string(), symbolSchema),
});

/** The latest first. */
const remembered = definePreference<{ header: string; corrections: Corrections }[]>(
  'statementLayouts',
  z.array(z.object({ header: z.string(), corrections: correctionsSchema })),
  [],
);

/** What the user has said about files with this one's header. */
export function useCorrections(file: StatementFile): [Corrections, (next: Corrections) => void] {
  const header = file.tables[0]!.key;
  const layouts = remembered.useValue();
  function remember(corrections: Corrections): void {
    const others = remembered.get().filter((layout) => layout.header !== header);
    const own = corrections === NO_CORRECTIONS ? [] : [{ header, corrections }];
    remembered.set([...own, ...others].slice(0, MAX_LAYOUTS));
  }
  return [layouts.find((layout) => layout.header === header)?.corrections ?? NO_CORRECTIONS, remember];
}
