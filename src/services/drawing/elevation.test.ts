import * as fc from 'fast-check';

import { buildElevation } from '../../../dev/testing/factories';
import { drawElevation } from '.';

const SIZE = { width: 302, height: 202 };

function getPoints(shape) {
  return [...shape.data.matchAll(/[ML]([^ ]+) ([^MLZ]+)/g)].map(([, x, y]) => [+x, +y]);
}

function drawShapes(overrides, options = {}) {
  return drawElevation(buildElevation(overrides), { ...SIZE, ...options }).shapes;
}

function getTrianglePoints(overrides) {
  return getPoints(drawShapes(overrides).find((shape) => shape.dashLengths));
}

function countSubpaths(shapes, fill) {
  return shapes.find((shape) => shape.fill === fill).data.split('M').length - 1;
}

function getTexts(shapes) {
  return shapes.filter((shape) => shape.kind === 'text').map((shape) => shape.text);
}

test('draws the frame to scale in the centre', () => {
  const [frame] = drawShapes({ widthMm: 1000, heightMm: 2000 });

  expect(frame.data).toBe('M101 1L201 1L201 201L101 201Z');
});

test.each([
  ['left', -1],
  ['right', 1],
])('points the triangle to a %s hinge', (hingeSide, direction) => {
  const [[baseX], [tipX]] = getTrianglePoints({ opening: 'swing', hingeSide });

  expect(Math.sign(tipX - baseX)).toBe(direction);
});

test("points an awning's triangle to the top", () => {
  const [[, baseY], [, tipY]] = getTrianglePoints({ opening: 'awning' });

  expect(tipY).toBeLessThan(baseY);
});

test('shows the hinges beside the handle only on a leaf that opens outward', () => {
  const countHardware = (opensInward) =>
    countSubpaths(drawShapes({ opening: 'casement', opensInward }), 'outline');

  expect([countHardware(false), countHardware(true)]).toEqual([3, 1]);
});

test('gives each leaf two panes with a mid-rail, and a divided transom three', () => {
  const shapes = drawShapes({
    opening: 'swing',
    leafCount: 2,
    hasMidrail: true,
    transomSplitMm: 1600,
    transomMullionsMm: [300, 900],
  });

  expect(countSubpaths(shapes, 'glass')).toBe(7);
});

test('dimensions the width, the height, the transom split and the mullions', () => {
  const shapes = drawShapes(
    { widthMm: 2800, transomSplitMm: 1600, transomMullionsMm: [700, 2100] },
    { showDimensions: true },
  );

  expect(getTexts(shapes)).toEqual(['2800', '2000', '1600', '700', '1400', '700']);
});

test('leaves out a transom above the height', () => {
  const shapes = drawShapes({ heightMm: 282, transomSplitMm: 2470 }, { showDimensions: true });

  expect(getTexts(shapes)).toEqual(['1200', '282']);
});

test.each([0, -5, NaN, Infinity])('draws nothing for a width of %p', (widthMm) => {
  expect(drawShapes({ widthMm })).toEqual([]);
});

test('keeps every point inside the drawing at any size', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 99_999 });
  const elevationArbitrary = fc.record({
    widthMm: lengthArbitrary,
    heightMm: lengthArbitrary,
    opening: fc.constantFrom('swing', 'casement', 'awning', 'sliding', 'fixed'),
    leafCount: fc.integer({ min: 0, max: 20 }),
    hasMidrail: fc.boolean(),
    transomSplitMm: fc.option(lengthArbitrary),
    transomMullionsMm: fc.array(lengthArbitrary, { maxLength: 3 }),
    hingeSide: fc.constantFrom('left', 'right'),
    opensInward: fc.boolean(),
  });
  const sizeArbitrary = fc.integer({ min: 1, max: 400 });

  const property = fc.property(
    elevationArbitrary,
    sizeArbitrary,
    fc.boolean(),
    (elevation, size, showDimensions) => {
      const { shapes } = drawElevation(elevation, { width: size, height: size, showDimensions });
      const coordinates = shapes
        .filter((shape) => shape.kind === 'path')
        .flatMap(getPoints)
        .flat();

      expect(coordinates.filter((value) => !(value >= 0 && value <= size))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 300 });
});
