import {
  formatAngles,
  formatPlainDecimal,
  formatSize,
  roundHalfUp,
  splitIntoPairs,
  toFraction,
} from '../../utils';
import { drawAngleIcon, type EndAngles } from '../drawing';
import { MAX_MEASURE_DECIMALS } from '../limits';
import { createCheckColumn } from './columns';
import {
  type Box,
  createCheckBox,
  createColumns,
  createDrawing,
  createFigure,
  createSpacer,
  layOutTable,
  type Table,
  type TableColumn,
} from './layout';
import type { Locale } from './locale';
import type { DoorSheet } from './types';

type AccessoryPair = Readonly<DoorSheet['accessories']>;

const ANGLE_CELL_WIDTH_PX = 96;
const TABLE_GAP = createSpacer(8);

function layOutAngleCell(angles: EndAngles): Box {
  const block = createColumns(
    [
      { content: createDrawing(() => drawAngleIcon(angles)), widthPx: 32 },
      { content: createFigure(formatAngles(angles)), widthPx: 56 },
    ],
    { gapPx: 8, alignItems: 'center' },
  )(ANGLE_CELL_WIDTH_PX);
  return () => block;
}

/** By start angle, then end angle. Every part row reuses one of these. */
const ANGLE_CELLS = {
  45: {
    45: layOutAngleCell({ startAngle: 45, endAngle: 45 }),
    90: layOutAngleCell({ startAngle: 45, endAngle: 90 }),
  },
  90: {
    45: layOutAngleCell({ startAngle: 90, endAngle: 45 }),
    90: layOutAngleCell({ startAngle: 90, endAngle: 90 }),
  },
};

function createCountColumns(qty: number, locale: Locale): TableColumn<{ count: number }>[] {
  const { labels } = locale;
  return [
    { title: labels.door.perSet, widthPx: 62, align: 'right', getCell: (row) => row.count },
    {
      title: labels.total,
      widthPx: 56,
      align: 'right',
      style: 'strong',
      getCell: (row) => row.count * qty,
    },
    createCheckColumn(locale),
  ];
}

/** The columns of the left (`side` 0) or right half of the accessory table. */
function createAccessoryColumns(
  side: 0 | 1,
  qty: number,
  locale: Locale,
): TableColumn<AccessoryPair>[] {
  const { labels, language } = locale;
  const formatQuantity = (count: number, setCount: number): string =>
    formatPlainDecimal(
      roundHalfUp(toFraction(count).mul(setCount), MAX_MEASURE_DECIMALS),
      language,
    );
  const columns: TableColumn<DoorSheet['accessories'][number]>[] = [
    {
      title: labels.accessory,
      getCell: ({ name, unit }) => (unit ? `${name} (${unit})` : name),
    },
    {
      title: labels.door.perSet,
      widthPx: 52,
      align: 'right',
      getCell: ({ count }) => createFigure(formatQuantity(count, 1)),
    },
    {
      title: labels.total,
      widthPx: 56,
      align: 'right',
      getCell: ({ count }) => createFigure(formatQuantity(count, qty), 'strong'),
    },
    {
      title: '',
      widthPx: side === 0 ? 44 : 30,
      align: side === 0 ? 'center' : 'right',
      getCell: () => createCheckBox(),
    },
  ];
  return columns.map((column) => ({
    ...column,
    getCell: (pair, rowIndex) => (pair[side] ? column.getCell(pair[side], rowIndex) : ''),
  }));
}

/** Returns the tables of a door's profiles, panes and accessories. */
export function layOutDoorTables(door: DoorSheet, locale: Locale): Table[] {
  const { labels } = locale;
  const countColumns = createCountColumns(door.qty, locale);
  return [
    layOutTable({
      heading: TABLE_GAP,
      rows: door.parts,
      columns: [
        { title: labels.part, getCell: (part) => part.partName },
        { title: labels.code, widthPx: 130, getCell: (part) => part.profileLabel },
        {
          title: labels.angles,
          widthPx: 106,
          getCell: (part) => ANGLE_CELLS[part.startAngle][part.endAngle],
        },
        {
          title: labels.length,
          widthPx: 80,
          align: 'right',
          style: 'length',
          getCell: (part) => part.lengthMm,
        },
        ...countColumns,
      ],
    }),
    layOutTable({
      heading: TABLE_GAP,
      rows: door.panes,
      columns: [
        { title: labels.door.glass, getCell: (pane) => pane.partName },
        { title: labels.glassType, widthPx: 206, getCell: (pane) => pane.glassName },
        {
          title: labels.size,
          widthPx: 110,
          align: 'right',
          getCell: (pane) => createFigure(formatSize(pane), 'length'),
        },
        ...countColumns,
      ],
    }),
    layOutTable<AccessoryPair>({
      heading: TABLE_GAP,
      rows: splitIntoPairs(door.accessories),
      columns: [
        ...createAccessoryColumns(0, door.qty, locale),
        ...createAccessoryColumns(1, door.qty, locale),
      ],
    }),
  ];
}
