/** Compares every Xingfa 55 model with the workshop's deduction table, restated in plain numbers. */
import * as fc from 'fast-check';

import { getLibraryModel, getLibrarySystem, loadLibrary } from './loadLibrary';
import { calculateCutList } from './referenceDoors';

const xingfa = getLibrarySystem(loadLibrary(), 'xingfa-55');
const modelKeys = Object.keys(xingfa.modelIdsByKey).filter((key) => !key.startsWith('sliding-3'));

const describeMitredCut = (code, lengthMm, count) => [`${code} ${lengthMm} 45/45`, count];
const describeSquareCut = (code, lengthMm, count) => [`${code} ${lengthMm} 90/90`, count];
const describeBead = (lengthMm, count) => describeSquareCut('C3295', lengthMm, count);
const describePane = (widthMm, heightMm, count) => [`glass ${widthMm}×${heightMm}`, count];
const describeRectangle = (code, widthMm, heightMm, count) => [
  describeMitredCut(code, widthMm, 2 * count),
  describeMitredCut(code, heightMm, 2 * count),
];

function listDoorPieces({ W, H, P, hasMidrail, opensInward }) {
  const w = Math.round((W - { 1: 82, 2: 90, 4: 100 }[P]) / P);
  const h = H - 49;
  const glazing = hasMidrail
    ? [
        describeSquareCut('C3203', w - 126, P),
        describePane(w - 142, Math.floor((h - 177) / 2), 2 * P),
        describeBead(w - 174, 4 * P),
        describeBead(Math.floor((h - 166) / 2), 4 * P),
      ]
    : [
        describePane(w - 142, h - 142, P),
        describeBead(w - 174, 2 * P),
        describeBead(h - 136, 2 * P),
      ];
  return [
    describeMitredCut('C3328', W, 1),
    [`C3328 ${H} 45/90`, 2],
    ...describeRectangle(opensInward ? 'C3332' : 'C3303', w, h, P),
    describeSquareCut('C22900', w - 61, P),
    describeSquareCut('C22903', h - 33, P - 1),
    ...glazing,
  ];
}

function listWindowPieces({ W, H, P }) {
  const w = Math.round((W - { 1: 50, 2: 58 }[P]) / P);
  const h = H - 50;
  return [
    ...describeRectangle('C3318', W, H, 1),
    ...describeRectangle('C3202', w, h, P),
    describeSquareCut('C22903', h - 67, P - 1),
    describeBead(w - 152, 2 * P),
    describeBead(h - 114, 2 * P),
    describePane(w - 120, h - 120, P),
  ];
}

function listSlidingPieces({ W, H, P }) {
  const w = Math.round(P === 2 ? (W - 14) / 2 : (W + 44) / 4);
  const h = H - 77;
  return [
    ...describeRectangle('D23151', W, H, 1),
    ...describeRectangle('D23156', w, h, P),
    describeSquareCut('D23157', h, P),
    describeSquareCut('D23158', h, P === 4 ? 1 : 0),
    describePane(w - 98, h - 98, P),
  ];
}

function listFixedPieces({ W, H, P }) {
  return [
    ...describeRectangle('C3209', W, H, 1),
    describeSquareCut('C3203', H - 52, P - 1),
    describeBead(Math.round((W - 100 - 68 * (P - 1)) / P), 2 * P),
    describeBead(H - 62, 2 * P),
    describePane(Math.round((W - 68 - 36 * (P - 1)) / P), H - 68, P),
  ];
}

function listDividedTransomPieces({ W, H, B1 }) {
  return [
    ...describeRectangle('C3209', W, H, 1),
    describeSquareCut('C3203', H - 52, 2),
    describeBead(H - 62, 6),
    describeBead(B1 - 50 - 34, 4),
    describeBead(W - 2 * B1 - 68, 2),
    describePane(B1 - 52, H - 68, 2),
    describePane(W - 2 * B1 - 36, H - 68, 1),
  ];
}

const LIST_PIECES_BY_FAMILY = {
  'swing-door': listDoorPieces,
  casement: listWindowPieces,
  awning: listWindowPieces,
  sliding: listSlidingPieces,
  fixed: listFixedPieces,
};

function buildExpectedCutList({ modelKey, widthMm: W, heightMm: H, parameters, opensInward }) {
  const [, family, panels] = /^(\D+)-(\d)/.exec(modelKey);
  const { H1 = H - 400, B1 = Math.round(W / 4) } = parameters;
  const hasTransom = modelKey.endsWith('transom');
  const pieces = LIST_PIECES_BY_FAMILY[family]({
    W,
    H: hasTransom ? H1 - 1 : H,
    P: Number(panels),
    hasMidrail: modelKey.includes('midrail'),
    opensInward,
  });
  if (hasTransom) {
    const listPieces = modelKey.includes('divided') ? listDividedTransomPieces : listFixedPieces;
    pieces.push(describeSquareCut('C3300', W, 1), ...listPieces({ W, H: H - H1 - 1, P: 1, B1 }));
  }
  const cutList = {};
  for (const [piece, count] of pieces) {
    if (count > 0) cutList[piece] = (cutList[piece] ?? 0) + count;
  }
  return cutList;
}

function generateDoor(modelKey) {
  const { minW, maxW, minH, maxH } = getLibraryModel(xingfa, modelKey);
  return fc
    .record({
      widthMm: fc.integer({ min: minW, max: maxW }),
      heightMm: fc.integer({ min: minH, max: maxH }),
      opensInward: fc.boolean(),
      offsetMm: fc.option(fc.integer({ min: 0, max: 100 })),
    })
    .map(({ offsetMm, ...size }) => {
      const H1 = size.heightMm - 400 + offsetMm;
      const B1 = Math.ceil(size.widthMm / 4) + offsetMm;
      return { modelKey, ...size, parameters: offsetMm === null ? {} : { H1, B1 } };
    });
}

test('has 39 models with complete figures', () => {
  expect(modelKeys).toHaveLength(39);
});

test.each(modelKeys)('%s follows the deduction table at any size', (modelKey) => {
  fc.assert(
    fc.property(generateDoor(modelKey), (door) => {
      expect(calculateCutList(xingfa, door)).toEqual(buildExpectedCutList(door));
    }),
    { seed: 55, numRuns: 40 },
  );
});
