import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import { Notice } from '@/components/ui/Notice';
import { usePalette } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import { nextReviewOn, standingOf } from '@/lib/tracker/state';
import { format } from '@/services/locale';
import { driftNow } from '../driftNow';
import { t as tracker } from '../strings';
import { EVENT_LOOK, joinParts, STATE_LOOK } from '../wording';
import { t } from './strings';
import type { ViewProps } from './view';

/** Where the strategy stands today, and what that asks for. */
export function Standing(props: ViewProps): ReactElement {
  const { target, periods, days, today } = props;
  const go = useGo();
  const palette = usePalette();
  const standing = standingOf(periods);
  const { state, since, period } = standing;
  const drift = driftNow(days.portfolio, target);
  const reviewOn = nextReviewOn(target, standing);
  const isDue = reviewOn !== null && reviewOn <= today;
  const log = (type: 'drift' | 'observation') => (): void =>
    go.navigate('TrackerEntry', { targetId: target.id, type });
  return (
    <>
      <TileGrid>
        <FigureTile
          tinted
          icon={STATE_LOOK[state].icon}
          color={palette[STATE_LOOK[state].tone]}
          label={t('state')}
          value={tracker(state)}
          detail={joinParts(
            t('since', { date: format.day(since) }),
            period > 1 && t('period', { number: period }),
            reviewOn !== null && !isDue && t('nextReview', { date: format.day(reviewOn) }),
          )}
        />
        <FigureTile
          tinted
          icon={EVENT_LOOK.drift.icon}
          color={drift.outside ? palette.warning : palette.accent}
          label={tracker('driftNow')}
          value={drift.value}
          detail={drift.detail}
        />
      </TileGrid>
      <RebalanceOffer {...props} />
      {isDue && (
        <Notice
          icon="calendar-check-o"
          message={t('reviewDue', { date: format.day(reviewOn) })}
          actions={[
            { label: t('logDrift'), onPress: log('drift') },
            { label: t('logNote'), onPress: log('observation') },
          ]}
        />
      )}
    </>
  );
}

/** Draws nothing inside the band. */
export function RebalanceOffer({ target, days }: ViewProps): ReactElement | null {
  const go = useGo();
  if (!driftNow(days.portfolio, target).outside) return null;
  return (
    <Button
      icon="balance-scale"
      label={t('rebalance')}
      onPress={() => go.navigate('Rebalance', { targetId: target.id })}
    />
  );
}
