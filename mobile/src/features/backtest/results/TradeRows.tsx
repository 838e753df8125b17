import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { moneyWords } from '@/kits/results/words';
import type { RoundedTrade } from '@/lib/backtest/trades';
import type { BacktestResult } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { t } from './strings';

/** Trades under a heading for each day. */
export function TradeRows({
  result,
  trades,
}: {
  result: BacktestResult;
  trades: readonly RoundedTrade[];
}): ReactElement | null {
  const { field } = usePalette();
  const money = moneyWords(result).plain;
  if (trades.length === 0) return null;
  return (
    <Card flush>
      {trades.map((trade, at) => (
        <Fragment key={`${trade.day} ${trade.symbol}`}>
          {trade.day !== trades[at - 1]?.day && (
            <Text variant="smallStrong" style={[styles.day, { backgroundColor: field }]}>
              {t('tradeDay', {
                day: format.day(result.days[trade.day]!),
                reason: t(`${trade.reason}Reason`),
              })}
            </Text>
          )}
          <ListRow
            bare
            icon={trade.side === 'buy' ? 'plus' : 'minus'}
            iconTone={trade.side === 'buy' ? 'accent' : 'warning'}
            title={t(trade.side, { symbol: trade.symbol })}
            detail={t('tradeDetail', {
              quantity: format.quantity(trade.quantity),
              price: format.price(trade.fill, result.currency),
              fee: money(trade.fee),
              slippage: money(trade.slippage),
            })}
            detailLines={4}
            value={money(trade.amount)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ day: { paddingHorizontal: space.snug, paddingVertical: space.sm } });
