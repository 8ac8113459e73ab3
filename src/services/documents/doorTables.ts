import { formatPlainDecimal, roundHalfUp, toFraction } from '../../utils';
import { formatAngles, formatSize } from '../../utils/formatMeasures';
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
  splitIntoPairs,
  type Table,
  type TableColumn,
} from './layout';
import type { Locale } from './locale';
import type { DoorSheet } from './types';

type AccessoryPair = readonly (DoorSheet['accessories'][number] | undefined)[];

const TABLE_GAP = createSpacer(8);

function createAngleCell(angles: EndAngles): Box {
  return createColumns(
    [
      { content: createDrawing(() => drawAngleIcon(angles)), widthPx: 32 },
      { content: createFigure(formatAngles(angles)), widthPx: 56 },
    ],
    { gapPx: 8, alignItems: 'center' },
  );
}

function createCountColumns(qty: number, locale: Locale): TableColumn<{ count: number }>[] {
  const { t } = locale;
  return [
    { title: t('documents.door.perSet'), widthPx: 62, align: 'right', getCell: (row) => row.count },
    {
      title: t('documents.total'),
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
  const { t, language } = locale;
  const formatQuantity = (count: number, setCount: number): string =>
    formatPlainDecimal(
      roundHalfUp(toFraction(count).mul(setCount), MAX_MEASURE_DECIMALS),
      language,
    );
  const columns: TableColumn<DoorSheet['accessories'][number]>[] = [
    {
      title: t('documents.accessory'),
      getCell: ({ name, unit }) => (unit ? `${name} (${unit})` : name),
    },
    {
      title: t('documents.door.perSet'),
      widthPx: 52,
      align: 'right',
      getCell: ({ count }) => createFigure(formatQuantity(count, 1)),
    },
    {
      title: t('documents.total'),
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
  const { t } = locale;
  const countColumns = createCountColumns(door.qty, locale);
  return [
    layOutTable({
      heading: TABLE_GAP,
      rows: door.parts,
      columns: [
        { title: t('documents.part'), getCell: (part) => part.partName },
        { title: t('documents.code'), widthPx: 130, getCell: (part) => part.profileLabel },
        { title: t('documents.angles'), widthPx: 106, getCell: createAngleCell },
        {
          title: t('documents.length'),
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
        { title: t('documents.door.glass'), getCell: (pane) => pane.partName },
        { title: t('documents.glassType'), widthPx: 206, getCell: (pane) => pane.glassName },
        {
          title: t('documents.size'),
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
