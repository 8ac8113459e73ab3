import { clamp } from '../../../utils';
import type { DoorModelInput, Elevation, OpeningKind } from '../../api/records';
import type { FormulaScope } from '../formula';
import { evaluateLength, UNUSED_OUTCOME, type FormulaOutcome } from './evaluateRule';
import {
  createModelScope,
  type ModelAtSize,
  type ModelFormulas,
  type SystemConstants,
} from './modelScope';

/** Proportions for thumbnails and test sizes. They never reach a cut list. */
const TYPICAL_LEAF_SIZES: Record<OpeningKind, { widthMm: number; heightMm: number }> = {
  swing: { widthMm: 800, heightMm: 2200 },
  casement: { widthMm: 700, heightMm: 1400 },
  awning: { widthMm: 700, heightMm: 700 },
  sliding: { widthMm: 700, heightMm: 1400 },
  fixed: { widthMm: 900, heightMm: 1600 },
};
const TYPICAL_TRANSOM_HEIGHT_MM = 400;
const FALLBACK_TRANSOM_SPLIT_RATIO = 0.8;

type SizedModel = ModelFormulas & Pick<DoorModelInput, 'minW' | 'maxW' | 'minH' | 'maxH'>;

export interface LayoutOutcome {
  transomSplit: FormulaOutcome;
  transomMullions: FormulaOutcome[];
  /** Whether the split and every mullion have a value inside the frame. */
  isLayoutValid: boolean;
  /** Always drawable: while the layout is invalid, it shows stand-in positions. */
  elevation: Elevation;
}

function getPositionMm({ value }: FormulaOutcome, sizeMm: number): number | null {
  return value !== null && value > 0 && value < sizeMm ? value : null;
}

export function evaluateLayout(input: ModelAtSize, scope: FormulaScope): LayoutOutcome {
  const { model, widthMm, heightMm, opensInward = false } = input;
  const { opening, hasMidrail, transomSplitExpr, transomMullionExprs } = model.layout;
  const hasTransom = transomSplitExpr !== null;
  const transomSplit = hasTransom ? evaluateLength(transomSplitExpr, scope) : UNUSED_OUTCOME;
  const transomMullions = hasTransom
    ? transomMullionExprs.map((expression) => evaluateLength(expression, scope))
    : [];
  const splitMm = getPositionMm(transomSplit, heightMm);
  const mullionsMm = transomMullions.map((mullion) => getPositionMm(mullion, widthMm));
  return {
    transomSplit,
    transomMullions,
    isLayoutValid: !hasTransom || (splitMm !== null && !mullionsMm.includes(null)),
    elevation: {
      widthMm,
      heightMm,
      opening,
      leafCount: model.panels,
      hasMidrail,
      transomSplitMm: hasTransom
        ? (splitMm ?? Math.round(heightMm * FALLBACK_TRANSOM_SPLIT_RATIO))
        : null,
      transomMullionsMm: mullionsMm.map(
        (mullionMm, index) =>
          mullionMm ?? Math.round((widthMm * (index + 1)) / (mullionsMm.length + 1)),
      ),
      hingeSide: 'left',
      opensInward,
    },
  };
}

/** A size within the model's range, for thumbnails and as the editor's first test size. */
export function getTypicalSize(model: SizedModel): { widthMm: number; heightMm: number } {
  const leafSize = TYPICAL_LEAF_SIZES[model.layout.opening];
  const transomHeightMm = model.layout.transomSplitExpr === null ? 0 : TYPICAL_TRANSOM_HEIGHT_MM;
  return {
    widthMm: clamp(leafSize.widthMm * model.panels, model.minW, model.maxW),
    heightMm: clamp(leafSize.heightMm + transomHeightMm, model.minH, model.maxH),
  };
}

/** The model's thumbnail. It needs none of the system's constants. */
export function getModelElevation(
  model: SizedModel,
  system: SystemConstants = { constants: [] },
): Elevation {
  const input = { model, system, ...getTypicalSize(model) };
  return evaluateLayout(input, createModelScope(input)).elevation;
}
