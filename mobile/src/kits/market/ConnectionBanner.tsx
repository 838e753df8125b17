import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { tint } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import { oldestOf, type MarketResult } from '@/hooks/queries/client';
import { useIsDownloading } from '@/hooks/queries/connection';
import { format } from '@/services/locale';
import { describeMarketError } from './describeMarketError';
import { RetryButton } from './RetryButton';
import { t } from './strings';
import { useHasLasted } from './useHasLasted';

const SLOW_AFTER_MS = 3000;

/**
 * Shows while a call is slow or has failed, with the time of the saved values that stand in.
 * An unknown symbol is an answer, not a failure: the screen says what it means there.
 */
export function ConnectionBanner({
  results,
}: {
  results: readonly MarketResult<unknown>[];
}): ReactElement | null {
  const { warning } = usePalette();
  const failed = results.filter(({ error }) => error && error.code !== 'unknownSymbol');
  const waiting = results.filter(({ isFetching, asOf }) => isFetching && asOf !== undefined);
  const isDownloading = useIsDownloading();
  const slow = useHasLasted(waiting.length > 0 && !isDownloading, SLOW_AFTER_MS);
  const error = failed[0]?.error;
  if (!error && !slow) return null;

  const asOf = oldestOf((error ? failed : waiting).map((result) => result.asOf));
  return (
    <Card
      testID="market-banner"
      style={[styles.banner, { backgroundColor: tint(warning, 0.09), borderColor: tint(warning, 0.3) }]}
    >
      <Inline style={styles.message}>
        <Icon name={error ? 'exclamation-triangle' : 'hourglass-half'} tone="warning" />
        <Stack grow gap="xs" role="status" aria-live="polite">
          <Text variant="smallStrong">{error ? describeMarketError(error) : t('slow')}</Text>
          {asOf !== undefined && <Text variant="small">{t('savedAsOf', { time: format.moment(asOf) })}</Text>}
        </Stack>
      </Inline>
      {error && (
        <RetryButton
          busy={failed.some(({ isFetching }) => isFetching)}
          onRetry={() => failed.forEach((result) => result.retry())}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.snug,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 4 * size.touch },
});
