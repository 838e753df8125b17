import { Decimal, grossOf, minorUnits, sum, ZERO } from '../money';

/** A trade in one symbol. Amount, quantity and gross are negative for a sell. */
export interface Move {
  symbol: string;
  price: Decimal;
  amount: Decimal;
  qty: Decimal;
  gross: Decimal;
}

export interface Funds {
  cash: Decimal;
  /** Per trade. */
  fee: Decimal;
  currency: string;
}

type Priced = Pick<Move, 'symbol' | 'price'>;

export const isBuy = (move: Move): boolean => move.qty.gt(0);
export const isSell = (move: Move): boolean => move.qty.lt(0);

/** The ledger refuses a trade worth nothing, so such a move trades no shares. */
export function moveOfQty({ symbol, price }: Priced, qty: Decimal, currency: string): Move {
  const gross = grossOf(qty, price, currency);
  return { symbol, price, amount: gross, qty: gross.isZero() ? ZERO : qty, gross };
}

/** As many whole shares as the amount covers: an amount of −2.5 shares sells 2. */
export function moveOfAmount(priced: Priced, amount: Decimal, currency: string): Move {
  return { ...moveOfQty(priced, amount.divToInt(priced.price), currency), amount };
}

/** The cash that the moves use, fees included; negative where they raise cash. */
export function cashNeeded(moves: readonly Move[], fee: Decimal): Decimal {
  return sum(moves.filter((move) => !move.qty.isZero()).map((move) => move.gross.plus(fee)));
}

/** Scales the chosen buys down in proportion, so that `cash` pays for all the moves and their fees. */
export function scaleBuysToFit(
  moves: readonly Move[],
  chosen: (move: Move) => boolean,
  { cash, fee, currency }: Funds,
): Move[] {
  const scales = (move: Move): boolean => isBuy(move) && chosen(move);
  const buys = moves.filter(scales);
  const fixed = moves.filter((move) => !scales(move));
  const wanted = sum(buys.map((move) => move.amount));
  const budget = cash.minus(cashNeeded(fixed, fee)).minus(fee.times(buys.length)).clamp(0, wanted);

  return moves.map((move) => {
    if (!scales(move)) return move;
    // Rounded down to the minor unit, so that a gross rounded half up still fits within it.
    const share = move.amount.times(budget).div(wanted);
    return moveOfAmount(move, share.toDecimalPlaces(minorUnits(currency), Decimal.ROUND_DOWN), currency);
  });
}
