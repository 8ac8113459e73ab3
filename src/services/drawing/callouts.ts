import { traceBox, traceLine } from './geometry';
import type { Paint, Shape } from './shapes';
import { estimateTextWidth, ellipsizeText } from './textMetrics';

/** The label of adjacent equal pieces that are too short to hold it. */
export interface Callout {
  lengthMm: number;
  pieceCount: number;
  doorLabel: string;
  fill: Paint;
  /** The centre of the pieces on the bar. */
  anchorX: number;
}

interface CalloutArea {
  top: number;
  width: number;
  fontSize: number;
}

interface Tag {
  callout: Callout;
  text: string;
  left: number;
  width: number;
}

const LEADER_HEIGHT = 8;
const TAG_GAP = 4;
const TAG_PADDING = 3;
const TAG_HEIGHT_EM = 1.7;

function createTag(callout: Callout, { width, fontSize }: CalloutArea): Tag {
  const { lengthMm, pieceCount, doorLabel } = callout;
  const prefix = `${lengthMm}${pieceCount > 1 ? ` ×${pieceCount}` : ''} · `;
  const labelWidth = width - 2 * TAG_PADDING - estimateTextWidth(prefix, fontSize);
  const text = prefix + ellipsizeText(doorLabel, fontSize, labelWidth);
  return { callout, text, left: 0, width: estimateTextWidth(text, fontSize) + 2 * TAG_PADDING };
}

/** Lays tags out like words in a paragraph. */
function wrapTags(tags: Tag[], width: number): Tag[][] {
  const rows: Tag[][] = [];
  let left = 0;
  for (const tag of tags) {
    if (rows.length === 0 || left + tag.width > width) {
      rows.push([]);
      left = 0;
    }
    rows.at(-1)?.push({ ...tag, left });
    left += tag.width + TAG_GAP;
  }
  return rows;
}

/** Moves each tag of a left-aligned row towards its pieces, as far as its neighbours allow. */
function alignWithAnchors(row: Tag[], width: number): Tag[] {
  let rightLimit = width;
  return row.reduceRight<Tag[]>((aligned, tag) => {
    const centeredLeft = Math.max(tag.callout.anchorX - tag.width / 2, tag.left);
    const left = Math.min(centeredLeft, rightLimit - tag.width);
    rightLimit = left - TAG_GAP;
    return [{ ...tag, left }, ...aligned];
  }, []);
}

function drawTag({ callout, text, left, width }: Tag, top: number, fontSize: number): Shape[] {
  const box = { left, top, right: left + width, bottom: top + fontSize * TAG_HEIGHT_EM };
  const y = top + fontSize * 1.22;
  return [
    { kind: 'path', data: traceBox(box), fill: callout.fill },
    { kind: 'text', text, x: left + width / 2, y, fontSize, isBold: true, fill: 'text' },
  ];
}

function drawLeaders(row: Tag[], top: number): Shape {
  const leaders = row.map(({ callout, left, width }) =>
    traceLine([callout.anchorX, top], [left + width / 2, top + LEADER_HEIGHT]),
  );
  return { kind: 'path', data: leaders.join(''), stroke: 'outline', strokeWidth: 0.75 };
}

/**
 * Draws `callouts` under a bar, in cutting order. One row gets leader lines; several rows do not,
 * because the lines would cross the text.
 */
export function drawCallouts(
  callouts: Callout[],
  area: CalloutArea,
): { shapes: Shape[]; height: number } {
  if (callouts.length === 0) return { shapes: [], height: 0 };

  const tags = callouts.map((callout) => createTag(callout, area));
  const wrappedRows = wrapTags(tags, area.width);
  const hasLeaders = wrappedRows.length === 1;
  const rows = wrappedRows.map((row) => (hasLeaders ? alignWithAnchors(row, area.width) : row));
  const rowPitch = area.fontSize * TAG_HEIGHT_EM + TAG_GAP;
  const shapes = rows.flatMap((row, rowIndex) => [
    ...(hasLeaders ? [drawLeaders(row, area.top)] : []),
    ...row.flatMap((tag) =>
      drawTag(tag, area.top + LEADER_HEIGHT + rowIndex * rowPitch, area.fontSize),
    ),
  ]);
  return { shapes, height: LEADER_HEIGHT + rows.length * rowPitch - TAG_GAP };
}
