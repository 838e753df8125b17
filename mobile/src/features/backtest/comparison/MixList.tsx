import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { TextBox } from '@/components/form/TextBox';
import { IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote, Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toast';
import { seriesColor } from '@/constants/palette';
import { TRACK_HUES } from '@/kits/results/charts';
import { MAX_MIXES } from '@/lib/records/backtestParams';
import { type TypedMix, withMix } from '../form/draft';
import { MixWeights } from '../form/MixFields';
import type { DraftForm } from '../form/useDraftForm';
import { t } from '../strings';

/** The mixes being compared. One at a time unfolds for editing, and so does any with a fault. */
export function MixList({ form }: { form: DraftForm }): ReactElement {
  const { control, setValue, getValues } = form;
  const mixes = useWatch({ control, name: 'mixes' });
  const { errors } = useFormState({ control });
  const palette = usePalette();
  const [edited, setEdited] = useState<number | null>(null);
  const full = mixes.length >= MAX_MIXES;
  const fault = errors.mixes?.message ?? errors.mixes?.root?.message;

  function add(mix: TypedMix): void {
    setValue('mixes', withMix(getValues(), mix).mixes);
    setEdited(mixes.length);
  }
  function remove(at: number): void {
    const putBack = (): void => setValue('mixes', withMix(getValues(), mixes[at]!).mixes.slice(0, MAX_MIXES));
    setValue(
      'mixes',
      mixes.filter((_, other) => other !== at),
    );
    setEdited(null);
    showToast({
      message: t('mixRemoved', { name: mixes[at]!.name }),
      action: { label: t('undo'), onPress: putBack },
    });
  }
  const rename = (at: number, name: string): void => {
    setEdited(at);
    setValue(
      'mixes',
      mixes.map((mix, other) => (other === at ? { ...mix, name } : mix)),
    );
  };

  return (
    <Section
      title={t('mixCount', { count: mixes.length, most: MAX_MIXES })}
      action={{
        label: t('newMix'),
        icon: 'plus',
        disabled: full,
        onPress: () => add({ name: t('mix'), assets: [] }),
      }}
    >
      {mixes.map((mix, at) => (
        <Stack key={at} gap="sm">
          <ListRow
            icon="pie-chart"
            iconColor={seriesColor(palette, TRACK_HUES[at]!)}
            title={mix.name}
            detail={mix.assets.map(({ symbol, weightPct }) => `${symbol} ${weightPct}%`).join(' · ')}
            onPress={() => setEdited(edited === at ? null : at)}
            trailing={
              <>
                <IconButton
                  icon="clone"
                  tone="quiet"
                  label={t('copyMix', { name: mix.name })}
                  disabled={full}
                  onPress={() => add(mix)}
                />
                <IconButton
                  icon="trash-o"
                  tone="quiet"
                  label={t('removeMix', { name: mix.name })}
                  onPress={() => remove(at)}
                />
              </>
            }
          />
          {(edited === at || errors.mixes?.[at]) && (
            <Stack gap="sm" onTouchStart={() => setEdited(at)} onFocus={() => setEdited(at)}>
              <TextBox
                label={t('mixName')}
                value={mix.name}
                error={errors.mixes?.[at]?.name?.message}
                onChangeText={(name) => rename(at, name)}
              />
              <MixWeights form={form} mix={at} />
            </Stack>
          )}
        </Stack>
      ))}
      {fault ? (
        <Text variant="small" tone="loss" role="alert">
          {fault}
        </Text>
      ) : (
        <Footnote>{t(mixes.length === 0 ? 'noMixes' : 'mixesHint')}</Footnote>
      )}
    </Section>
  );
}
