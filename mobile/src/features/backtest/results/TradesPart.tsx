import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import { Footnote } from '@/components/ui/Text';
import { moneyWords, percentText } from '@/kits/results/words';
import { contributionTable, turnoverOf } from '@/lib/backtest/tables';
import { allTrades } from '@/lib/backtest/trades';
import type { BacktestResult } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { exportSheet } from './exportCsv';
import { t } from './strings';
import { TradeLog } from './TradeLog';

export function TradesPart({ result }: { result: BacktestResult }): ReactElement {
  const money = moneyWords(result).plain;
  const trades = allTrades(result);
  const { total } = contributionTable(result);
  const turnover = turnoverOf(result);
  return (
    <>
      <TileGrid>
        <FigureTile
          icon="exchange"
          label={t('tradeCount')}
          value={format.quantity(trades.length)}
          detail={t('tradingDays', { count: new Set(trades.map((trade) => trade.day)).size })}
        />
        <FigureTile
          icon="refresh"
          label={t('turnover')}
          value={percentText(turnover.share)}
          detail={t(turnover.yearly ? 'turnoverYearly' : 'turnoverTotal')}
        />
        <FigureTile icon="percent" label={t('feesPaid')} value={money(total.fees)} />
        <FigureTile icon="arrows-h" label={t('slippagePaid')} value={money(total.slippage)} />
      </TileGrid>
      <Section title={t('tradeLog')} action={exportSheet(result, 'trades')}>
        <TradeLog result={result} trades={trades} />
        <Footnote>{t('adjustedNote')}</Footnote>
      </Section>
    </>
  );
}
