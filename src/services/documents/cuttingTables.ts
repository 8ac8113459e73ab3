import {
  formatAngles,
  formatDecimal,
  formatWeight,
  joinDetails,
  splitIntoPairs,
} from '../../utils';
import { mergeEqualPieces } from '../calculation/planning';
import { drawBar } from '../drawing';
import { createTableHeading } from './columns';
import {
  type Box,
  createCheckBox,
  createColumns,
  createDrawing,
  createFigure,
  createSpacer,
  createStack,
  createText,
  layOutTable,
  type Table,
} from './layout';
import type { Locale } from './locale';
import type { CuttingRow, CuttingTable } from './types';

type PieceEntry = ReturnType<typeof mergeEqualPieces>[number];

/** Lists two pieces side by side. */
function createPieceRow(entries: readonly PieceEntry[]): Box {
  return createColumns(
    entries.flatMap(({ piece, pieceCount }) => {
      const detail = joinDetails([formatAngles(piece), piece.doorLabel, piece.partName]);
      return [
        { content: createFigure(`${piece.lengthMm} ×${pieceCount}`, 'strong'), widthPx: 62 },
        { content: createText(detail, 'muted') },
      ];
    }),
  );
}

/** The list under the diagram gives every piece in full, however short it is drawn. */
function createBarCell(row: CuttingRow): Box {
  return createStack([
    createSpacer(3),
    createDrawing((width) => drawBar(row, { width })),
    createSpacer(3),
    ...splitIntoPairs(mergeEqualPieces(row.pieces)).map(createPieceRow),
  ]);
}

function describeTable(table: CuttingTable, { t, language }: Locale): string {
  const { kerfMm, endTrimMm } = table.stock;
  return joinDetails([
    ...Array.from(table.barCountsByLengthMm, ([stockLengthMm, count]) =>
      t('documents.cutting.bars', { count, stockLengthMm }),
    ),
    table.barWeightKg === null ? null : formatWeight(table.barWeightKg, language),
    t('documents.cutting.kerf', { kerfMm }),
    endTrimMm > 0 ? t('documents.cutting.endTrim', { endTrimMm }) : null,
    t('documents.cutting.yield', { percent: formatDecimal(table.yieldPct, language, 1) }),
    t('documents.cutting.totalOffcut', {
      metres: formatDecimal(table.offcutMm / 1000, language, 2),
    }),
  ]);
}

/** Returns the bars of one profile and color, then its reassigned, surplus and oversize pieces. */
export function layOutCuttingTable(table: CuttingTable, locale: Locale): (Box | Table)[] {
  const { t } = locale;
  const title = joinDetails([table.code, table.name, table.color]);
  const bars = layOutTable({
    heading: createTableHeading(title, describeTable(table, locale)),
    rows: table.rows,
    columns: [
      {
        title: t('documents.cutting.barNumber'),
        widthPx: 72,
        getCell: ({ barNumbers, barCount, isCut }) =>
          createStack([
            createText(barNumbers, barCount > 1 ? 'body' : 'length'),
            createText(barCount > 1 ? `×${barCount}` : '', 'length'),
            createText(isCut ? t('documents.cutting.alreadyCut') : '', 'strong'),
          ]),
      },
      { title: t('documents.cutting.pieces'), getCell: createBarCell },
      {
        title: t('documents.cutting.offcut'),
        widthPx: 50,
        align: 'right',
        getCell: (row) =>
          createStack([
            createFigure(row.offcutMm, 'strong'),
            createSpacer(4),
            createCheckBox(row.isCut),
          ]),
      },
    ],
  });
  const oversizePieces = layOutTable({
    heading: createTableHeading(
      t('documents.cutting.oversize', { title, stockLengthMm: table.stock.stockLengthMm }),
      '',
      'danger',
    ),
    rows: table.oversizePieces,
    columns: [
      { title: t('documents.doorLabel'), style: 'danger', getCell: (piece) => piece.doorLabel },
      { title: t('documents.part'), style: 'danger', getCell: (piece) => piece.partName },
      {
        title: t('documents.length'),
        widthPx: 90,
        style: 'danger',
        getCell: (piece) => piece.lengthMm,
      },
      { title: t('documents.angles'), widthPx: 90, style: 'danger', getCell: formatAngles },
      {
        title: t('documents.quantity'),
        widthPx: 80,
        align: 'right',
        style: 'danger',
        getCell: (piece) => piece.pieceCount,
      },
    ],
  });
  const reassignments = table.reassignedPieces.map(({ target, ...piece }) =>
    createText(
      t('documents.cutting.reassigned', {
        lengthMm: piece.lengthMm,
        pieceCount: piece.pieceCount,
        source: joinDetails([piece.doorLabel, piece.partName]),
        target: joinDetails([target.doorLabel, target.partName]),
      }),
      'strong',
    ),
  );
  const surpluses = table.surplusPieces.map(({ lengthMm, pieceCount, doorLabel, partName }) =>
    createText(
      t('documents.cutting.surplus', {
        lengthMm,
        pieceCount,
        source: joinDetails([doorLabel, partName]),
      }),
      'danger',
    ),
  );
  return [bars, ...reassignments, ...surpluses, oversizePieces];
}
