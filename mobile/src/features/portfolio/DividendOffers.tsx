import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Inline } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { currentContext } from '@/kits/ledgerChange/changeContext';
import { type Approval, useSaveChange } from '@/kits/ledgerChange/useSaveChange';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { useGo } from '@/hooks/useGo';
import type { DividendOffer } from '@/lib/ledger/dividendOffers';
import { planChange } from '@/lib/ledgerChange/planChange';
import { sum } from '@/lib/money';
import { format } from '@/services/locale';
import { t } from './strings';

const OFFERS_AT_FIRST = 3;
const OFFERS_PER_PAGE = 20;

function adding(offers: readonly DividendOffer[]): Approval {
  const transactions = offers.map(({ id, symbol, date, amount }) => ({
    id,
    type: 'dividend' as const,
    symbol,
    date,
    amount: amount.toString(),
  }));
  const plan = planChange({ put: { transactions } }, currentContext());
  return { plan, message: t('offersAdded', { count: offers.length }), staysOpen: true };
}

function decline(offers: readonly DividendOffer[]): void {
  const dismissals = offers.map(({ id, symbol, date }) => ({ id, kind: 'dividend' as const, symbol, date }));
  saveWithUndo({ put: { dismissals } }, t('offersDeclined', { count: offers.length }));
}

async function addingAll(offers: readonly DividendOffer[], currency: string): Promise<Approval | void> {
  const count = offers.length;
  const message = t('addAllMessage', {
    amount: format.money(sum(offers.map((offer) => offer.amount)), currency),
    from: format.day(offers.at(-1)!.date),
    to: format.day(offers[0]!.date),
  });
  if (await confirm({ title: t('addAllTitle', { count }), message, yes: t('addThem') }))
    return adding(offers);
}

interface Props {
  /** Latest first. */
  offers: readonly DividendOffer[];
  currency: string;
}

export function DividendOffers({ offers, currency }: Props): ReactElement {
  const [shown, setShown] = useState(OFFERS_AT_FIRST);
  const [chosen, setChosen] = useState<DividendOffer>();
  const { save } = useSaveChange();
  const showMore = { label: t('showEarlier'), onPress: () => setShown(shown + OFFERS_PER_PAGE) };
  return (
    <Section title={t('offers')} action={offers.length > shown ? showMore : undefined}>
      <Text variant="small" tone="quiet">
        {t('offersNote')}
      </Text>
      {offers.slice(0, shown).map((offer) => (
        <ListRow
          key={offer.id}
          symbol
          icon="gift"
          title={offer.symbol}
          detail={t('offerDetail', {
            date: format.day(offer.date),
            qty: format.quantity(offer.qty),
            perShare: format.price(offer.perShare, currency),
          })}
          value={format.money(offer.amount, currency)}
          detailLines={4}
          subvalue={t('notAdded')}
          onPress={() => setChosen(offer)}
        />
      ))}
      {offers.length > 1 && (
        <Inline>
          <Button grow variant="outline" label={t('declineAll')} onPress={() => decline(offers)} />
          <Button
            grow
            label={t('addAll', { count: offers.length })}
            onPress={() => save(() => addingAll(offers, currency))}
          />
        </Inline>
      )}
      {chosen && (
        <OfferMenu
          offer={chosen}
          onAdd={() => save(() => adding([chosen]))}
          currency={currency}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Section>
  );
}

function OfferMenu(props: {
  offer: DividendOffer;
  currency: string;
  onAdd: () => void;
  onClose: () => void;
}): ReactElement {
  const { offer, currency, onAdd, onClose } = props;
  const { symbol, date, amount } = offer;
  const go = useGo();
  const edit = (): void =>
    go.navigate('LedgerEntry', { type: 'dividend', symbol, date, amount: amount.toString() });
  return (
    <Menu
      title={t('offerTitle', { symbol, date: format.day(date) })}
      onClose={onClose}
      items={[
        {
          label: t('addOffer', { amount: format.money(amount, currency) }),
          icon: 'check',
          onPress: onAdd,
        },
        { label: t('editOffer'), icon: 'pencil', onPress: edit },
        { label: t('declineOffer'), icon: 'close', onPress: () => decline([offer]) },
      ]}
    />
  );
}
