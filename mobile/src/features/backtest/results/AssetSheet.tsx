import type { ReactElement } from 'react';
import { Segments } from '@/components/ui/Chips';
import { Facts } from '@/components/ui/Facts';
import { Divider } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Table } from '@/components/ui/Table';
import { Footnote } from '@/components/ui/Text';
import { shareGrid } from '@/kits/results/grids';
import { t as resultText } from '@/kits/results/strings';
import { useSwitch } from '@/kits/results/useSwitch';
import { moneyWords, percentChange, percentText, yearText } from '@/kits/results/words';
import { type ContributionRow, contributionsByYear } from '@/lib/backtest/tables';
import { allTrades } from '@/lib/backtest/trades';
import type { BacktestResult } from '@/lib/backtest/types';
import { t } from './strings';
import { TradeLog } from './TradeLog';

interface Props {
  result: BacktestResult;
  row: ContributionRow;
}

function AssetFigures({ result, row }: Props): ReactElement {
  const money = moneyWords(result);
  const contribution = money.change(row.contribution);
  return (
    <>
      <Facts
        facts={[
          { label: t('endValue'), value: money.plain(row.endValue) },
          { label: t('sales'), value: money.change(row.sales).text },
          { label: t('purchases'), value: money.change(-row.purchases).text },
          { label: t('fees'), value: money.change(-row.fees).text },
          {
            label: resultText('contribution'),
            value: contribution.text,
            tone: contribution.tone,
            total: true,
          },
        ]}
      />
      <Divider />
      <Facts
        facts={[
          { label: t('shareOfPaidIn'), value: percentChange(row.shareOfPaidIn).text },
          { label: t('ownReturn'), value: percentChange(row.ownReturn).text },
          { label: t('targetWeight'), value: percentText(row.weight) },
          { label: t('averageWeight'), value: percentText(row.averageWeight) },
          { label: t('slippage'), value: money.plain(row.slippage), note: t('slippageInPrices') },
        ]}
      />
      {result.priceOnly.includes(row.symbol) && (
        <Footnote>{t('priceOnly', { symbols: row.symbol })}</Footnote>
      )}
    </>
  );
}

function AssetYears({ result, row }: Props): ReactElement {
  const shares = contributionsByYear(result).map((year) => ({
    label: yearText(year),
    amount: year.contributions[row.asset]!,
  }));
  return <Table {...shareGrid(t('contributionsByYear'), shares, result.currency, resultText('year'))} />;
}

function AssetTrades({ result, row }: Props): ReactElement {
  return (
    <TradeLog result={result} trades={allTrades(result).filter((trade) => trade.symbol === row.symbol)} />
  );
}

const VIEWS = { figures: AssetFigures, byYear: AssetYears, tradesTab: AssetTrades };

export function AssetSheet({ onClose, ...props }: Props & { onClose: () => void }): ReactElement {
  const { Shown, choice } = useSwitch(VIEWS, t);
  return (
    <Sheet tall title={props.row.symbol} onClose={onClose}>
      <Segments label={t('assetDetail')} {...choice} />
      <Shown {...props} />
    </Sheet>
  );
}
