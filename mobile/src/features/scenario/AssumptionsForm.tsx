import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { numberRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Card, Section } from '@/components/ui/Card';
import { Inline } from '@/components/ui/layout';
import { Footnote, Text } from '@/components/ui/Text';
import { size } from '@/constants/tokens';
import { GROWTH_RANGE_PCT, SHOCK_RANGE_PCT } from '@/lib/records/analysis';
import { format } from '@/services/locale';
import { assume, scenarioDraft } from './draft';
import { t } from './strings';

const percentRule = (range: typeof SHOCK_RANGE_PCT): z.ZodType<number, string> =>
  numberRule({ ...range, decimals: 2, ifEmpty: '0' }).transform(Number);

const formSchema = z.object({
  rows: z.array(
    z.object({
      symbol: z.string(),
      shockPct: percentRule(SHOCK_RANGE_PCT),
      growthPct: percentRule(GROWTH_RANGE_PCT),
    }),
  ),
});

function typedRows(symbols: readonly string[]): z.input<typeof formSchema>['rows'] {
  const assumed = new Map(scenarioDraft.get().assumptions.map((row) => [row.symbol, row]));
  const text = (pct: number | undefined): string => (pct ? format.editable(pct) : '');
  return symbols.map((symbol) => ({
    symbol,
    shockPct: text(assumed.get(symbol)?.shockPct),
    growthPct: text(assumed.get(symbol)?.growthPct),
  }));
}

interface Props {
  /** Read once: give the form a new key when they change. */
  symbols: readonly string[];
  /** Told whether every field can be read. The draft keeps the last values that could. */
  onTyped: (valid: boolean) => void;
}

export function AssumptionsForm({ symbols, onTyped }: Props): ReactElement {
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { rows: typedRows(symbols) },
    shouldFocusError: false,
  });
  useEffect(() => () => onTyped(true), [onTyped]);

  const keep = handleSubmit(
    ({ rows }) => {
      assume(rows);
      onTyped(true);
    },
    () => onTyped(false),
  );

  function copyFirstToAll(): void {
    const first = getValues('rows.0');
    symbols.forEach((symbol, index) => setValue(`rows.${index}`, { ...first, symbol }));
    void keep();
  }

  const input = {
    control,
    grow: true,
    hideLabel: true,
    numeric: 'signed',
    placeholder: '0',
  } as const;
  return (
    <Section
      title={t('assumptions')}
      action={symbols.length > 1 ? { label: t('copyFirst'), onPress: copyFirstToAll } : undefined}
    >
      <Card>
        <Inline aria-hidden>
          {(['asset', 'shockPct', 'growthPct'] as const).map((heading) => (
            <Text
              key={heading}
              variant="smallStrong"
              style={heading === 'asset' ? styles.name : styles.heading}
            >
              {t(heading)}
            </Text>
          ))}
        </Inline>
        {symbols.map((symbol, index) => (
          <Inline key={symbol} top>
            <Inline style={[styles.name, styles.besideFields]}>
              <Text variant="symbol">{symbol}</Text>
            </Inline>
            <TextField
              {...input}
              name={`rows.${index}.shockPct`}
              label={t('shockOf', { symbol })}
              onChangeText={() => keep()}
            />
            <TextField
              {...input}
              name={`rows.${index}.growthPct`}
              label={t('growthOf', { symbol })}
              onChangeText={() => keep()}
            />
          </Inline>
        ))}
        <Footnote>{t('assumptionsHint')}</Footnote>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  name: { width: '26%' },
  besideFields: { minHeight: size.field },
  heading: { flex: 1 },
});
