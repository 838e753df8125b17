import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { typedDecimal } from '@/components/form/rules';
import { TextBox } from '@/components/form/TextBox';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Facts } from '@/components/ui/Facts';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/tokens';
import { Decimal, ZERO } from '@/lib/money';
import { MAX_ASSETS } from '@/lib/records/target';
import { totalWeights } from '@/lib/weights';
import { format } from '@/services/locale';
import { SymbolPicker } from '@/kits/symbols/SymbolPicker';
import { LoadWeights } from './LoadWeights';
import { t } from './strings';
import { proportionalWeights, type TypedWeight } from './typedWeights';

interface Props {
  value: readonly TypedWeight[];
  onChange: (weights: TypedWeight[]) => void;
  error?: string;
}

const sizeOf = ({ weightPct }: TypedWeight): Decimal => Decimal.max(typedDecimal(weightPct) ?? ZERO, ZERO);

export function WeightsEditor({ value, onChange, error }: Props): ReactElement {
  const [open, setOpen] = useState<'picker' | 'load' | null>(null);
  const close = (): void => setOpen(null);
  const { totalPct, missPct, complete } = totalWeights(value.map(sizeOf));

  function add(symbol: string): void {
    if (value.some((row) => row.symbol === symbol)) return showToast({ message: t('listed', { symbol }) });
    if (value.length >= MAX_ASSETS) return showToast({ message: t('tooMany', { max: MAX_ASSETS }) });
    const weightPct = missPct.isNegative() ? format.editable(missPct.negated()) : '';
    onChange([...value, { symbol, weightPct }]);
  }

  function load(weights: TypedWeight[]): void {
    close();
    onChange(weights);
    const undo = { label: t('undo'), onPress: () => onChange([...value]) };
    if (value.length > 0) showToast({ message: t('replaced'), action: undo });
  }

  const resize = (size: (row: TypedWeight) => number): void =>
    onChange(proportionalWeights(value.map((row) => ({ symbol: row.symbol, size: size(row) }))));

  return (
    <Card>
      {value.map((row) => (
        <WeightRow
          key={row.symbol}
          row={row}
          onType={(weightPct) =>
            onChange(value.map((other) => (other === row ? { ...row, weightPct } : other)))
          }
          onRemove={() => onChange(value.filter((other) => other !== row))}
        />
      ))}
      {value.length > 0 && (
        <Facts
          facts={[
            {
              label: t('total'),
              value: `${format.quantity(totalPct)}%`,
              tone: complete ? 'gain' : 'warning',
              total: true,
            },
          ]}
        />
      )}
      {error ? (
        <Text variant="small" tone="loss" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      <Inline>
        <Button grow variant="outline" icon="plus" label={t('add')} onPress={() => setOpen('picker')} />
        <Button grow variant="outline" icon="download" label={t('load')} onPress={() => setOpen('load')} />
      </Inline>
      {value.length > 0 && (
        <Inline wrap>
          <Chip label={t('equal')} onPress={() => resize(() => 1)} />
          <Chip label={t('scale')} onPress={() => resize((row) => sizeOf(row).toNumber())} />
        </Inline>
      )}
      {open === 'picker' && <SymbolPicker title={t('add')} onPick={add} onClose={close} />}
      {open === 'load' && <LoadWeights onLoad={load} onClose={close} />}
    </Card>
  );
}

function WeightRow(props: {
  row: TypedWeight;
  onType: (text: string) => void;
  onRemove: () => void;
}): ReactElement {
  const { symbol, weightPct } = props.row;
  return (
    <Inline gap="xs" style={styles.row}>
      <Stack grow>
        <Text variant="symbol">{symbol}</Text>
      </Stack>
      <View style={styles.weight}>
        <TextBox
          numeric
          hideLabel
          selectTextOnFocus
          unit="%"
          label={t('weightOf', { symbol })}
          value={weightPct}
          onChangeText={props.onType}
        />
      </View>
      <IconButton icon="trash-o" tone="quiet" label={t('remove', { symbol })} onPress={props.onRemove} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.snug },
  weight: { width: 120 },
});
