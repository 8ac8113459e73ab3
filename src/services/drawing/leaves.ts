import type { Elevation, HingeSide } from '../api/records';
import {
  type Box,
  createCenteredBox,
  getCenter,
  getHeight,
  getWidth,
  traceBox,
  traceLine,
} from './geometry';

export interface Leaf {
  sash: Box;
  glass: Box;
}

/** Path data of what tells how the leaves open. */
export interface LeafSymbols {
  triangles: string[];
  arrows: string[];
  hardware: string[];
}

const HINGE_HEIGHT_FRACTIONS = { swing: [0.12, 0.3, 0.88], casement: [0.18, 0.82] };

function getStileWidth({ sash, glass }: Leaf): number {
  return glass.left - sash.left;
}

function getStileCenterX(leaf: Leaf, side: HingeSide): number {
  const offset = getStileWidth(leaf) / 2;
  return side === 'left' ? leaf.sash.left + offset : leaf.sash.right - offset;
}

function getOppositeSide(side: HingeSide): HingeSide {
  return side === 'left' ? 'right' : 'left';
}

function traceUprightHandle(leaf: Leaf, side: HingeSide): string {
  const stileWidth = getStileWidth(leaf);
  const height = Math.min(stileWidth * 2.4, getHeight(leaf.glass) / 3);
  const center = [getStileCenterX(leaf, side), getCenter(leaf.sash)[1]] as const;
  return traceBox(createCenteredBox(center, stileWidth * 0.36, height));
}

function traceLever(leaf: Leaf, side: HingeSide): string {
  const stileWidth = getStileWidth(leaf);
  const length = Math.min(stileWidth * 1.8, getWidth(leaf.glass) / 2);
  const x = getStileCenterX(leaf, side) + (side === 'left' ? length : -length) / 2;
  const y = getCenter(leaf.sash)[1] - stileWidth * 0.4;
  return traceBox(createCenteredBox([x, y], length, stileWidth * 0.3));
}

function traceHinges(leaf: Leaf, side: HingeSide, heightFractions: number[]): string[] {
  const stileWidth = getStileWidth(leaf);
  const height = Math.min(stileWidth * 1.4, getHeight(leaf.sash) / 10);
  return heightFractions.map((fraction) => {
    const y = leaf.sash.top + getHeight(leaf.sash) * fraction;
    return traceBox(createCenteredBox([leaf.sash[side], y], stileWidth * 0.34, height));
  });
}

/** The leaves meet in the middle. The one on `hingeSide` of that joint opens first. */
function traceSideHungLeaves(leaves: Leaf[], elevation: Elevation): LeafSymbols {
  const isLeftHung = elevation.hingeSide === 'left';
  const isDoor = elevation.opening === 'swing';
  const leftHungCount = isLeftHung ? Math.ceil(leaves.length / 2) : Math.floor(leaves.length / 2);
  const activeIndex = isLeftHung ? leftHungCount - 1 : leftHungCount;
  const symbols: LeafSymbols = { triangles: [], arrows: [], hardware: [] };

  leaves.forEach((leaf, index) => {
    const hingeSide = index < leftHungCount ? 'left' : 'right';
    const lockSide = getOppositeSide(hingeSide);
    const { glass } = leaf;
    symbols.triangles.push(
      traceLine(
        [glass[lockSide], glass.top],
        [glass[hingeSide], getCenter(glass)[1]],
        [glass[lockSide], glass.bottom],
      ),
    );
    // From outside, hinges show only on a leaf that opens outward.
    if (!elevation.opensInward) {
      const fractions = HINGE_HEIGHT_FRACTIONS[isDoor ? 'swing' : 'casement'];
      symbols.hardware.push(...traceHinges(leaf, hingeSide, fractions));
    }
    if (index === activeIndex) {
      symbols.hardware.push(traceUprightHandle(leaf, lockSide));
      if (isDoor) symbols.hardware.push(traceLever(leaf, lockSide));
    }
  });
  return symbols;
}

function traceAwningLeaves(leaves: Leaf[]): LeafSymbols {
  return {
    triangles: leaves.map(({ glass }) =>
      traceLine(
        [glass.left, glass.bottom],
        [getCenter(glass)[0], glass.top],
        [glass.right, glass.bottom],
      ),
    ),
    arrows: [],
    hardware: leaves.map((leaf) => {
      const railHeight = getStileWidth(leaf);
      const center = [getCenter(leaf.sash)[0], leaf.sash.bottom - railHeight / 2] as const;
      const width = Math.min(railHeight * 2.4, getWidth(leaf.glass) / 3);
      return traceBox(createCenteredBox(center, width, railHeight * 0.36));
    }),
  };
}

/** Up to three leaves open from the jambs; more open from the middle. Null for a leaf that stays. */
function getSlidingDirection(index: number, leafCount: number): HingeSide | null {
  const isOuterLeaf = index === 0 || index === leafCount - 1;
  const isInLeftHalf = index < leafCount / 2;
  if (leafCount <= 3) {
    if (!isOuterLeaf) return null;
    return isInLeftHalf ? 'right' : 'left';
  }
  if (isOuterLeaf) return null;
  return isInLeftHalf ? 'left' : 'right';
}

function traceArrow({ glass }: Leaf, direction: HingeSide, heightFraction: number): string {
  const sign = direction === 'right' ? 1 : -1;
  const length = Math.min(getWidth(glass) * 0.55, 44);
  const headSize = Math.min(length * 0.28, getHeight(glass) / 5, 6);
  const y = glass.top + getHeight(glass) * heightFraction;
  const tipX = getCenter(glass)[0] + (sign * length) / 2;
  const barbX = tipX - sign * headSize;
  return (
    traceLine([tipX - sign * length, y], [tipX, y]) +
    traceLine([barbX, y - headSize], [tipX, y], [barbX, y + headSize])
  );
}

function traceSlidingLeaves(leaves: Leaf[], hasMidrail: boolean): LeafSymbols {
  const symbols: LeafSymbols = { triangles: [], arrows: [], hardware: [] };
  leaves.forEach((leaf, index) => {
    const direction = getSlidingDirection(index, leaves.length);
    if (direction === null) return;
    symbols.arrows.push(traceArrow(leaf, direction, hasMidrail ? 0.25 : 0.5));
    symbols.hardware.push(traceUprightHandle(leaf, getOppositeSide(direction)));
  });
  return symbols;
}

export function traceLeafSymbols(leaves: Leaf[], elevation: Elevation): LeafSymbols {
  if (elevation.opening === 'sliding') return traceSlidingLeaves(leaves, elevation.hasMidrail);
  if (elevation.opening === 'awning') return traceAwningLeaves(leaves);
  return traceSideHungLeaves(leaves, elevation);
}
