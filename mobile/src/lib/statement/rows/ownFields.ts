import { unitsText } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';
import { type Dividend, ORIGIN_KINDS, type PriceOrigin, type Trade } from '../../records/transaction';
import type { Role } from '../vocabulary/columns';
import type { RowCells } from './rowCells';

const MAX_ORIGIN_TIME_LENGTH = 40;

function readOrigin(cells: RowCells): PriceOrigin | undefined {
  const [word = '', asOf] = cells.text('priceOrigin').split(/\s+/);
  const kind = ORIGIN_KINDS.find((name) => name.toLowerCase() === word.toLowerCase());
  if (kind && !asOf) return { kind };
  const isTime = asOf && asOf.length <= MAX_ORIGIN_TIME_LENGTH && !Number.isNaN(Date.parse(asOf));
  return kind && isTime ? { kind, asOf } : cells.refuse('priceOrigin', 'unknownOrigin');
}

function positive(cells: RowCells, role: Role): string | undefined {
  const figure = cells.figure(role);
  return figure && figure > 0n ? unitsText(figure) : cells.refuse(role, 'notPositive');
}

/** What the app's own export adds to a trade. */
export function addTradeDetails(trade: RowDraft<Trade>, cells: RowCells): void {
  if (cells.text('priceOrigin')) trade.origin = readOrigin(cells);
  if (cells.text('marketPrice')) trade.marketPrice = positive(cells, 'marketPrice');
  if (cells.text('marketDate')) trade.marketDay = cells.day('marketDate');
  if (cells.text('reinvests')) trade.reinvests = cells.day('reinvests');
}

/** What it adds to a dividend that answers a reported one. */
export function addDividendDetails(dividend: RowDraft<Dividend>, cells: RowCells): void {
  if (cells.text('exDate')) dividend.exDate = cells.day('exDate');
  if (!cells.text('dividendShares')) return;
  dividend.shares = positive(cells, 'dividendShares');
  dividend.perShare = positive(cells, 'perShare');
}
