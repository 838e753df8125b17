import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import { dayRule, numberRule, typedDecimal } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toDecimal } from '@/lib/ledger/units';
import { Decimal, minorUnits } from '@/lib/money';
import { arrivalOf, type ShareGap } from '@/lib/statement/plan/gaps';
import { format } from '@/services/locale';
import { t } from './strings';
import type { Import } from './useImport';

const SMALLEST_PRICE = '0.00000001';

interface Props {
  gap: ShareGap;
  state: Import;
  currency: string;
  onClose: () => void;
}

/** Asks when shares that the statement never bought were bought, and for how much. */
export function OpeningSheet({ gap, state, currency, onClose }: Props): ReactElement {
  const { symbol, asOf } = gap;
  const { answers, answer, plan, shareGaps } = state;
  const given = answers.openings.find((opening) => opening.symbol === symbol && opening.rowId === gap.rowId);
  const isSold = shareGaps.some((other) => other.symbol === symbol);
  const arrival = given ? undefined : arrivalOf(gap, plan?.rows ?? []);
  const rowId = gap.rowId ?? arrival?.id;
  const arrived = arrival && toDecimal(arrival.shares!);
  const schema = z
    .object({
      qty: numberRule({ positive: true }),
      date: dayRule().refine((day) => day <= asOf, t('boughtTooLate', { date: format.day(asOf) })),
      cost: numberRule({ positive: true, decimals: minorUnits(currency) }),
    })
    .refine(({ qty, cost }) => !qty || !cost || Decimal.mul(qty, SMALLEST_PRICE).lte(cost), {
      path: ['cost'],
      error: t('costTooSmall'),
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      qty: format.editable(given?.qty ?? (arrived?.gte(gap.qty) ? arrived : gap.qty)),
      date: given?.date ?? (arrival?.reason === 'sharesMoved' ? arrival.date : ''),
      cost: given ? format.editable(given.cost) : '',
    },
  });
  const [qty, cost] = useWatch({ control, name: ['qty', 'cost'] }).map(typedDecimal);
  const each = qty?.gt(0) && cost ? format.price(cost.div(qty).toSignificantDigits(6), currency) : undefined;

  const others = answers.openings.filter((opening) => opening !== given);
  const save = handleSubmit((values) => {
    answer({ openings: [...others, { symbol, asOf, rowId, ...values }] });
    onClose();
  });
  function leaveOut(): void {
    answer({ openings: others, unknownCosts: [...answers.unknownCosts, symbol] });
    onClose();
  }

  return (
    <Sheet
      title={t('openingTitle', { symbol })}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label={t('addOpening')} onPress={save} />}
    >
      <Text variant="small" tone="quiet">
        {t('openingIntro')}
      </Text>
      <TextField
        control={control}
        name="qty"
        label={t('openingShares')}
        hint={t('sharesAsOf', { date: format.day(asOf) })}
        numeric
      />
      <DateField control={control} name="date" label={t('boughtOn')} latest={asOf} />
      <TextField
        control={control}
        name="cost"
        label={t('totalCost')}
        unit={currency}
        hint={each ? t('costEach', { each }) : t('costHint')}
        numeric
        onSubmitEditing={() => save()}
      />
      {isSold && <Button variant="plain" label={t('leaveSalesOut')} onPress={leaveOut} />}
    </Sheet>
  );
}
