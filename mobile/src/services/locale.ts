import type { DecimalMark } from '@stock-research/market/numberText';
import { getLocales } from 'expo-localization';
import { createFormatter } from '@/lib/format';

// Latin digits, because that is what the number fields read.
export const format = createFormatter(`${getLocales()[0].languageTag.split('-u-')[0]}-u-nu-latn`);

export const decimalMark: DecimalMark = format.editable('0.5') === '0,5' ? ',' : '.';
