import { useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Screen } from '@/components/screens/Screen';
import { Section } from '@/components/ui/Card';
import { Menu } from '@/components/ui/Sheet';
import { Blank } from '@/components/ui/states';
import type { RouteParams, ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { type Ledger, rowsOf } from '@/lib/ledger';
import { latestName, renamesOf } from '@/lib/ledger/renames';
import { resultsBySymbol, valueLots } from '@/lib/ledger/results';
import { HoldingChart } from './HoldingChart';
import { LotCard } from './LotCard';
import { positionText } from './positionStrings';
import { ClosedSummary, OpenSummary, PositionFacts, ResultsSoFar } from './PositionSummary';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { ToldSplits } from '@/kits/splits/ToldSplits';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { useValuation } from '@/kits/valuation/useValuation';

function lastBought(ledger: Ledger, symbol: string): string {
  return (
    rowsOf(ledger)
      .filter(({ tx }) => tx.type === 'buy' && tx.symbol === symbol)
      .at(-1)?.tx.date ?? ''
  );
}

/** The page of a symbol that was renamed is that of its new name. */
export function PositionScreen({ route }: ScreenProps<'Holding'>): ReactElement {
  const go = useGo();
  const portfolio = useValuation();
  const [menuOpen, setMenuOpen] = useState(false);
  const { ledger, valuation } = portfolio;
  const { currency } = ledger;
  const asked = route.params.symbol;
  const symbol = ledger.current.positions.has(asked)
    ? asked
    : latestName(renamesOf(ledger), asked, lastBought(ledger, asked));
  const holding = valuation.holdings.find((held) => held.symbol === symbol);
  const [result] = resultsBySymbol(ledger, (name) => name === symbol);
  const { questions } = useSplitQuestions({ held: [symbol] });
  const isGainInDoubt = questions.some(({ sales }) => sales.length > 0);

  if (!result) {
    const buy = {
      label: positionText('buySymbol', { symbol }),
      onPress: () => go.navigate('Order', { symbol, side: 'buy' }),
    };
    return (
      <Screen title={symbol}>
        <Blank
          icon="pie-chart"
          title={positionText('notHeldTitle', { symbol })}
          message={positionText('notHeldMessage')}
          action={buy}
        />
        <ToldSplits symbol={symbol} />
      </Screen>
    );
  }

  const header = (
    <>
      <SplitQuestions questions={questions} />
      {holding ? (
        <OpenSummary holding={holding} portfolio={portfolio} />
      ) : (
        !isGainInDoubt && <ClosedSummary result={result} currency={currency} />
      )}
      {questions.length === 0 && <HoldingChart symbol={symbol} portfolio={portfolio} />}
      {!isGainInDoubt && <ResultsSoFar result={result} holding={holding} currency={currency} />}
      {holding && <PositionFacts holding={holding} valuation={valuation} />}
      <ToldSplits symbol={symbol} />
      {holding && <Section title={positionText('lots')}>{null}</Section>}
    </>
  );
  return (
    <>
      <ListScreen
        title={symbol}
        narrow
        actions={[
          {
            label: positionText('transactions', { symbol }),
            icon: 'history',
            onPress: () => go.navigate('History', { symbol }),
          },
          { label: positionText('more', { symbol }), icon: 'ellipsis-v', onPress: () => setMenuOpen(true) },
        ]}
        header={header}
        items={holding ? valueLots(holding, currency) : []}
        keyOf={({ lot }) => lot.openTxId}
        renderItem={(item) => (
          <LotCard {...item} priced={holding?.pricing.status === 'priced'} currency={currency} />
        )}
      />
      {menuOpen && <SymbolMenu symbol={symbol} onClose={() => setMenuOpen(false)} />}
    </>
  );
}

function SymbolMenu({ symbol, onClose }: { symbol: string; onClose: () => void }): ReactElement {
  const go = useGo();
  const enter = (type: RouteParams['LedgerEntry']['type']) => (): void =>
    go.navigate('LedgerEntry', { type, symbol });
  return (
    <Menu
      title={symbol}
      onClose={onClose}
      items={[
        {
          label: positionText('research', { symbol }),
          icon: 'search',
          onPress: () => go.navigate('Stock', { symbol }),
        },
        { label: positionText('recordDividend'), icon: 'gift', onPress: enter('dividend') },
        { label: positionText('recordSplit'), icon: 'code-fork', onPress: enter('split') },
        { label: positionText('recordRename'), icon: 'tag', onPress: enter('rename') },
        { label: positionText('recordWriteOff'), icon: 'ban', onPress: enter('writeOff') },
      ]}
    />
  );
}
