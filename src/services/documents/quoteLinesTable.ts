import { formatDecimal, formatInteger, formatSize, joinDetails } from '../../utils';
import type { QuoteLine } from '../api/records';
import { drawElevation } from '../drawing';
import {
  createDrawing,
  createFigure,
  createSpacer,
  createStack,
  createText,
  layOutTable,
  type Table,
} from './layout';
import type { Locale } from './locale';

const PICTURE_HEIGHT_PX = 72;
const ROW_PADDING = createSpacer(4);
const DIGIT_WIDTH_PX = 7;

/** Fits the column to its longest number, because a number must never wrap. */
function getNumberColumnWidthPx(texts: readonly string[], minLength: number): number {
  const length = texts.reduce((longest, text) => Math.max(longest, text.length), minLength);
  return length * DIGIT_WIDTH_PX + 14;
}

export function layOutQuoteLines(lines: readonly QuoteLine[], { t, language }: Locale): Table {
  const rows = lines.map((line) => ({
    line,
    area: formatDecimal(line.areaM2, language, 2),
    unitPrice: formatInteger(line.unitPrice, language),
    amount: formatInteger(line.amount, language),
  }));
  const getWidthPx = (field: 'area' | 'unitPrice' | 'amount', minLength: number): number =>
    getNumberColumnWidthPx(
      rows.map((row) => row[field]),
      minLength,
    );

  return layOutTable({
    heading: createSpacer(12),
    rows,
    columns: [
      {
        title: '#',
        widthPx: getNumberColumnWidthPx([String(lines.length)], 1),
        style: 'muted',
        getCell: (_row, rowIndex) => rowIndex + 1,
      },
      {
        title: t('documents.quote.picture'),
        widthPx: 84,
        getCell: ({ line }) =>
          createStack([
            ROW_PADDING,
            createDrawing((width) =>
              drawElevation(line.elevation, { width, height: PICTURE_HEIGHT_PX }),
            ),
            ROW_PADDING,
          ]),
      },
      {
        title: t('documents.quote.item'),
        getCell: ({ line }) =>
          createStack([
            createText(joinDetails([line.label, line.modelName]), 'strong'),
            createText(joinDetails([line.systemName, line.color]), 'muted'),
            createText(joinDetails(line.glassNames), 'muted'),
            createText(line.accessorySetName ?? '', 'muted'),
          ]),
      },
      {
        title: t('documents.quote.size'),
        widthPx: 92,
        align: 'right',
        getCell: ({ line }) => createFigure(formatSize(line.elevation)),
      },
      {
        title: t('documents.quote.quantity'),
        widthPx: 36,
        align: 'right',
        getCell: ({ line }) => line.qty,
      },
      {
        title: 'm²',
        widthPx: getWidthPx('area', 4),
        align: 'right',
        getCell: (row) => createFigure(row.area),
      },
      {
        title: t('documents.quote.unitPrice'),
        widthPx: getWidthPx('unitPrice', 9),
        align: 'right',
        getCell: (row) => createFigure(row.unitPrice),
      },
      {
        title: t('documents.quote.amount'),
        widthPx: getWidthPx('amount', 11),
        align: 'right',
        getCell: (row) => createFigure(row.amount, 'strong'),
      },
    ],
  });
}
