import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/states';
import { Footnote } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { size } from '@/constants/tokens';
import { GapNotice } from '@/kits/performance/GapNotice';
import { exportAction } from '@/kits/results/exportAction';
import { summariseDrift } from '@/lib/tracker/driftDays';
import { spanOf } from '@/lib/tracker/log';
import type { ResultInputs } from '@/lib/tracker/result';
import { driftSheet } from '@/lib/tracker/sheets';
import { versionsOf } from '@/lib/tracker/versions';
import { format } from '@/services/locale';
import { driftFacts } from '../results/words';
import { bandLine, EVENT_LOOK, weightsLine } from '../wording';
import { CurrentWeights } from './CurrentWeights';
import { DriftChart } from './DriftChart';
import { RebalanceOffer } from './Standing';
import { t } from './strings';
import type { ViewProps } from './view';

const LATEST_VERSIONS = 5;

export function DriftView(props: ViewProps): ReactElement {
  const { inputs } = props.days;
  return (
    <>
      {inputs ? <EveryDay {...props} inputs={inputs} /> : <Skeleton rows={1} height={size.chart} />}
      <Section title={t('againstTarget')}>
        <CurrentWeights {...props} />
        <RebalanceOffer {...props} />
      </Section>
      <Versions {...props} />
    </>
  );
}

function EveryDay(props: ViewProps & { inputs: ResultInputs }): ReactElement {
  const { target, periods, today, days, inputs } = props;
  const { drift } = inputs;
  const { warning, accent } = usePalette();
  const { outside, longest } = driftFacts(summariseDrift(drift, spanOf(periods, today)));
  const exportDays = exportAction(`${target.name} drift ${today}`, () => driftSheet(drift));
  return (
    <>
      <TileGrid>
        <FigureTile icon="exclamation-circle" color={warning} {...outside} detail={outside.note} />
        <FigureTile icon="arrows-h" color={accent} {...longest} detail={longest.note} />
      </TileGrid>
      <GapNotice title={t('driftGaps')} gaps={drift.gaps} causeOf={days.causeOf} />
      <Section title={t('everyDay')} action={drift.dayNumbers.length > 0 ? exportDays : undefined}>
        <DriftChart {...props} />
      </Section>
    </>
  );
}

/** The latest few, and the first, which the timeline does not list. */
function Versions({ target, onEditVersion }: ViewProps): ReactElement {
  const versions = versionsOf(target).map((version, index) => ({ version, index }));
  const shown = versions.filter(({ index }) => index === 0 || index >= versions.length - LATEST_VERSIONS);
  return (
    <Section
      title={t('versions')}
      action={{ label: t('addVersion'), icon: 'plus', onPress: () => onEditVersion() }}
    >
      {shown.reverse().map(({ version, index }) => (
        <ListRow
          key={index}
          icon={EVENT_LOOK.weights.icon}
          iconTone={EVENT_LOOK.weights.tone}
          title={t('versionFrom', { date: format.day(version.since) })}
          detail={`${weightsLine(version)}\n${bandLine(version)}`}
          detailLines={3}
          onPress={() => onEditVersion(index)}
        />
      ))}
      {shown.length < versions.length && <Footnote>{t('moreVersions')}</Footnote>}
    </Section>
  );
}
