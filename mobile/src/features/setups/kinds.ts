import type { Glyph } from '@/components/ui/Icon';
import type { AnalysisKind } from '@/lib/records/analysis';
import { format } from '@/services/locale';
import { t } from './strings';

interface KindLook {
  label: string;
  icon: Glyph;
  route: 'Rebalance' | 'Backtest' | 'Scenario';
}

export const KINDS: Record<AnalysisKind, KindLook> = {
  rebalance: { label: t('rebalance'), icon: 'balance-scale', route: 'Rebalance' },
  backtest: { label: t('backtest'), icon: 'history', route: 'Backtest' },
  scenario: { label: t('scenario'), icon: 'flask', route: 'Scenario' },
};

export function describeSaved(kind: AnalysisKind, instant: string): string {
  return t('detail', { kind: KINDS[kind].label, time: format.moment(instant) });
}
