import type { Day } from '@stock-research/market/day';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useToday';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { heldSymbols } from '@/lib/ledger/heldSymbols';
import type { StrategyPeriod } from '@/lib/tracker/log';
import { reviewPeriod } from '@/lib/tracker/review';
import { standingOf } from '@/lib/tracker/state';
import { versionAt } from '@/lib/tracker/versions';
import { format } from '@/services/locale';
import { useLedger } from '@/store/records';
import { t as tracker } from '../strings';
import {
  amountsText,
  bandVerdict,
  counted,
  EVENT_LOOK,
  joinParts,
  percentText,
  STATE_LOOK,
} from '../wording';
import { CurrentWeights } from './CurrentWeights';
import { DriftChart } from './DriftChart';
import { t } from './strings';
import { EventRow, type RowContext } from './TimelineItem';

const LATEST_EVENTS = 3;

interface Props {
  periods: readonly StrategyPeriod[];
  context: RowContext;
}

export function Overview({ periods, context }: Props): ReactElement {
  const today = useToday();
  const { questions } = useSplitQuestions({ held: heldSymbols(useLedger()) });
  const latest = periods
    .flatMap((period) => period.events.slice(-LATEST_EVENTS))
    .slice(-LATEST_EVENTS)
    .reverse();
  return (
    <>
      <SplitQuestions questions={questions} />
      <Summary periods={periods} context={context} today={today} />
      <Section title={t('loggedDrift')}>
        <DriftChart target={context.target} periods={periods} today={today} onOpen={context.onOpen} />
      </Section>
      <Section title={t('againstTarget')}>
        <CurrentWeights target={context.target} />
      </Section>
      {latest.length > 0 && (
        <Section title={t('latestEntries')}>
          {latest.map((event) => (
            <EventRow key={event.id} event={event} context={context} />
          ))}
        </Section>
      )}
      <Text variant="caption" tone="quiet" align="center">
        {tracker('recordsOnly')}
      </Text>
    </>
  );
}

function Summary({ periods, context: { target, currency }, today }: Props & { today: Day }): ReactElement {
  const palette = usePalette();
  const [blue, violet, pink, orange, , cyan] = palette.series;
  // Two full rows of tiles: four on a phone, six on a wide screen.
  const wide = useIsWide();
  const { state, since, period, latestDrift } = standingOf(periods);
  const review = reviewPeriod(periods.at(-1)!, target, today);
  const driftDetail = latestDrift
    ? joinParts(
        format.day(latestDrift.date),
        bandVerdict(latestDrift.driftPct, versionAt(target, latestDrift))?.text,
      )
    : t('notLogged');
  return (
    <TileGrid>
      <FigureTile
        tinted
        icon={STATE_LOOK[state].icon}
        color={palette[STATE_LOOK[state].tone]}
        label={t('state')}
        value={tracker(state)}
        detail={t('since', { date: format.day(since) })}
      />
      <FigureTile
        tinted
        icon={EVENT_LOOK.drift.icon}
        color={violet}
        label={t('latestDrift')}
        value={latestDrift ? percentText(latestDrift.driftPct) : t('none')}
        detail={driftDetail}
      />
      <FigureTile
        tinted
        icon="calendar"
        color={blue}
        label={t('period', { number: period })}
        value={t('days', counted(review.daysActive))}
        detail={t('daysPausedDetail', counted(review.daysPaused))}
      />
      <FigureTile
        tinted
        icon={EVENT_LOOK.trade.icon}
        color={pink}
        label={t('tradedInPeriod')}
        value={amountsText(review.traded, currency)}
        detail={t('tradesAndFees', { ...counted(review.trades), fees: amountsText(review.fees, currency) })}
      />
      {wide && (
        <FigureTile
          tinted
          icon={EVENT_LOOK.fee.icon}
          color={orange}
          label={t('fees')}
          value={amountsText(review.fees, currency)}
          detail={t('thisPeriod')}
        />
      )}
      {wide && (
        <FigureTile
          tinted
          icon="line-chart"
          color={cyan}
          label={t('averageDrift')}
          value={review.averageDriftPct ? percentText(review.averageDriftPct) : t('none')}
          detail={t('thisPeriod')}
        />
      )}
    </TileGrid>
  );
}
