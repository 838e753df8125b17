import { isDay } from '@stock-research/market/day';
import { readTypedNumber } from '@stock-research/market/numberText';
import { MAX_RATIO_SIDE } from '@stock-research/market/splitRatio';
import { z } from 'zod';
import { Decimal, MAX_WHOLE_DIGITS, QUANTITY_DECIMALS } from '@/lib/money';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/lib/records/fields';
import { today } from '@/services/clock';
import { decimalMark, format } from '@/services/locale';
import { t } from '../strings';

const EARLIEST_YEAR = '1900';

/** What a number field holds at this moment, or null while it is not a number. */
export function typedDecimal(text: string): Decimal | null {
  const plain = readTypedNumber(text, decimalMark);
  return plain === null ? null : new Decimal(plain);
}

interface NumberRule {
  /** More than zero. Otherwise the least is `min`, which is 0 unless given. */
  positive?: boolean;
  min?: number;
  max?: number;
  decimals?: number;
  /** What an empty field stands for. Without it, a number is required. */
  ifEmpty?: string;
}

function numberFault(value: Decimal, rule: NumberRule): string | null {
  const { positive, min = 0, max, decimals = QUANTITY_DECIMALS } = rule;
  if (positive && value.lte(0)) return t('notPositive');
  if (value.lt(min)) return t('belowMin', { min: format.quantity(min) });
  if (max !== undefined && value.gt(max)) return t('aboveMax', { max: format.quantity(max) });
  if (value.abs().gte(10 ** MAX_WHOLE_DIGITS)) return t('tooLarge', { digits: MAX_WHOLE_DIGITS });
  if (value.decimalPlaces() > decimals) return decimals === 0 ? t('wholeOnly') : t('tooFine', { decimals });
  return null;
}

/** Typed text in, plain decimal text out. */
export function numberRule(rule: NumberRule = {}): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const empty = text.trim() === '';
    if (empty && rule.ifEmpty !== undefined) return rule.ifEmpty;
    const value = typedDecimal(text);
    const unreadable = empty ? t('required') : t('notANumber', { example: format.number(1234.5, 2) });
    const fault = value ? numberFault(value, rule) : unreadable;
    if (fault) context.addIssue(fault);
    return value?.toString() ?? z.NEVER;
  });
}

/** A day up to today. `kept` is the date that an edited record already has, which stays allowed. */
export function dayRule(kept?: string): z.ZodType<string, string> {
  return z
    .string()
    .refine((text) => isDay(text) && text >= EARLIEST_YEAR, {
      error: t('notADay', { year: EARLIEST_YEAR }),
      abort: true,
    })
    .refine((day) => day <= today() || day === kept, t('futureDay'));
}

export const nameRule = z
  .string()
  .trim()
  .min(1, t('nameRequired'))
  .max(MAX_NAME_LENGTH, t('tooLong', { max: MAX_NAME_LENGTH }));

export const noteRule = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, t('tooLong', { max: MAX_NOTE_LENGTH }));

/** The new or the old shares of a split. */
export const ratioSideRule = numberRule({ positive: true, decimals: 0, max: MAX_RATIO_SIDE });
