import { type ReactElement, useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { Chip } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/layout';
import { useHistories } from '@/hooks/queries/history';
import { useToday } from '@/hooks/useToday';
import { t } from '../strings';
import { heldSymbols, type Preset, presetRange, PRESETS, yearsToToday } from './draft';
import { type DraftForm, useCurrency } from './useDraftForm';

/** Keeps a preset's dates on the last price that the assets and the benchmark share. */
function useFollowPreset({ control, setValue }: DraftForm): void {
  const currency = useCurrency();
  const [preset, mixes, benchmark] = useWatch({ control, name: ['preset', 'mixes', 'benchmark'] });
  const held = preset && benchmark ? heldSymbols(mixes).join() : '';
  const { data } = useHistories(held ? [...held.split(','), benchmark] : []);
  const range = useMemo(() => {
    if (!preset || !held) return null;
    const assets = held.split(',').map((symbol) => ({ symbol, weightPct: '1' }));
    return presetRange(preset, { assets, benchmark }, data, currency);
  }, [preset, held, benchmark, data, currency]);

  useEffect(() => {
    if (!range || 'code' in range) return;
    setValue('startDate', range.startDate);
    setValue('endDate', range.endDate);
  }, [range, setValue]);
}

export function RangeFields({ form }: { form: DraftForm }): ReactElement {
  const { control, setValue } = form;
  const today = useToday();
  const chosen = useWatch({ control, name: 'preset' });
  useFollowPreset(form);

  function choose(preset: Preset): void {
    if (preset === chosen) return;
    setValue('preset', preset);
    const { startDate, endDate } = yearsToToday(preset === 'longest' ? '20' : preset);
    setValue('startDate', startDate);
    setValue('endDate', endDate);
  }
  const typed = { control, latest: today, onChange: () => setValue('preset', null) };
  return (
    <>
      <Inline wrap style={{ rowGap: 0 }}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={preset === 'longest' ? t('longestCommon') : t('presetYears', { years: preset })}
            chosen={preset === chosen}
            onPress={() => choose(preset)}
          />
        ))}
      </Inline>
      <DateField {...typed} name="startDate" label={t('startDate')} />
      <DateField {...typed} name="endDate" label={t('endDate')} />
    </>
  );
}
