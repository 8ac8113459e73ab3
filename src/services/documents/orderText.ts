import { formatPlainDecimal, formatSize, joinDetails } from '../../utils';
import type { Language } from '../api/records';
import { describeGlassTotal, getGlassTitle, sortPanes } from './glassTables';
import { createLocale, formatTimestamp, type Locale } from './locale';
import {
  describeBarTotal,
  describeOversizePieces,
  groupBarsBySystem,
  type OrderKind,
} from './orderKinds';
import type { OrdersInput } from './types';

function listOrderLines(orders: OrdersInput, kind: OrderKind, locale: Locale): string[] {
  const { t, language } = locale;
  if (kind === 'accessories') {
    return orders.accessories.map(
      ({ name, quantity, unit }) => `- ${name}: ${formatPlainDecimal(quantity, language)} ${unit}`,
    );
  }
  if (kind === 'glass') {
    return orders.glass.flatMap((glass) => [
      `${getGlassTitle(glass, locale)} (${describeGlassTotal(glass, locale)})`,
      ...sortPanes(glass.panes).map(
        (pane) =>
          `- ${formatSize(pane)} mm: ${t('documents.glass.panes', { count: pane.paneCount })} (${pane.doorLabel})`,
      ),
    ]);
  }
  const bars = orders.bars[kind];
  return [
    ...groupBarsBySystem(bars).flatMap((group) => [
      group.systemName,
      ...group.bars.map(
        ({ code, name, color, barCount, stockLengthMm }) =>
          `- ${joinDetails([code, name, color])}: ${t('documents.cutting.bars', { count: barCount, stockLengthMm })}`,
      ),
    ]),
    describeBarTotal(bars, locale),
    ...describeOversizePieces(bars, locale),
  ];
}

/** Returns one supplier's order as a chat message. */
export function renderOrderText(orders: OrdersInput, kind: OrderKind, language: Language): string {
  const locale = createLocale(language);
  const { workshop, projectName, exportedAt } = orders.heading;
  return [
    locale.t(`documents.orders.titles.${kind}`).toUpperCase(),
    joinDetails([workshop.name, workshop.phone]),
    joinDetails([projectName, formatTimestamp(exportedAt)]),
    '',
    ...listOrderLines(orders, kind, locale),
  ].join('\n');
}
