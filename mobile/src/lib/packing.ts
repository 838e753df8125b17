import { deflateSync, inflateSync } from 'fflate';

// A browser counts storage in characters, not bytes. These are 2^14 consecutive ideographs: each holds
// 14 bits where base64 holds 6, needs no escape in JSON, and is unchanged by Unicode normalisation.
const FIRST_CHARACTER = 0x4e00;
const BITS_PER_CHARACTER = 14;

/** Deflate marks its own end, so the bits that pad the last character do no harm. */
function packBytes(bytes: Uint8Array): string {
  const characters: string[] = [];
  let buffer = 0;
  let bits = 0;
  const take = (): void => {
    characters.push(String.fromCharCode(FIRST_CHARACTER + (buffer & ((1 << BITS_PER_CHARACTER) - 1))));
    buffer >>>= BITS_PER_CHARACTER;
    bits -= BITS_PER_CHARACTER;
  };
  for (const byte of deflateSync(bytes, { level: 1 })) {
    buffer |= byte << bits;
    bits += 8;
    if (bits >= BITS_PER_CHARACTER) take();
  }
  if (bits > 0) take();
  return characters.join('');
}

/** Returns at most `maxBytes`, and throws on text that `packBytes` did not write. */
export function unpackBytes(text: string, maxBytes: number): Uint8Array {
  const deflated = new Uint8Array(Math.floor((text.length * BITS_PER_CHARACTER) / 8));
  let buffer = 0;
  let bits = 0;
  let filled = 0;
  for (let index = 0; index < text.length; index++) {
    const value = text.charCodeAt(index) - FIRST_CHARACTER;
    if (value >>> BITS_PER_CHARACTER !== 0) throw new RangeError('Not packed text');
    buffer |= value << bits;
    for (bits += BITS_PER_CHARACTER; bits >= 8; bits -= 8) {
      deflated[filled++] = buffer & 0xff;
      buffer >>>= 8;
    }
  }
  return inflateSync(deflated, { out: new Uint8Array(maxBytes) });
}

const MAX_BYTES_PER_NUMBER = 12;

/**
 * Whole numbers as bytes that deflate well: signs folded into the lowest bit, then all the lowest bytes,
 * all the second bytes, and so on, as far as the largest number needs. The first byte says how far that is.
 */
function integersToBytes(integers: Float64Array): Uint8Array {
  const rest = integers.map((value) => (value < 0 ? -2 * value - 1 : 2 * value));
  const largest = rest.reduce((most, value) => Math.max(most, value), 0);
  let width = 0;
  while (256 ** width <= largest) width++;
  const bytes = new Uint8Array(1 + width * rest.length);
  bytes[0] = width;
  for (let at = 1; at < bytes.length; at++) {
    const index = (at - 1) % rest.length;
    bytes[at] = rest[index]! % 256;
    rest[index] = Math.floor(rest[index]! / 256);
  }
  return bytes;
}

function bytesToIntegers(bytes: Uint8Array, count: number): Float64Array {
  const width = bytes[0]!;
  if (bytes.length !== 1 + width * count) throw new RangeError('Wrong length');
  const folded = new Float64Array(count);
  for (let plane = width - 1; plane >= 0; plane--) {
    for (let index = 0; index < count; index++)
      folded[index] = folded[index]! * 256 + bytes[1 + plane * count + index]!;
  }
  return folded.map((value) => (value % 2 === 1 ? -(value + 1) / 2 : value / 2));
}

export interface ColumnFormat {
  decimals: number;
  /** A level moves little from one entry to the next, so its changes are stored. */
  level: boolean;
}

export function packColumn(values: ArrayLike<number>, { decimals, level }: ColumnFormat): string {
  const scale = 10 ** decimals;
  const units = Float64Array.from(values, (value) => Math.round(value * scale));
  const stored = level ? units.map((unit, index) => unit - (units[index - 1] ?? 0)) : units;
  return packBytes(integersToBytes(stored));
}

export function unpackColumn(text: string, count: number, { decimals, level }: ColumnFormat): Float64Array {
  const scale = 10 ** decimals;
  const units = bytesToIntegers(unpackBytes(text, 1 + MAX_BYTES_PER_NUMBER * count), count);
  if (level) for (let index = 1; index < count; index++) units[index]! += units[index - 1]!;
  return units.map((unit) => unit / scale);
}
