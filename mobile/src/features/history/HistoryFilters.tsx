import { useState, type ReactElement } from 'react';
import { DaySpanBoxes, DaySpanChips } from '@/components/form/DaySpan';
import { SearchBox } from '@/components/form/TextBox';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import type { LedgerRow } from '@/lib/ledger';
import { TYPE_NAMES } from '@/lib/records/transactionTypes';
import { actionOfType } from '@/kits/transactions/describeTransaction';
import { SymbolBox } from '@/kits/symbols/SymbolField';
import type { HistoryFilter } from './filterRows';
import { t } from './strings';

interface Props {
  rows: readonly LedgerRow[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ rows, filter, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const set = (part: Partial<HistoryFilter>): void => onChange({ ...filter, ...part });
  const present = new Set(rows.map(({ tx }) => tx.type));
  const types = TYPE_NAMES.filter((type) => present.has(type) || type === filter.type).map((value) => ({
    value,
    label: actionOfType(value),
  }));
  const { symbol, from, to } = filter;
  return (
    <Stack gap="xs">
      <SearchBox
        label={t('search')}
        value={filter.text}
        onChangeText={(text) => set({ text })}
        trailing={
          <IconButton icon="sliders" tone="accent" label={t('filters')} onPress={() => setOpen(true)} />
        }
      />
      <Chips<HistoryFilter['type']>
        oneLine
        label={t('types')}
        options={[{ value: '', label: t('allTypes') }, ...types]}
        value={filter.type}
        onChange={(type) => set({ type })}
      />
      {Boolean(symbol || from || to) && (
        <Inline wrap>
          {symbol ? <Chip chosen icon="close" label={symbol} onPress={() => set({ symbol: '' })} /> : null}
          <DaySpanChips span={filter} onChange={set} />
        </Inline>
      )}
      {open && (
        <Sheet
          title={t('filtersTitle')}
          onClose={close}
          footer={<Button label={t('done')} onPress={close} />}
        >
          <SymbolBox label={t('symbol')} value={symbol} onPick={(picked) => set({ symbol: picked })} />
          <DaySpanBoxes span={filter} onChange={set} />
        </Sheet>
      )}
    </Stack>
  );
}
