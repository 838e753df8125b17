const encoder = new TextEncoder();

/** Fletcher's two running sums, over four bytes at a time: megabytes take milliseconds even without a JIT. */
export function checksum(text: string): string {
  const bytes = encoder.encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let sum = bytes.length;
  let sumOfSums = 0;
  for (let index = 0, count = words.length; index < count; index++) {
    sum = (sum + words[index]!) | 0;
    sumOfSums = (sumOfSums + sum) | 0;
  }
  return `${(sum >>> 0).toString(36)}-${(sumOfSums >>> 0).toString(36)}`;
}

/** JSON behind its checksum. Every release must keep this frame, or it could not recognise newer data. */
export function seal(value: unknown): string {
  const json = JSON.stringify(value);
  return `${checksum(json)} ${json}`;
}

export function isSealed(text: string): boolean {
  const space = text.indexOf(' ');
  return text.slice(0, space) === checksum(text.slice(space + 1));
}

/** Undefined when the text is missing or is not what was sealed. */
export function unseal<Value>(text: string | undefined): Value | undefined {
  return text !== undefined && isSealed(text) ? JSON.parse(text.slice(text.indexOf(' ') + 1)) : undefined;
}
