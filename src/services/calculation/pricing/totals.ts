import { getMarkupFactor, getPercentRatio, roundHalfUp, toFraction } from '../../../utils';
import type { Discount, ProjectInput } from '../../api/records';
import { calculateVat, exceedsAmountLimit } from './amounts';

export type ProjectTerms = Pick<ProjectInput, 'vatOn' | 'discount' | 'extraCharges'>;

export interface ProjectTotals {
  subtotal: number;
  /** The subtotal plus the extra charges. */
  listedAmount: number;
  /** Negative when an agreed total is above the listed amount. */
  discountAmount: number;
  /** Null when VAT is off. */
  vatPct: number | null;
  vatAmount: number;
  total: number;
}

function calculateDiscount(
  discount: Discount | null,
  listedAmount: number,
  vatPct: number,
): number {
  if (!discount) return 0;
  switch (discount.mode) {
    case 'amount':
      // Deleting doors can leave a stored discount above the listed amount.
      return Math.min(discount.value, listedAmount);
    case 'percent':
      return roundHalfUp(getPercentRatio(discount.value).mul(listedAmount));
    case 'agreedTotal':
      return listedAmount - roundHalfUp(toFraction(discount.value).div(getMarkupFactor(vatPct)));
  }
}

/**
 * Total = subtotal + extra charges − discount, then VAT once on that amount. Returns null when
 * `subtotal` is null or an amount is above `MAX_AMOUNT_VND`.
 */
export function calculateProjectTotals(input: {
  subtotal: number | null;
  project: ProjectTerms;
  vatPct: number;
}): ProjectTotals | null {
  const { subtotal, project } = input;
  if (subtotal === null) return null;
  const listedAmount = project.extraCharges.reduce((sum, { amount }) => sum + amount, subtotal);
  if (exceedsAmountLimit(listedAmount)) return null;

  const vatPct = project.vatOn ? input.vatPct : null;
  const discountAmount = calculateDiscount(project.discount, listedAmount, vatPct ?? 0);
  const taxableAmount = listedAmount - discountAmount;
  const vatAmount =
    project.discount?.mode === 'agreedTotal'
      ? project.discount.value - taxableAmount
      : calculateVat({ amount: taxableAmount, vatPct: vatPct ?? 0 });
  const total = taxableAmount + vatAmount;
  if (exceedsAmountLimit(total)) return null;
  return { subtotal, listedAmount, discountAmount, vatPct, vatAmount, total };
}
