import { currencySchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import type { Action } from '@/components/ui/Button';
import type { Glyph } from '@/components/ui/Icon';
import type { Go } from '@/hooks/useGo';
import type { AnalysisKind } from '@/lib/records/analysis';
import { format } from '@/services/locale';
import { t } from './strings';

const LATEST_INSTANT = 8.64e15;

/** What a run on the portfolio depended on besides its params, kept so that a report stands alone. */
export const runContextSchema = z.object({
  currency: currencySchema,
  targetName: z.string().nullable(),
  /** The time of the oldest price used. */
  asOf: z.number().min(0).max(LATEST_INSTANT).nullable(),
});

export function describeAsOf(asOf: number | null): string | undefined {
  return asOf === null ? undefined : t('pricesAsOf', { time: format.moment(asOf) });
}

export function savedSetupsAction(go: Go, kind: AnalysisKind): Action & { icon: Glyph } {
  return { icon: 'bookmark-o', label: t('setups'), onPress: () => go.navigate('Setups', { kind }) };
}
