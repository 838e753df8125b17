import { Decimal, QUANTITY_DECIMALS, roundMoney, sum, ZERO } from '../money';
import type { Adjustment, RebalanceParams } from '../records/analysis';
import type { Weight } from '../records/target';
import { compareWeights, type AssetWeight } from '../tracker/drift';
import {
  cashNeeded,
  isBuy,
  isSell,
  moveOfAmount,
  moveOfQty,
  scaleBuysToFit,
  type Funds,
  type Move,
} from './moves';
import type { Plan, PlanRow, RebalancePortfolio } from './types';

interface Asset extends AssetWeight {
  heldQty: Decimal;
  value: Decimal;
  /** Target % × (value + cash) − current value. */
  wanted: Decimal;
  price: Decimal | undefined;
  inDoubt: boolean;
  adjustment: Adjustment | undefined;
}

const everyBuy = (): boolean => true;
const percentText = (pct: Decimal): string => pct.toDecimalPlaces(QUANTITY_DECIMALS).toString();

function propose(asset: Asset, price: Decimal, currency: string): Move {
  const priced = { symbol: asset.symbol, price };
  const move = moveOfAmount(priced, asset.wanted, currency);
  const sellsAll = asset.targetPct.isZero() || move.qty.neg().gt(asset.heldQty);
  return sellsAll ? moveOfQty(priced, asset.heldQty.neg(), currency) : move;
}

/** Whole-share sells raise less than was wanted, and each trade pays a fee. Those alone must not leave the buys unfunded. */
function trimToFunds(moves: Move[], assets: readonly Asset[], funds: Funds): Move[] {
  const unsold = assets.filter((asset) => !asset.price && asset.wanted.lt(0));
  const cash = funds.cash.minus(sum(unsold.map((asset) => asset.wanted)));
  return cashNeeded(moves, funds.fee).gt(cash) ? scaleBuysToFit(moves, everyBuy, { ...funds, cash }) : moves;
}

function adjust(move: Move, { adjustment, heldQty }: Asset, currency: string): Move {
  if (!adjustment) return move;
  if (adjustment.action === 'exclude') return moveOfQty(move, ZERO, currency);
  const typed = new Decimal(adjustment.qty);
  return moveOfQty(move, adjustment.action === 'buy' ? typed : Decimal.min(typed, heldQty).neg(), currency);
}

/** Typed quantities are kept while cash covers them, and the proposed buys share what is left. */
function fitToCash(moves: Move[], typed: (move: Move) => boolean, funds: Funds): Move[] {
  const typedFit = cashNeeded(moves.filter(typed), funds.fee).lte(funds.cash);
  return scaleBuysToFit(moves, typedFit ? (move) => !typed(move) : everyBuy, funds);
}

function chooseMoves(
  assets: readonly Asset[],
  constraint: RebalanceParams['constraint'],
  funds: Funds,
): { moves: Move[]; fundingGap: Decimal } {
  const { cash, fee, currency } = funds;
  const bySymbol = new Map(assets.map((asset) => [asset.symbol, asset]));
  const assetOf = (move: Move): Asset => bySymbol.get(move.symbol)!;

  let moves = assets.flatMap((asset) => (asset.price ? [propose(asset, asset.price, currency)] : []));
  // Trimmed before the user's changes, so that changing one row leaves the others as they are.
  if (constraint === 'none') moves = trimToFunds(moves, assets, funds);
  moves = moves.map((move) => adjust(move, assetOf(move), currency));
  if (constraint !== 'none') {
    moves = moves.map((move) => (move.amount.lt(0) ? moveOfQty(move, ZERO, currency) : move));
  }

  const fundingGap = Decimal.max(cashNeeded(moves, fee).minus(cash), 0);
  if (constraint === 'cashOnly' && fundingGap.gt(0)) {
    moves = fitToCash(moves, (move) => assetOf(move).adjustment !== undefined, funds);
  }
  return { moves, fundingGap };
}

function statusOf({ price, inDoubt, adjustment }: Asset): PlanRow['status'] {
  if (!price) return inDoubt ? 'checkSplit' : 'noPrice';
  if (!adjustment) return 'proposed';
  return adjustment.action === 'exclude' ? 'excluded' : 'edited';
}

function rowOf(asset: Asset, move: Move | undefined, currency: string): PlanRow {
  return {
    symbol: asset.symbol,
    status: statusOf(asset),
    heldQty: asset.heldQty.toString(),
    price: asset.price?.toString() ?? null,
    currentPct: percentText(asset.currentPct),
    targetPct: percentText(asset.targetPct),
    driftPct: percentText(asset.currentPct.minus(asset.targetPct)),
    amount: roundMoney(move?.amount ?? ZERO, currency).toString(),
    qty: (move?.qty ?? ZERO).toString(),
  };
}

/** Sells come first, the largest leading, so that cash covers the fee of one worth less than its fee. */
function tradesOf(moves: readonly Move[]): Plan['trades'] {
  const sells = moves.filter(isSell).sort((a, b) => a.gross.comparedTo(b.gross));
  return [...sells, ...moves.filter(isBuy)].map((move) => ({
    type: isBuy(move) ? 'buy' : 'sell',
    symbol: move.symbol,
    qty: move.qty.abs().toString(),
    price: move.price.toString(),
  }));
}

/** The trades that bring the portfolio towards the target. Null when the portfolio is empty. */
export function planRebalance(
  portfolio: RebalancePortfolio,
  target: readonly Weight[],
  params: Omit<RebalanceParams, 'targetId'>,
): Plan | null {
  const { cash, currency } = portfolio;
  const before = compareWeights(portfolio.holdings, cash, target);
  if (!before) return null;

  const total = sum(portfolio.holdings.map((holding) => holding.value)).plus(cash);
  const holdings = new Map(portfolio.holdings.map((holding) => [holding.symbol, holding]));
  const adjustments = new Map(params.adjustments.map((adjustment) => [adjustment.symbol, adjustment]));
  const assets = before.assets.map((weight): Asset => {
    const { qty = ZERO, value = ZERO } = holdings.get(weight.symbol) ?? {};
    return {
      ...weight,
      heldQty: qty,
      value,
      wanted: total.times(weight.targetPct).div(100).minus(value),
      price: portfolio.prices.get(weight.symbol),
      inDoubt: portfolio.inDoubt?.includes(weight.symbol) ?? false,
      adjustment: adjustments.get(weight.symbol),
    };
  });

  const fee = roundMoney(new Decimal(params.fee), currency);
  const { moves, fundingGap } = chooseMoves(assets, params.constraint, { cash, fee, currency });
  const moveOf = new Map(moves.map((move) => [move.symbol, move]));
  const trades = tradesOf(moves);
  const projectedCash = cash.minus(cashNeeded(moves, fee));
  const valuesAfter = assets.map(({ symbol, value }) => ({
    symbol,
    value: value.plus(moveOf.get(symbol)?.gross ?? ZERO),
  }));
  // An unfunded plan is measured as it would stand once its gap had been deposited.
  const after = compareWeights(valuesAfter, Decimal.max(projectedCash, 0), target);

  return {
    rows: assets.map((asset) => rowOf(asset, moveOf.get(asset.symbol), currency)),
    trades,
    cash: cash.toString(),
    cashPct: percentText(before.cashPct),
    sells: sum(moves.filter(isSell).map((move) => move.gross.neg())).toString(),
    buys: sum(moves.filter(isBuy).map((move) => move.gross)).toString(),
    fees: fee.times(trades.length).toString(),
    projectedCash: projectedCash.toString(),
    fundingGap: fundingGap.toString(),
    driftPct: percentText(before.driftPct),
    remainingDriftPct: percentText(after?.driftPct ?? ZERO),
  };
}
