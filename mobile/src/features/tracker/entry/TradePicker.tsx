import { normalizeSymbol } from '@stock-research/market/schemas';
import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { SearchBox } from '@/components/form/TextBox';
import { Toggle } from '@/components/form/Toggle';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Trade } from '@/lib/records/transaction';
import { copyTrade, unloggedTrades } from '@/lib/tracker/source';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { feeLine, joinParts, tradeLine } from '../wording';
import type { FieldsProps } from './commonFields';
import { t } from './strings';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 20;

export function TradePicker({ control, target, currency }: FieldsProps): ReactElement {
  const transactions = useRecords((records) => records.transactions);
  const entries = useRecords((records) => records.trackerEntries);
  const trades = useMemo(
    () => unloggedTrades(transactions, entries, target.id),
    [transactions, entries, target.id],
  );
  const { field, fieldState } = useController({ control, name: 'picked' });
  const [search, setSearch] = useState('');
  const [room, setRoom] = useState(FIRST_SHOWN);

  const wanted = normalizeSymbol(search);
  const matches = trades.filter((trade) => trade.symbol.includes(wanted));
  const pickedIds = new Set(field.value.map((trade) => trade.id));
  const unpicked = matches.filter(({ id, date }) => date >= target.startDate && !pickedIds.has(id));

  function choose(trade: Trade, picked: boolean): void {
    field.onChange(picked ? [...field.value, trade] : field.value.filter(({ id }) => id !== trade.id));
  }

  return (
    <Field hideLabel label={t('fromLedger')} error={fieldState.error?.message}>
      {trades.length > FIRST_SHOWN && (
        <SearchBox label={t('searchTrades')} value={search} onChangeText={setSearch} />
      )}
      {matches.length === 0 && (
        <Text tone="quiet">{t(trades.length === 0 ? 'allLogged' : 'noTradeMatches')}</Text>
      )}
      {unpicked.length > 1 && (
        <Button
          variant="plain"
          icon="check-square-o"
          label={t(pickedIds.size === 0 ? 'pickAll' : 'pickRest', { count: unpicked.length })}
          onPress={() => field.onChange([...field.value, ...unpicked])}
        />
      )}
      {matches.slice(0, room).map((trade) => {
        const terms = copyTrade(trade, currency);
        return (
          <Toggle
            key={trade.id}
            checkbox
            label={joinParts(trade.symbol, tradeLine(terms))}
            detail={joinParts(format.day(trade.date), format.money(terms.amount, currency), feeLine(terms))}
            value={pickedIds.has(trade.id)}
            onChange={(picked) => choose(trade, picked)}
          />
        );
      })}
      {matches.length > room && (
        <Button variant="plain" label={t('showMore')} onPress={() => setRoom(room + MORE_SHOWN)} />
      )}
    </Field>
  );
}
