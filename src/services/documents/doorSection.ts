import { clamp, formatSize, joinDetails } from '../../utils';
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

const MAX_LARGE_LABEL_LENGTH = 16;
const MIN_ELEVATION_HEIGHT_PX = 200;
const MAX_ELEVATION_HEIGHT_PX = 380;

function describeOpening({ elevation }: DoorSheet, { labels }: Locale): string {
  const { opening, opensInward, leafCount, hingeSide } = elevation;
  if (opening === 'fixed' || opening === 'sliding') return labels.door[opening];
  const direction = opensInward ? labels.door.inward : labels.door.outward;
  const hasOneHingeSide = opening !== 'awning' && leafCount === 1;
  return joinDetails([direction, hasOneHingeSide ? labels.door.hinge[hingeSide] : null]);
}

function createFacts(door: DoorSheet, locale: Locale): Box {
  const { t, labels } = locale;
  const facts = [
    { label: labels.door.outsideSize, value: `${formatSize(door.elevation)} mm` },
    { label: labels.quantity, value: t('documents.door.setCount', { count: door.qty }) },
    { label: labels.door.system, value: joinDetails([door.systemName, door.color]) },
    { label: labels.door.opening, value: describeOpening(door, locale) },
    { label: labels.door.view, value: labels.door.fromOutside },
    { label: labels.door.accessorySet, value: door.accessorySetName ?? '' },
  ];
  return createStack([
    createText(door.label, door.label.length > MAX_LARGE_LABEL_LENGTH ? 'heading' : 'display'),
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
        ? [
            createSpacer(6),
            ...createParagraphs(locale.t('documents.door.note', { note: door.note }), 'strong'),
          ]
        : [];
      const freeHeightPx = tables.reduce(
        (heightPx, table) => heightPx - getTableHeightPx(table),
        pageHeightPx - createStack(note)(PAGE_WIDTH_PX).heightPx,
      );
      const height = clamp(freeHeightPx, MIN_ELEVATION_HEIGHT_PX, MAX_ELEVATION_HEIGHT_PX);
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
