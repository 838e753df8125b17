import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { dayRule, noteRule, numberRule } from '@/components/form/rules';
import type { RouteParams } from '@/constants/routes';
import { minorUnits } from '@/lib/money';
import type { OrderTerms } from '@/lib/order/plan';
import { decimalSchema } from '@/lib/records/fields';
import type { Trade } from '@/lib/records/transaction';
import { today } from '@/services/clock';
import { format } from '@/services/locale';
import { definePreference } from '@/store/preferences';
import { symbolRule } from '@/kits/symbols/SymbolField';

export const lastFee = definePreference('lastFee', decimalSchema, '0');
export const fractionalShares = definePreference('fractionalShares', z.boolean(), false);

/** The fields as typed. `amount` only fills the quantity. */
export type OrderFields = OrderTerms & { amount: string };
export type OrderForm = UseFormReturn<OrderFields, unknown, OrderFields>;
export type OrderRules = z.ZodObject<{
  [Name in keyof OrderFields]: z.ZodType<OrderFields[Name], OrderFields[Name]>;
}>;

export function orderRules(currency: string, editing: Trade | undefined): OrderRules {
  return z.object({
    type: z.enum(['buy', 'sell']),
    symbol: symbolRule,
    date: dayRule(editing?.date),
    qty: numberRule({ positive: true }),
    amount: numberRule({ positive: true, decimals: minorUnits(currency), ifEmpty: '' }),
    price: numberRule({ positive: true }),
    fee: numberRule({ decimals: minorUnits(currency), ifEmpty: '0' }),
    note: noteRule,
  });
}

/** Each field that can be read so far. */
export function readSoFar(rules: OrderRules, fields: OrderFields): Partial<OrderFields> {
  const names = Object.keys(rules.shape) as (keyof OrderFields)[];
  return Object.fromEntries(names.map((name) => [name, rules.shape[name].safeParse(fields[name]).data]));
}

export function firstFields(params: RouteParams['Order'], editing: Trade | undefined): OrderFields {
  if (editing) {
    const { type, symbol, date, qty, price, fee, note = '' } = editing;
    return {
      type,
      symbol,
      date,
      qty: format.editable(qty),
      amount: '',
      price: format.editable(price),
      fee: format.editable(fee),
      note,
    };
  }
  return {
    type: params?.side === 'sell' ? 'sell' : 'buy',
    symbol: params?.symbol ?? '',
    date: today(),
    qty: '',
    amount: '',
    price: '',
    fee: Number(lastFee.get()) > 0 ? format.editable(lastFee.get()) : '',
    note: '',
  };
}

/** Puts plain decimal text into a number field, or empties it. */
export function setNumber(form: OrderForm, name: 'qty' | 'amount' | 'price', plain: string): void {
  form.setValue(name, format.editable(plain), { shouldDirty: true });
  form.clearErrors(name);
}
