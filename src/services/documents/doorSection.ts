import { formatPlainDecimal, roundHalfUp, toFraction } from '../../utils';
import { drawAngleIcon, drawElevation, type EndAngles } from '../drawing';
import { MAX_MEASURE_DECIMALS } from '../limits';
import { createCheckColumn } from './columns';
import {
  type Box,
  createColumns,
  createDrawing,
  createParagraphs,
  createRule,
  createSpacer,
  createStack,
  createText,
  getTableHeightPx,
  layOutTable,
  PAGE_WIDTH_PX,
  type Section,
  type Table,
  type TableColumn,
} from './layout';
import { formatAngles, formatSize, joinDetails, type Locale } from './locale';
import type { DoorSheet } from './types';

const MIN_ELEVATION_HEIGHT_PX = 200;
const MAX_ELEVATION_HEIGHT_PX = 380;

function describeOpening({ elevation }: DoorSheet, { t }: Locale): string {
  const { opening, opensInward, leafCount, hingeSide } = elevation;
  if (opening === 'fixed' || opening === 'sliding') return t(`documents.door.${opening}`);
  const direction = t(opensInward ? 'documents.door.inward' : 'documents.door.outward');
  const hasOneHingeSide = opening !== 'awning' && leafCount === 1;
  return joinDetails([direction, hasOneHingeSide ? t(`documents.door.hinge.${hingeSide}`) : null]);
}

function createFacts(door: DoorSheet, locale: Locale): Box {
  const { t } = locale;
  const facts = [
    { label: t('documents.door.outsideSize'), value: `${formatSize(door.elevation)} mm` },
    { label: t('documents.quantity'), value: t('documents.door.setCount', { count: door.qty }) },
    { label: t('documents.door.system'), value: joinDetails([door.systemName, door.color]) },
    { label: t('documents.door.opening'), value: describeOpening(door, locale) },
    { label: t('documents.door.view'), value: t('documents.door.fromOutside') },
    { label: t('documents.door.accessorySet'), value: door.accessorySetName ?? '' },
  ];
  return createStack([
    createText(door.label, 'display'),
    createText(door.modelName, 'lead'),
    createSpacer(4),
    ...facts
      .filter(({ value }) => value !== '')
      .flatMap(({ label, value }) => [
        createSpacer(2),
        createColumns([
          { content: createText(label, 'muted'), widthPx: 92 },
          { content: createText(value, 'strong') },
        ]),
        createSpacer(2),
        createRule('faintRule'),
      ]),
  ]);
}

function createAngleCell(angles: EndAngles): Box {
  return createColumns(
    [
      { content: createDrawing(() => drawAngleIcon(angles)), widthPx: 38 },
      { content: createText(formatAngles(angles)) },
    ],
    { alignItems: 'center' },
  );
}

function layOutTables(door: DoorSheet, locale: Locale): Table[] {
  const { t, language } = locale;
  const countColumns: TableColumn<{ count: number }>[] = [
    {
      title: t('documents.door.perSet'),
      widthPx: 62,
      align: 'right',
      getCell: ({ count }) => formatPlainDecimal(count, language),
    },
    {
      title: t('documents.total'),
      widthPx: 66,
      align: 'right',
      style: 'strong',
      getCell: ({ count }) =>
        formatPlainDecimal(
          roundHalfUp(toFraction(count).mul(door.qty), MAX_MEASURE_DECIMALS),
          language,
        ),
    },
    createCheckColumn(locale),
  ];
  const heading = createSpacer(8);

  return [
    layOutTable({
      heading,
      rows: door.parts,
      columns: [
        { title: t('documents.part'), getCell: (part) => part.partName },
        { title: t('documents.code'), widthPx: 140, getCell: (part) => part.profileLabel },
        {
          title: t('documents.length'),
          widthPx: 88,
          align: 'right',
          style: 'length',
          getCell: (part) => part.lengthMm,
        },
        { title: t('documents.angles'), widthPx: 112, getCell: createAngleCell },
        ...countColumns,
      ],
    }),
    layOutTable({
      heading,
      rows: door.panes,
      columns: [
        { title: t('documents.door.glass'), getCell: (pane) => pane.partName },
        { title: t('documents.glassType'), widthPx: 210, getCell: (pane) => pane.glassName },
        { title: t('documents.size'), widthPx: 130, style: 'length', getCell: formatSize },
        ...countColumns,
      ],
    }),
    layOutTable({
      heading,
      rows: door.accessories,
      columns: [
        { title: t('documents.accessory'), getCell: (accessory) => accessory.name },
        { title: t('documents.unit'), widthPx: 130, getCell: (accessory) => accessory.unit },
        ...countColumns,
      ],
    }),
  ];
}

/** One door's drawing sheet. The elevation takes the height that the tables leave. */
export function createDoorSection(
  door: DoorSheet,
  createHeader: Section['createHeader'],
  locale: Locale,
): Section {
  const subject = joinDetails([door.label, door.modelName]);
  return {
    createHeader,
    continuation: createText(locale.t('documents.continued', { subject }), 'heading'),
    createItems: (pageHeightPx) => {
      const tables = layOutTables(door, locale);
      const note = door.note.trim()
        ? createParagraphs(locale.t('documents.door.note', { note: door.note }), 'strong')
        : [];
      const freeHeightPx = tables.reduce(
        (heightPx, table) => heightPx - getTableHeightPx(table),
        pageHeightPx - createStack(note)(PAGE_WIDTH_PX).heightPx,
      );
      const height = Math.min(
        Math.max(freeHeightPx, MIN_ELEVATION_HEIGHT_PX),
        MAX_ELEVATION_HEIGHT_PX,
      );
      const elevation = createDrawing((width) =>
        drawElevation(door.elevation, { width, height, showDimensions: true }),
      );
      const overview = createColumns(
        [{ content: elevation }, { content: createFacts(door, locale), widthPx: 360 }],
        { gapPx: 12 },
      );
      return [overview, ...note, ...tables];
    },
  };
}
