import { formatDecimal, formatPlainDecimal } from '../../utils';
import type { AccessoryMaterial } from '../calculation/materials';
import { createCheckColumn, createTableHeading } from './columns';
import { layOutGlassTable } from './glassTables';
import {
  type Box,
  createColumns,
  createSpacer,
  createStack,
  createText,
  layOutTable,
  type Section,
  type Table,
} from './layout';
import type { Locale } from './locale';
import {
  describeBarTotal,
  describeOversizePieces,
  groupBarsBySystem,
  listOrderKinds,
  type OrderKind,
} from './orderKinds';
import { createPageHeader } from './pageHeader';
import type { BarOrder, OrdersInput } from './types';

function layOutBars(systemName: string, bars: readonly BarOrder[], locale: Locale): Table {
  const { t, language } = locale;
  return layOutTable({
    heading: createTableHeading(systemName),
    rows: bars,
    columns: [
      { title: t('documents.code'), widthPx: 120, style: 'strong', getCell: (bar) => bar.code },
      { title: t('documents.orders.profile'), getCell: (bar) => bar.name },
      { title: t('documents.orders.color'), widthPx: 110, getCell: (bar) => bar.color },
      {
        title: t('documents.length'),
        widthPx: 88,
        align: 'right',
        getCell: (bar) => bar.stockLengthMm,
      },
      {
        title: t('documents.orders.barCount'),
        widthPx: 70,
        align: 'right',
        style: 'length',
        getCell: (bar) => bar.barCount,
      },
      {
        title: 'kg',
        widthPx: 74,
        align: 'right',
        getCell: (bar) =>
          bar.barWeightKg === null ? '–' : formatDecimal(bar.barWeightKg, language, 1),
      },
      createCheckColumn(locale),
    ],
  });
}

function createBarItems(bars: readonly BarOrder[], locale: Locale): (Box | Table)[] {
  const total = createColumns([
    { content: createText(describeBarTotal(bars, locale), 'heading'), align: 'right' },
  ]);
  return [
    ...groupBarsBySystem(bars).map((group) => layOutBars(group.systemName, group.bars, locale)),
    createStack([createSpacer(8), total, createSpacer(8)]),
    ...describeOversizePieces(bars, locale).map((text) => createText(text, 'danger')),
  ];
}

function layOutAccessories(accessories: readonly AccessoryMaterial[], locale: Locale): Table {
  const { t, language } = locale;
  return layOutTable({
    rows: accessories,
    columns: [
      { title: t('documents.accessory'), getCell: (accessory) => accessory.name },
      {
        title: t('documents.quantity'),
        widthPx: 110,
        align: 'right',
        style: 'length',
        getCell: (accessory) => formatPlainDecimal(accessory.quantity, language),
      },
      { title: t('documents.unit'), widthPx: 100, getCell: (accessory) => accessory.unit },
      createCheckColumn(locale),
    ],
  });
}

function createOrderItems(orders: OrdersInput, kind: OrderKind, locale: Locale): (Box | Table)[] {
  if (kind === 'glass') return orders.glass.map((glass) => layOutGlassTable(glass, locale));
  if (kind === 'accessories') return [layOutAccessories(orders.accessories, locale)];
  return createBarItems(orders.bars[kind], locale);
}

/** Each supplier's order starts on its own page. */
export function createOrderSections(orders: OrdersInput, locale: Locale): Section[] {
  return listOrderKinds(orders).map((kind) => ({
    createHeader: createPageHeader(
      { title: locale.t(`documents.orders.titles.${kind}`), heading: orders.heading },
      locale,
    ),
    createItems: () => createOrderItems(orders, kind, locale),
  }));
}
