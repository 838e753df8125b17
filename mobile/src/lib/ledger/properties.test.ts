import { addDays } from '@stock-research/market/day';
import fc from 'fast-check';
import { Decimal, sum } from '../money';
import type { Transaction } from '../records/transaction';
import { TYPE_NAMES } from '../records/transactionTypes';
import {
  applyChange,
  emptyLedger,
  type Ledger,
  type Pricing,
  replay,
  sellableQty,
  spendableCash,
  valueLedger,
} from '.';
import { valueLots } from './results';
import {
  accepted,
  buy,
  cost,
  deposit,
  dividend,
  interest,
  plain,
  rename,
  reset,
  sell,
  split,
  withdraw,
  writeOff,
} from './testing/build';
import { decimalReplay } from './testing/decimalReplay';

const SYMBOLS = ['AAA', 'BBB'];
const SETTINGS = { seed: 20_250_102, numRuns: 80 };

const scaled = (max: number, decimals: number) =>
  fc
    .integer({ min: 1, max: max * 10 ** decimals })
    .map((units) => new Decimal(units).div(10 ** decimals).toString());
const day = fc.nat(30).map((offset) => addDays('2025-01-01', offset));
const symbol = fc.constantFrom(...SYMBOLS);
const quantity = (max: number) => fc.oneof(scaled(max, 0), scaled(max, 8));
const fee = fc.oneof(fc.constant('0'), scaled(9, 2));
const signed = fc.tuple(fc.constantFrom('', '', '-'), scaled(30, 2)).map((parts) => parts.join(''));
const ratio = fc.constantFrom('2:1', '3:2', '1:3', '1:7');

const transaction: fc.Arbitrary<Transaction> = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(day, scaled(9000, 2)).map((args) => deposit(...args)) },
  {
    weight: 12,
    arbitrary: fc.tuple(day, symbol, quantity(20), scaled(90, 4), fee).map((args) => buy(...args)),
  },
  {
    weight: 12,
    arbitrary: fc.tuple(day, symbol, quantity(9), scaled(90, 4), fee).map((args) => sell(...args)),
  },
  { weight: 2, arbitrary: fc.tuple(day, scaled(900, 2)).map((args) => withdraw(...args)) },
  { weight: 2, arbitrary: fc.tuple(day, symbol, scaled(50, 2)).map((args) => dividend(...args)) },
  { weight: 3, arbitrary: fc.tuple(day, symbol, ratio).map((args) => split(...args)) },
  { weight: 1, arbitrary: fc.tuple(day, scaled(9, 2)).map((args) => interest(...args)) },
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.constantFrom('fee', 'tax'), day, signed, fc.option(symbol, { nil: undefined }))
      .map((args) => cost(...args)),
  },
  { weight: 1, arbitrary: fc.tuple(day, symbol).map((args) => writeOff(...args)) },
  {
    weight: 2,
    arbitrary: fc.tuple(day, symbol).map(([date, old]) => rename(date, old, old === 'AAA' ? 'BBB' : 'AAA')),
  },
  { weight: 1, arbitrary: day.map(reset) },
);

/** Entered one at a time, in any order of dates, keeping those that are accepted. */
const anyLedger = fc.array(transaction, { minLength: 10, maxLength: 80, size: 'max' }).map((attempts) =>
  attempts.reduce((ledger, tx) => {
    const result = applyChange(ledger, { put: [tx] });
    return result.ok ? result.ledger : ledger;
  }, emptyLedger('USD')),
);

const transactionsOf = (ledger: Ledger) => ledger.rows.map((row) => row.tx);

it('value = paid in + realized + unrealized + dividends + interest − fee and tax rows, and lots add up to their holding', () => {
  const property = fc.property(anyLedger, scaled(200, 4), (ledger, text) => {
    const price = new Decimal(text);
    const pricing: Pricing = { status: 'priced', price, previousClose: price, day: '', asOf: '' };
    const { value, paidIn, unrealizedPnL, holdings } = valueLedger(ledger, new Map([['AAA', pricing]]));
    const { realizedPnL, dividends, interest, charges, taxes } = ledger.current;
    expect(
      `${sum([paidIn, realizedPnL, unrealizedPnL, dividends, interest]).minus(charges).minus(taxes)}`,
    ).toBe(`${value}`);
    for (const holding of holdings) {
      const lots = valueLots(holding, 'USD');
      expect(`${sum(lots.map((lot) => lot.unrealizedPnL))}`).toBe(`${holding.unrealizedPnL}`);
      expect(`${sum(holding.lots.map((lot) => lot.qty))}`).toBe(`${holding.qty}`);
    }
  });
  fc.assert(property, SETTINGS);
});

it('draws on every type of transaction', () => {
  const types = fc
    .sample(anyLedger, { ...SETTINGS, numRuns: 10 })
    .flatMap(transactionsOf)
    .map((tx) => tx.type);
  expect(new Set(types)).toEqual(new Set(TYPE_NAMES));
});

it('never has negative cash, shares or cost', () => {
  const property = fc.property(anyLedger, ({ rows }) => {
    const amounts = rows.flatMap(({ cash, position }) =>
      position ? [cash, position.qty, position.cost] : [cash],
    );
    expect(amounts.filter((amount) => amount.isNegative())).toEqual([]);
  });
  fc.assert(property, SETTINGS);
});

it('gives the same after appending as after a full replay, and leaves the earlier ledger alone', () => {
  const property = fc.property(anyLedger, fc.nat(), (ledger, cut) => {
    const all = transactionsOf(ledger);
    const at = cut % (all.length + 1);
    const start = accepted(replay(all.slice(0, at), 'USD'));
    const before = plain(start);
    const full = plain(accepted(replay(all.slice().reverse(), 'USD')));
    expect(plain(accepted(applyChange(start, { put: all.slice(at) })))).toEqual(full);
    expect(plain(ledger)).toEqual(full);
    expect(plain(start)).toEqual(before);
  });
  fc.assert(property, SETTINGS);
});

it('gives the same after any backdated adds, edits and deletes as after a full replay', () => {
  const edit = fc.tuple(fc.nat(), fc.option(transaction));
  const changes = [fc.array(transaction, { maxLength: 2 }), fc.array(edit, { maxLength: 2 })] as const;
  const property = fc.property(anyLedger, ...changes, (ledger, added, edits) => {
    const all = transactionsOf(ledger);
    fc.pre(all.length > 0);
    const edited = new Map(edits.map(([index, other]) => [all[index % all.length]!, other]));
    const put = [
      ...added,
      ...[...edited].flatMap(([{ id, seq }, other]) => (other ? { ...other, id, seq } : [])),
    ];
    const remove = [...edited].flatMap(([{ id }, other]) => (other ? [] : id));
    const full = replay([...all.filter((tx) => !edited.has(tx)), ...put], 'USD');
    expect(plain(applyChange(ledger, { put, remove }))).toEqual(plain(full));
  });
  fc.assert(property, { ...SETTINGS, numRuns: 300 });
});

it('is restored by undoing any edit or delete', () => {
  const property = fc.property(
    anyLedger,
    fc.nat(),
    fc.option(transaction, { freq: 2 }),
    (ledger, index, other) => {
      fc.pre(ledger.rows.length > 0);
      const { tx } = ledger.rows[index % ledger.rows.length]!;
      const changed = applyChange(
        ledger,
        other ? { put: [{ ...other, id: tx.id, seq: tx.seq }] } : { remove: [tx.id] },
      );
      fc.pre(changed.ok);
      expect(plain(accepted(applyChange(accepted(changed), { put: [tx] })))).toEqual(plain(ledger));
    },
  );
  fc.assert(property, SETTINGS);
});

it('books and refuses exactly as an independent replay in decimal.js does', () => {
  const property = fc.property(anyLedger, fc.array(transaction, { maxLength: 2 }), (ledger, untried) => {
    const transactions = [...transactionsOf(ledger), ...untried];
    const result = replay(transactions, 'USD');
    const expected = decimalReplay(transactions);
    if (!result.ok)
      return expect({ refusedAt: 'tx' in result.refusal && result.refusal.tx.id }).toEqual(expected);
    const { cash, realizedPnL, positions } = result.ledger.current;
    const lots = [...positions.keys()]
      .sort()
      .flatMap((held) =>
        positions.get(held)!.lots.map((lot) => `${lot.openTxId}: ${lot.qty} ${held} for ${lot.cost}`),
      );
    expect(plain({ cash, realizedPnL, lots })).toEqual(expected);
  });
  fc.assert(property, { ...SETTINGS, numRuns: 200 });
});

it('accepts the spendable cash and the sellable quantity of a date, and no more', () => {
  const property = fc.property(anyLedger, day, symbol, (ledger, date, held) => {
    const accepts = (tx: Transaction) => applyChange(ledger, { put: [tx] }).ok;
    const cash = spendableCash(ledger, date);
    expect(cash.isZero() || accepts(withdraw(date, `${cash}`))).toBe(true);
    expect(accepts(withdraw(date, `${cash.plus('0.01')}`))).toBe(false);
    const qty = sellableQty(ledger, held, date);
    expect(qty.isZero() || accepts(sell(date, held, `${qty}`, 1_000_000))).toBe(true);
    expect(accepts(sell(date, held, `${qty.plus('0.00000001')}`, 1_000_000))).toBe(false);
  });
  fc.assert(property, SETTINGS);
});
