import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;

export const idSchema = z.string().min(1).max(64);
export const instantSchema = z.iso.datetime();
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

/** Entry order. It breaks ties within a date, and an edit or an undone delete keeps it. */
export const seqSchema = z.int().nonnegative();

export function nextSeq(entered: readonly { seq: number }[]): number {
  return entered.reduce((next, { seq }) => (seq < next ? next : seq + 1), 0);
}

/** Zero or more, as plain decimal text: up to 12 whole digits and 8 decimals. */
export const decimalSchema = z.string().regex(/^\d{1,12}(\.\d{1,8})?$/);
export const positiveDecimalSchema = decimalSchema.regex(/[1-9]/);

/** Not zero. Below it, a refund. */
export const signedDecimalSchema = z
  .string()
  .regex(/^-?\d{1,12}(\.\d{1,8})?$/)
  .regex(/[1-9]/);

/** As much of a name as leaves room for `ending`, never cut inside an emoji, and then that. */
export function nameEndingIn(name: string, ending: string): string {
  return name.slice(0, MAX_NAME_LENGTH - ending.length).replace(/[\s\uD800-\uDBFF]+$/, '') + ending;
}

/** A spread that adds a field gives each row a shape of its own in V8, which slows every later pass over them. */
export function withSeq<Row extends object>(row: Row, seq: number): Row & { seq: number } {
  return Object.assign({}, row, { seq });
}
