import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/layout';
import { Menu } from '@/components/ui/Sheet';
import { SymbolPicker } from '@/kits/symbols/SymbolPicker';
import { t } from './strings';
import { benchmarkChoice } from './useBenchmark';

export function BenchmarkChip({ symbol }: { symbol: string | undefined }): ReactElement {
  const [open, setOpen] = useState<'menu' | 'picker'>();
  const close = (): void => setOpen(undefined);

  return (
    <Inline>
      <Chip
        icon="balance-scale"
        label={symbol ? t('benchmarkIs', { symbol }) : t('addBenchmark')}
        onPress={() => setOpen(symbol ? 'menu' : 'picker')}
      />
      {open === 'menu' && (
        <Menu
          title={t('benchmark')}
          onClose={close}
          items={[
            { label: t('changeBenchmark'), icon: 'search', onPress: () => setOpen('picker') },
            { label: t('removeBenchmark'), icon: 'close', onPress: () => benchmarkChoice.set('none') },
          ]}
        />
      )}
      {open === 'picker' && (
        <SymbolPicker title={t('benchmark')} onPick={benchmarkChoice.set} onClose={close} />
      )}
    </Inline>
  );
}
