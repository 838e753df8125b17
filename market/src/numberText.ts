export type DecimalMark = '.' | ',';

const CURRENCY_AND_SPACE_AT_ENDS = /^[\s$€£¥₹₩]+|[\s$€£¥₹₩]+$/g;
const LEADING_SIGN = /^[-−+]/;
const COULD_BE_ONE_THOUSANDS_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

const SHAPES: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{2,3})*[,\s'’]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{2,3})*[.\s'’]\d{3})(?:,(\d*))?$/,
};

function unsigned(text: string): { digits: string; negative: boolean } {
  const signed = text.replace(CURRENCY_AND_SPACE_AT_ENDS, '');
  const digits = signed.replace(LEADING_SIGN, '').replace(CURRENCY_AND_SPACE_AT_ENDS, '');
  return { digits, negative: signed[0] === '-' || signed[0] === '−' };
}

/** The decimal mark that this text alone proves, or null where either would do (`12`, `1,234`). */
export function provenDecimalMark(text: string): DecimalMark | null {
  const { digits } = unsigned(text);
  if (COULD_BE_ONE_THOUSANDS_GROUP.test(digits)) return null;
  const fitsPoint = SHAPES['.'].test(digits);
  if (fitsPoint === SHAPES[','].test(digits)) return null;
  return fitsPoint ? '.' : ',';
}

/** A number as people write it, as plain decimal text (`-1234.5`), or null if it is not one. */
export function readNumberText(text: string, mark: DecimalMark): string | null {
  const { digits, negative } = unsigned(text);
  const parts = SHAPES[mark].exec(digits);
  if (!parts || !(parts[1] || parts[2])) return null;
  const whole = parts[1]!.replace(/\D/g, '') || '0';
  return `${negative ? '-' : ''}${whole}${parts[2] ? `.${parts[2]}` : ''}`;
}

/** The zeros of the other digits that phones' keypads type: Arabic, Persian, Devanagari, Bengali, Burmese, full-width. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];
const ARABIC_DECIMAL_MARK = '\u066b';
const ARABIC_MARKS: Record<string, string> = { [ARABIC_DECIMAL_MARK]: '.', '\u066c': ' ' };

function inLatin(character: string): string {
  const digits = ZEROS.map((zero) => character.charCodeAt(0) - zero);
  return String(digits.find((digit) => digit >= 0 && digit <= 9) ?? ARABIC_MARKS[character] ?? character);
}

/** One typed field: the text decides its decimal mark where it can, else the device's locale does. */
export function readTypedNumber(typed: string, localeMark: DecimalMark): string | null {
  const text = typed.replace(/[^ -~]/g, inLatin);
  const mark = typed.includes(ARABIC_DECIMAL_MARK) ? '.' : provenDecimalMark(text);
  return readNumberText(text, mark ?? localeMark);
}
