import { formatWeight, Fraction, groupBy, joinDetails, toFraction } from '../../utils';
import type { Locale } from './locale';
import type { BarOrder, OrderItems } from './types';

const ORDER_KINDS = ['aluminum', 'upvc', 'steel', 'glass', 'accessories'] as const;

/** Each kind goes to its own supplier. */
export type OrderKind = (typeof ORDER_KINDS)[number];

/** Returns the kinds of which the project needs anything. */
export function listOrderKinds({ bars, glass, accessories }: OrderItems): OrderKind[] {
  const items = { ...bars, glass, accessories };
  return ORDER_KINDS.filter((kind) => items[kind].length > 0);
}

/** Returns the bars to buy, with each system's together. */
export function groupBarsBySystem(
  bars: readonly BarOrder[],
): { systemName: string; bars: BarOrder[] }[] {
  const neededBars = bars.filter(({ barCount }) => barCount > 0);
  const barsBySystem = groupBy(neededBars, (bar) => bar.systemName);
  return Array.from(barsBySystem, ([systemName, systemBars]) => ({ systemName, bars: systemBars }));
}

/** Leaves the weight out unless every profile has one. */
export function describeBarTotal(bars: readonly BarOrder[], { t, language }: Locale): string {
  const count = bars.reduce((sum, bar) => sum + bar.barCount, 0);
  const weightKg = bars.reduce<Fraction | null>(
    (sum, bar) => (sum && bar.barWeightKg !== null ? sum.add(toFraction(bar.barWeightKg)) : null),
    new Fraction(0),
  );
  return joinDetails([
    t('documents.orders.barTotal', { count }),
    weightKg && formatWeight(weightKg.valueOf(), language),
  ]);
}

export function describeOversizePieces(bars: readonly BarOrder[], { t }: Locale): string[] {
  return bars.flatMap(({ code, name, color, oversizePieces }) =>
    oversizePieces.map(({ lengthMm, pieceCount }) =>
      t('documents.orders.oversize', {
        title: joinDetails([code, name, color]),
        lengthMm,
        pieceCount,
      }),
    ),
  );
}
