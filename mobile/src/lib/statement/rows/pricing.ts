import { ONE, proportion, type Units } from '../../ledger/units';
import { worth } from '../figures';

export interface Terms {
  price: Units;
  fee: Units;
}

/**
 * The price and fee at which the ledger moves exactly `cash` for a trade: the stated price if it does, else the
 * shortest one that does. Undefined where the trade is too small to have a price.
 */
export function termsFor(
  type: 'buy' | 'sell',
  qty: Units,
  cash: Units,
  stated: Terms,
  minorUnit: Units,
): Terms | undefined {
  const fee = type === 'buy' && stated.fee >= cash ? 0n : stated.fee;
  const gross = type === 'buy' ? cash - fee : cash + fee;
  if (gross <= 0n) return undefined;
  if (worth(qty, stated.price, minorUnit) === gross) return { price: stated.price, fee };
  for (let step = minorUnit; step > 0n; step /= 10n) {
    const price = proportion(gross, ONE, qty, step);
    if (worth(qty, price, minorUnit) === gross) return { price, fee };
  }
  // Over a million shares, eight decimals may miss the gross. The fee takes the rest.
  const price = (gross * ONE) / qty + (type === 'sell' ? 1n : 0n);
  const rest = gross - worth(qty, price, minorUnit);
  return price > 0n ? { price, fee: type === 'buy' ? fee + rest : fee - rest } : undefined;
}
