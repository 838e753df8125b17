import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { addDays } from '@stock-research/market/day';
import { isWithinTradingDays } from '../mobile/src/lib/tradingDays';

test('New York’s calendar is open on exactly the days on which SPY has a close', () => {
  const file = readFileSync(path.join(process.env.REFERENCE_DIR!, 'market', 'SPY.csv'), 'utf8');
  const closes = file.match(/^\d{4}-\d\d-\d\d/gm)!;
  const traded = new Set(closes);
  const wrong: string[] = [];
  for (let day = closes[0]; day <= closes.at(-1)!; day = addDays(day, 1)) {
    const isOpen = !isWithinTradingDays(addDays(day, -1), day, 0, 'USD');
    if (isOpen !== traded.has(day)) wrong.push(day);
  }
  assert.ok(closes.length > 7000);
  assert.deepEqual(wrong, []);
});
