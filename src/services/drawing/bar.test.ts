import * as fc from 'fast-check';

import { drawBar, renderSvg } from '.';
import { estimateTextWidth } from './textMetrics';

function buildPiece(lengthMm, doorLabel = 'D1', overrides = {}) {
  const angles = { startAngle: 90, endAngle: 90 };
  return {
    doorId: doorLabel,
    doorLabel,
    doorIndex: 0,
    partName: '',
    lengthMm,
    ...angles,
    ...overrides,
  };
}

function drawPieces(pieces, width = 330) {
  return drawBar({ stockLengthMm: 6000, kerfMm: 5, pieces }, { width });
}

function getLabels(drawing) {
  return drawing.shapes.filter((shape) => shape.kind === 'text');
}

function getTexts(drawing) {
  return getLabels(drawing).map((label) => label.text);
}

function getTextBox({ text, fontSize, x, y }) {
  const halfWidth = estimateTextWidth(text, fontSize) / 2;
  return { left: x - halfWidth, right: x + halfWidth, top: y - fontSize, bottom: y };
}

function areOverlapping(first, second) {
  const overlapsHorizontally = first.left < second.right && second.left < first.right;
  return overlapsHorizontally && first.top < second.bottom && second.top < first.bottom;
}

test('draws a piece to scale, leaning in only at its mitred end', () => {
  const { shapes } = drawPieces([buildPiece(3000, 'D1', { startAngle: 45 })], 600.75);

  expect(shapes[2].data).toBe('M8.38 0.38L300.38 0.38L300.38 41.63L0.38 41.63Z');
});

test('labels both 5800 and 60 on one bar', () => {
  const drawing = drawPieces([buildPiece(5800, 'D1'), buildPiece(60, 'D2')]);

  expect(getTexts(drawing)).toEqual(['5800', 'D1', '60 · D2']);
});

test('gives adjacent equal short pieces one label with their count', () => {
  const drawing = drawPieces([buildPiece(60), buildPiece(60), buildPiece(60, 'D2')]);

  expect(getTexts(drawing)).toEqual(['60 ×2 · D1', '60 · D2']);
});

test('moves a door label that is wider than its piece underneath, in full', () => {
  const drawing = drawPieces([buildPiece(1200, 'Cửa phòng ngủ tầng 2')]);

  expect(getTexts(drawing)).toEqual(['1200', '1200 · Cửa phòng ngủ tầng 2']);
});

test('escapes a door label in SVG text', () => {
  const svg = renderSvg(drawPieces([buildPiece(5800, 'D1 <trái> & "phải"')]));

  expect(svg).toContain('>D1 &lt;trái&gt; &amp; &quot;phải&quot;</text>');
});

test('never overlaps or clips labels', () => {
  const pieceArbitrary = fc
    .tuple(
      fc.integer({ min: 20, max: 1500 }),
      fc.string({ minLength: 1, maxLength: 80, size: 'max' }),
    )
    .map(([lengthMm, label]) => buildPiece(lengthMm, lengthMm % 2 === 0 ? label : 'D1'));
  const piecesArbitrary = fc
    .array(pieceArbitrary, { maxLength: 10 })
    .filter((pieces) => pieces.reduce((sumMm, piece) => sumMm + piece.lengthMm + 5, 0) <= 6000);

  const property = fc.property(
    piecesArbitrary,
    fc.integer({ min: 250, max: 700 }),
    (pieces, width) => {
      const drawing = drawPieces(pieces, width);
      const boxes = getLabels(drawing).map(getTextBox);

      expect(
        boxes.filter((box, index) =>
          boxes.slice(0, index).some((other) => areOverlapping(box, other)),
        ),
      ).toEqual([]);
      expect(
        boxes.filter((box) => box.left < 0 || box.right > width || box.bottom > drawing.height),
      ).toEqual([]);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 300 });
});
