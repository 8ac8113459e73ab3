import { formatSize, joinDetails } from '../../utils/formatMeasures';
import { drawElevation } from '../drawing';
import { layOutDoorTables } from './doorTables';
import {
  type Box,
  createColumns,
  createDrawing,
  createFigure,
  createParagraphs,
  createRule,
  createSpacer,
  createStack,
  createText,
  getTableHeightPx,
  PAGE_WIDTH_PX,
  type Section,
} from './layout';
import type { Locale } from './locale';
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
          { content: createFigure(label, 'muted'), widthPx: 92 },
          { content: createText(value, 'strong') },
        ]),
        createSpacer(2),
        createRule('faintRule'),
      ]),
  ]);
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
      const tables = layOutDoorTables(door, locale);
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
        [{ content: elevation }, { content: createFacts(door, locale), widthPx: 340 }],
        { gapPx: 12 },
      );
      return [overview, ...note, ...tables];
    },
  };
}
