import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { Card, Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/layout';
import { useHoldingWeights } from '@/kits/weights/LoadWeights';
import { typedWeights } from '@/kits/weights/typedWeights';
import { type BacktestPlan, MAX_MIXES } from '@/lib/records/backtestParams';
import { useRecords } from '@/store/records';
import { useClassicMixes } from '../form/classicMixes';
import { stemOf, type TypedMix, withMix } from '../form/draft';
import type { DraftForm } from '../form/useDraftForm';
import { t } from '../strings';

const FIRST_SHOWN = 6;

type Source = TypedMix & { plan?: BacktestPlan };

function SourceChips({
  form,
  label,
  sources,
}: {
  form: DraftForm;
  label: string;
  sources: readonly Source[];
}): ReactElement | null {
  const { control, getValues, reset } = form;
  const mixes = useWatch({ control, name: 'mixes' });
  const [showsAll, setShowsAll] = useState(false);
  if (sources.length === 0) return null;

  const placeOf = ({ name, assets }: Source): number =>
    mixes.findIndex(
      (mix) => mix.name.startsWith(stemOf(name)) && JSON.stringify(mix.assets) === JSON.stringify(assets),
    );
  function toggle(source: Source): void {
    const draft = getValues();
    const place = placeOf(source);
    reset(
      place < 0
        ? withMix(draft, source, source.plan)
        : { ...draft, mixes: mixes.filter((_, at) => at !== place) },
    );
  }
  return (
    <Field label={label}>
      <Inline wrap role="group" aria-label={label} style={{ rowGap: 0 }}>
        {(showsAll ? sources : sources.slice(0, FIRST_SHOWN)).map((source, at) => {
          const chosen = placeOf(source) >= 0;
          return (
            <Chip
              key={at}
              role="checkbox"
              icon={chosen ? 'check' : 'plus'}
              label={source.name}
              chosen={chosen}
              disabled={!chosen && mixes.length >= MAX_MIXES}
              onPress={() => toggle(source)}
            />
          );
        })}
        {!showsAll && sources.length > FIRST_SHOWN && (
          <Chip
            label={t('moreSources', { count: sources.length - FIRST_SHOWN })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Inline>
    </Field>
  );
}

/** Everything that can join a comparison in one tap. */
export function MixSources({ form }: { form: DraftForm }): ReactElement | null {
  const setups = useRecords((records) => records.setups);
  const targets = useRecords((records) => records.targets);
  const { weights } = useHoldingWeights();
  const classics = useClassicMixes();
  const saved = setups
    .filter((setup) => setup.kind === 'backtest')
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
    .map(({ name, params }) => ({ name, assets: typedWeights(params.assets), plan: params }));
  const own = [
    ...(weights?.length ? [{ name: t('myHoldings'), assets: weights }] : []),
    ...targets.map(({ name, items }) => ({ name, assets: typedWeights(items) })),
  ];
  if (saved.length + own.length + classics.length === 0) return null;
  return (
    <Section title={t('addMixes')}>
      <Card>
        <SourceChips form={form} label={t('savedSetups')} sources={saved} />
        <SourceChips form={form} label={t('holdingsAndStrategies')} sources={own} />
        <SourceChips form={form} label={t('classicMixes')} sources={classics} />
      </Card>
    </Section>
  );
}
