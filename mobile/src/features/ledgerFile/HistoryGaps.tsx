import type { ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { IconButton } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { toDecimal } from '@/lib/ledger/units';
import type { CashGap, Opening, ShareGap } from '@/lib/statement/plan/gaps';
import type { ImportPlan } from '@/lib/statement/plan/planImport';
import { format } from '@/services/locale';
import { t } from './strings';
import { type Import, mayHaveSplit } from './useImport';

const MAX_GAPS_SHOWN = 20;

interface Props {
  state: Import;
  plan: ImportPlan;
  currency: string;
  onOpening: (gap: ShareGap) => void;
}

function describeDeposits(gaps: readonly CashGap[], currency: string): string {
  const amount = format.money(toDecimal(gaps.reduce((total, gap) => total + gap.amount, 0n)), currency);
  return t('cashShort', { count: gaps.length, amount, date: format.day(gaps[0]!.before.date) });
}

/** What came before the statement: the shares that it sells and never bought, and the cash that it spends. */
export function HistoryGaps({ state, plan, currency, onOpening }: Props): ReactElement | null {
  const { answers, answer, shareGaps } = state;
  const { openings, unknownCosts } = answers;
  const { cashGaps } = plan;
  const open = shareGaps.filter(({ symbol }) => !openings.some((opening) => opening.symbol === symbol));
  if (shareGaps.length + openings.length + unknownCosts.length + cashGaps.length === 0) return null;
  const forget = (symbol: string, given?: Opening): ReactElement => (
    <IconButton
      icon="close"
      tone="quiet"
      label={t('forgetAnswer', { symbol })}
      onPress={() =>
        answer({
          openings: openings.filter((opening) => opening !== given),
          unknownCosts: unknownCosts.filter((other) => given || other !== symbol),
        })
      }
    />
  );

  return (
    <Section title={t('gaps')}>
      {open.slice(0, MAX_GAPS_SHOWN).map((gap) => (
        <ListRow
          key={gap.symbol}
          symbol
          icon="question"
          iconTone="warning"
          title={gap.symbol}
          detail={t(mayHaveSplit(state, gap) ? 'soldAfterSplit' : 'soldUnbought', {
            qty: format.quantity(gap.qty),
          })}
          detailLines={4}
          onPress={() => onOpening(gap)}
        />
      ))}
      {openings.map((opening) => {
        const { symbol, qty, cost, date } = opening;
        const lacking = shareGaps.find((gap) => gap.symbol === symbol);
        const terms = {
          qty: format.quantity(qty),
          cost: format.money(cost, currency),
          date: format.day(date),
        };
        return (
          <ListRow
            key={opening.rowId ?? symbol}
            symbol
            icon={lacking ? 'question' : 'check'}
            iconTone={lacking ? 'warning' : 'gain'}
            title={symbol}
            detail={
              lacking ? t('stillShort', { qty: format.quantity(lacking.qty) }) : t('openingGiven', terms)
            }
            detailLines={3}
            onPress={() => onOpening(opening)}
            trailing={forget(symbol, opening)}
          />
        );
      })}
      {unknownCosts.map((symbol) => (
        <ListRow
          key={symbol}
          symbol
          icon="minus"
          iconTone="quiet"
          title={symbol}
          detail={t('salesLeftOut')}
          trailing={forget(symbol)}
        />
      ))}
      {cashGaps.length > 0 && (
        <Card>
          <Toggle
            checkbox
            label={t('addDeposits', { count: cashGaps.length })}
            detail={describeDeposits(cashGaps, currency)}
            value={answers.addDeposits}
            onChange={(addDeposits) => answer({ addDeposits })}
          />
        </Card>
      )}
    </Section>
  );
}
