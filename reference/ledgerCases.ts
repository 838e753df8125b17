import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { type Ledger, replay, rowsOf } from '@/lib/ledger';
import { transactionSchema } from '@/lib/records/transaction';
import { taxRowsOf } from '@/lib/tax/rows';

const CURRENCY = 'USD';
const LONG_TERM_DAYS = 365;

interface Case {
  name: string;
  /** In entry order. */
  transactions: object[];
  expected: Record<string, unknown>;
}

function resultsOf(ledger: Ledger): Record<string, unknown> {
  const { cash, realizedPnL, fees, dividends, positions } = ledger.current;
  const rows = rowsOf(ledger);
  const sells = rows.flatMap(({ tx, sale }) => {
    if (!sale) return [];
    const matches = sale.matches.map(({ lot, qty, cost }) => ({ openTxId: lot.openTxId, qty, cost }));
    return { id: tx.id, realizedPnL: sale.realizedPnL, matches };
  });
  const rowIndex = new Map(rows.map((row, index) => [row.tx.id, index]));
  const lots = [...positions.values()]
    .flatMap(({ symbol, lots }) =>
      lots.map(({ openTxId, openDate, qty, cost }) => ({
        symbol,
        openTxId,
        openDate,
        qtyRemaining: qty,
        costRemaining: cost,
      })),
    )
    .sort((a, b) => rowIndex.get(a.openTxId)! - rowIndex.get(b.openTxId)!);
  const taxRows = taxRowsOf(rows, CURRENCY, LONG_TERM_DAYS).map(({ txId, ...columns }) => columns);
  return { cash, realizedPnL, fees, dividends, sells, taxRows, lots };
}

export function testLedgerCases(fileName: string): void {
  const file = join(process.env.REFERENCE_DIR ?? '', fileName);
  const { cases } = JSON.parse(readFileSync(file, 'utf8')) as { cases: Case[] };

  for (const { name, transactions, expected } of cases) {
    test(name, () => {
      const result = replay(
        transactions.map((tx, seq) => transactionSchema.parse({ ...tx, seq })),
        CURRENCY,
      );
      const found = result.ok
        ? resultsOf(result.ledger)
        : { refusedAt: 'tx' in result.refusal && result.refusal.tx.id };
      const asText = JSON.parse(JSON.stringify(found)) as Record<string, unknown>;
      for (const [field, wanted] of Object.entries(expected)) assert.deepEqual(asText[field], wanted, field);
    });
  }
}
