import type { Day } from '@stock-research/market/day';
import type { OptionContract, Quote } from '@stock-research/market/schemas';
import { useState, type ReactElement } from 'react';
import { Chips, Segments } from '@/components/ui/Chips';
import { Table, type Line } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useOptionChain } from '@/hooks/queries/company';
import { format } from '@/services/locale';
import { MarketContent } from '@/kits/market/MarketContent';
import { Paged } from './Paged';
import { t } from './strings';

const TYPES = (['call', 'put'] as const).map((value) => ({ value, label: t(value) }));
const COLUMNS = (
  ['strike', 'bid', 'ask', 'last', 'contractVolume', 'openInterest', 'impliedVolatility'] as const
).map((name) => t(name));

function contractLine(contract: OptionContract): Line {
  const { strike, bid, ask, last, volume, openInterest, impliedVolatilityPct: volatility } = contract;
  const cell = (value: number | null, decimals: number): string =>
    value === null ? t('blankCell') : format.number(value, decimals);
  return {
    cells: [
      format.quantity(strike),
      ...[bid, ask, last].map((price) => cell(price, 2)),
      ...[volume, openInterest].map((count) => cell(count, 0)),
      volatility === null ? t('blankCell') : format.percent(volatility / 100, { decimals: 1 }),
    ],
  };
}

export function OptionsTab({ quote: { symbol } }: { quote: Quote }): ReactElement {
  const [chosen, setChosen] = useState<Day>();
  const [type, setType] = useState<OptionContract['type']>('call');
  // The first reply names every expiry, and stays on screen while another one loads.
  const nearest = useOptionChain(symbol).data;
  const nearestExpiry = nearest?.contracts[0]?.expiry;
  const chain = useOptionChain(symbol, chosen === nearestExpiry ? undefined : chosen);
  const expiries = nearest?.expiries ?? [];
  const ofType = (contracts: OptionContract[]): OptionContract[] =>
    contracts.filter((contract) => contract.type === type).sort((a, b) => a.strike - b.strike);

  return (
    <>
      {expiries.length > 0 && (
        <>
          <Chips
            label={t('expiry')}
            options={expiries.map((value) => ({ value, label: format.day(value) }))}
            value={chosen ?? nearestExpiry}
            onChange={setChosen}
          />
          <Segments label={t('contractType')} options={TYPES} value={type} onChange={setType} />
        </>
      )}
      <MarketContent
        result={chain}
        isEmpty={({ contracts }) => ofType(contracts).length === 0}
        lacking={expiries.length > 0 ? t('noContracts') : t('noOptions', { symbol })}
      >
        {({ contracts }) => (
          <Paged items={ofType(contracts)} pageSize={60}>
            {(shown) => (
              <>
                <Table label={t(type)} columns={COLUMNS} lines={shown.map(contractLine)} />
                <Text variant="caption" tone="quiet">
                  {t('optionsKey')}
                </Text>
              </>
            )}
          </Paged>
        )}
      </MarketContent>
    </>
  );
}
