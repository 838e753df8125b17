import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { format } from '@/services/locale';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { RetryButton } from '@/kits/market/RetryButton';
import { describeFillTime, describeNoFill } from '@/kits/quotes/describeFill';
import { t } from './strings';
import type { Order } from './useOrder';

/** Why "Use quote" filled nothing, and what can be done instead. */
export function FillNotice({ order, onRetry }: { order: Order; onRetry: () => void }): ReactElement | null {
  const { typed, quoteFill, context } = order;
  const { attempt } = quoteFill;
  const { symbol = '' } = typed;
  const { currency } = context.ledger;

  if (attempt.status === 'none') {
    // Another currency bars the whole order, and the sheet says so above.
    if (attempt.reason.code === 'otherCurrency') return null;
    return <Notice message={`${describeNoFill(attempt.reason, symbol, currency)} ${t('typeInstead')}`} />;
  }
  if (attempt.status !== 'failed') return null;

  const { error, cached } = attempt;
  const offer = cached ? t('cachedOffer', { time: describeFillTime(cached) }) : t('typeInstead');
  return (
    <Stack gap="sm">
      <Notice
        kind="warning"
        title={error ? describeMarketError(error, symbol) : t('leftOut', { symbol })}
        message={offer}
      />
      <Inline wrap>
        {cached && (
          <Button
            variant="outline"
            label={t('useCached', { price: format.price(cached.fields.price, currency) })}
            onPress={() => quoteFill.apply(cached)}
          />
        )}
        <RetryButton busy={false} onRetry={onRetry} />
      </Inline>
    </Stack>
  );
}
