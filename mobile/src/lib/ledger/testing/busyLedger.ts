import { addDays } from '@stock-research/market/day';
import type { Transaction } from '../../records/transaction';

const FIRST_DAY = '2005-01-03';
const SPAN_DAYS = 7300;
const FEES = ['0', '1', '4.95', '9.99'];
const DEFAULT_SYMBOLS = Array.from({ length: 40 }, (_, index) => `S${index}`);

/** Trades are within 5% of it, so that flat closes at this price raise no doubt about a split. */
export const BUSY_PRICE = 160;

function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Twenty years of valid trading, the same on every run: nine rows in ten are trades, a fifth of them fractional. */
export function busyLedger(count: number, symbols: readonly string[] = DEFAULT_SYMBOLS): Transaction[] {
  const random = seededRandom(7);
  const pick = <Item>(items: readonly Item[]): Item => items[Math.floor(random() * items.length)]!;
  const held = new Map<string, number>();

  return Array.from({ length: count }, (_, seq): Transaction => {
    const entry = { id: `busy-${seq}`, seq, date: addDays(FIRST_DAY, Math.floor((seq / count) * SPAN_DAYS)) };
    if (seq === 0) return { ...entry, type: 'deposit', amount: String(count * 2000 + 100_000) };
    const symbol = pick(symbols);
    const kind = random();
    if (kind < 0.05) return { ...entry, type: 'deposit', amount: (100 + random() * 900).toFixed(2) };
    if (kind < 0.1) return { ...entry, type: 'dividend', symbol, amount: (1 + random() * 90).toFixed(2) };
    const qty = random() < 0.2 ? (1 + random() * 40).toFixed(4) : String(1 + Math.floor(random() * 40));
    const shares = held.get(symbol) ?? 0;
    const type = kind > 0.58 && shares > Number(qty) + 1 ? 'sell' : 'buy';
    held.set(symbol, shares + (type === 'buy' ? 1 : -1) * Number(qty));
    return {
      ...entry,
      type,
      symbol,
      qty,
      price: (BUSY_PRICE * (0.95 + random() / 10)).toFixed(2),
      fee: pick(FEES),
    };
  });
}
