import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { summarize } from '@/lib/statement/testing/summarize';

interface Case {
  name: string;
  file: string;
  /** The portfolio's. */
  currency: string;
  expected: Record<string, unknown>;
}

const folder = process.env.REFERENCE_DIR ?? '';
const { cases } = JSON.parse(readFileSync(join(folder, 'statements.json'), 'utf8')) as { cases: Case[] };
const today = new Date().toISOString().slice(0, 10);

for (const { name, file, currency, expected } of cases) {
  test(name, () => {
    const text = readFileSync(join(folder, 'statements', file), 'utf8');
    const found: Record<string, unknown> = summarize(text, { currency, isCurrencyFixed: true, today });
    for (const [field, wanted] of Object.entries(expected)) assert.deepEqual(found[field], wanted, field);
  });
}
