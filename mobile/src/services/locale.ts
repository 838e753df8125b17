import type { DecimalMark } from '@stock-research/market/numberText';
import { getLocales } from 'expo-localization';
import { createFormatter, numberLocale } from '@/lib/format';

const [device] = getLocales();

/** The one on the keypad. On iOS it follows the region, which can differ from the language's. */
export const decimalMark: DecimalMark = device.decimalSeparator === ',' ? ',' : '.';

export const format = createFormatter(numberLocale(device.languageTag, decimalMark));
