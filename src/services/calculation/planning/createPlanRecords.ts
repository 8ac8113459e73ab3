import { v5 as uuidV5 } from 'uuid';

import { yieldToEventLoop } from '../../../utils';
import type { CutPlanInput, PlannedPiece } from '../../api/records';
import { getPieceKey } from './pieces';

export type PlanContent = Omit<CutPlanInput, 'id' | 'continuesPlanId'>;
type Segment = Pick<CutPlanInput, 'bars' | 'oversizePieces'>;

/** Changing this stops devices of different releases from deriving the same ids. */
const PLAN_ID_NAMESPACE = 'c1a7d0c2-5b0e-4f53-9a43-6f1d2b8e7a10';

/** Well under the 1 MB of a mutation and of a stored value, and quick to hash between frames. */
const MAX_SEGMENT_BYTES = 200_000;
const PIECE_FIELD_BYTES = 170;
const PATTERN_FIELD_BYTES = 80;
/** JSON writes a control character as `\u0000`; UTF-8 needs at most 3 bytes per code unit. */
const MAX_BYTES_PER_CODE_UNIT = 6;

function estimateBytes(pieces: readonly PlannedPiece[]): number {
  return pieces.reduce(
    (bytes, { doorLabel, partName }) =>
      bytes + PIECE_FIELD_BYTES + (doorLabel.length + partName.length) * MAX_BYTES_PER_CODE_UNIT,
    PATTERN_FIELD_BYTES,
  );
}

function splitIntoSegments(content: PlanContent): Segment[] {
  let segment: Segment = { bars: [], oversizePieces: [] };
  let segmentBytes = 0;
  const segments = [segment];
  const reserveSegment = (bytes: number): Segment => {
    if (segmentBytes > 0 && segmentBytes + bytes > MAX_SEGMENT_BYTES) {
      segment = { bars: [], oversizePieces: [] };
      segments.push(segment);
      segmentBytes = 0;
    }
    segmentBytes += bytes;
    return segment;
  };
  for (const pattern of content.bars) {
    reserveSegment(estimateBytes(pattern.pieces)).bars.push(pattern);
  }
  for (const piece of content.oversizePieces) {
    reserveSegment(estimateBytes([piece])).oversizePieces.push(piece);
  }
  return segments;
}

function serializeSegment({ bars, oversizePieces }: Segment): string {
  return JSON.stringify([
    bars.map((bar) => [bar.firstBarIndex, bar.barCount, bar.pieces.map(getPieceKey)]),
    oversizePieces.map((piece) => [piece.pieceCount, getPieceKey(piece)]),
  ]);
}

/** Hashes everything but the labels and the time, so that two offline devices get the same id. */
async function derivePlanId(content: PlanContent, segments: Segment[]): Promise<string> {
  const { projectId, profileId, color, sequence, stockLengthMm, kerfMm, endTrimMm } = content;
  const header = [projectId, profileId, color, sequence, stockLengthMm, kerfMm, endTrimMm];
  let id = uuidV5(JSON.stringify(header), PLAN_ID_NAMESPACE);
  for (const [index, segment] of segments.entries()) {
    if (index > 0) await yieldToEventLoop();
    id = uuidV5(serializeSegment(segment), id);
  }
  return id;
}

/**
 * Splits a plan into records of bounded size, in the order to store them. The first record comes
 * last, because it makes the plan current and no device may see a part of a current plan.
 */
export async function createPlanRecords(content: PlanContent): Promise<CutPlanInput[]> {
  const segments = splitIntoSegments(content);
  const planId = await derivePlanId(content, segments);
  return segments
    .map((segment, index) => ({
      ...content,
      ...segment,
      id: index === 0 ? planId : uuidV5(String(index), planId),
      continuesPlanId: index === 0 ? null : planId,
    }))
    .reverse();
}
