import { getMarkupFactor, getPercentRatio, roundHalfUp } from '../../../utils';
import { MAX_AMOUNT_VND } from '../../limits';

/** Applies `marginPct` as a markup on `cost`, rounded half up to whole VND. */
export function calculatePrice({ cost, marginPct }: { cost: number; marginPct: number }): number {
  return roundHalfUp(getMarkupFactor(marginPct).mul(cost));
}

/** Returns the VAT on `amount`, rounded half up to whole VND. */
export function calculateVat({ amount, vatPct }: { amount: number; vatPct: number }): number {
  return roundHalfUp(getPercentRatio(vatPct).mul(amount));
}

/** Returns null when any of `amounts` is null: a missing amount never counts as 0. */
export function sumAmounts(amounts: readonly (number | null)[]): number | null {
  let sum = 0;
  for (const amount of amounts) {
    if (amount === null) return null;
    sum += amount;
  }
  return sum;
}

export function multiplyAmount(amount: number | null, quantity: number): number | null {
  return amount === null ? null : amount * quantity;
}

export function exceedsAmountLimit(amount: number | null): boolean {
  return amount !== null && amount > MAX_AMOUNT_VND;
}

/** Returns null for an amount that the server would refuse and a double may not hold exactly. */
export function discardIfOverLimit(amount: number | null): number | null {
  return exceedsAmountLimit(amount) ? null : amount;
}
