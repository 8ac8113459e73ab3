import * as fc from 'fast-check';

import {
  calibrate,
  getMeasurableConstants,
  listReadyModels,
} from '../../src/services/calculation/calibration';
import { evaluateModel, getUsedConstants } from '../../src/services/calculation/door';
import { getLibraryModel, loadLibrary } from './loadLibrary';
import { calculateLibraryDoor } from './referenceDoors';

const library = loadLibrary();
const allModels = Object.entries(library).flatMap(([systemKey, expanded]) =>
  Object.keys(expanded.modelIdsByKey).map((modelKey) => ({
    systemKey,
    modelKey,
    expanded,
    system: expanded.file.system,
    model: getLibraryModel(expanded, modelKey),
  })),
);
const completeModels = allModels.filter(({ expanded, model }) =>
  listReadyModels(expanded.file).includes(model),
);

function checkAllowedSizes({ minW, maxW, minH, maxH }, checkSize) {
  const corners = [minW, maxW].flatMap((widthMm) =>
    [minH, maxH].map((heightMm) => [{ widthMm, heightMm, opensInward: false }]),
  );
  const size = fc.record({
    widthMm: fc.integer({ min: minW, max: maxW }),
    heightMm: fc.integer({ min: minH, max: maxH }),
    opensInward: fc.boolean(),
  });
  fc.assert(fc.property(size, checkSize), { seed: 3, numRuns: 40, examples: corners });
}

test('only the four systems from real sheets have complete models', () => {
  const countsBySystem = {};
  for (const { systemKey } of completeModels) {
    countsBySystem[systemKey] = (countsBySystem[systemKey] ?? 0) + 1;
  }

  expect(countsBySystem).toEqual({
    'xingfa-55': 39,
    'pmi-p55d': 6,
    'pmi-45': 1,
    'sunny-plast-sliding': 2,
  });
});

describe.each(completeModels)('$systemKey $modelKey', ({ expanded, system, model, modelKey }) => {
  test('has positive parts at every allowed size', () => {
    checkAllowedSizes(model, (size) => {
      const { result, errors } = calculateLibraryDoor(expanded, { modelKey, ...size });

      expect(errors).toEqual([]);
      expect(Math.min(...result.parts.map(({ lengthMm }) => lengthMm))).toBeGreaterThan(0);
    });
  });

  test('has panes that fit their sash or frame at every allowed size', () => {
    checkAllowedSizes(model, (size) => {
      const { panes } = calculateLibraryDoor(expanded, { modelKey, ...size }).result;
      const { variables } = evaluateModel({ model, system, ...size });
      const getLengthMm = (name) =>
        variables[model.variables.findIndex((variable) => variable.name === name)].value;
      const sashPanes = panes.filter(({ partName }) => partName === 'Kính cánh');
      const fixedPanes = panes.filter((pane) => !sashPanes.includes(pane));

      expect(panes).not.toEqual([]);
      for (const { widthMm, heightMm, count } of sashPanes) {
        expect(widthMm).toBeLessThan(getLengthMm('sashWidthMm'));
        expect((heightMm * count) / model.panels).toBeLessThan(getLengthMm('sashHeightMm'));
      }
      for (const { heightMm } of fixedPanes) {
        expect(heightMm).toBeLessThan(getLengthMm('fixedHeightMm'));
      }
      const fixedWidthMm = fixedPanes.reduce((sum, pane) => sum + pane.widthMm * pane.count, 0);
      expect(fixedWidthMm).toBeLessThan(size.widthMm);
    });
  });
});

test.each(allModels)(
  'one sample calibrates $systemKey $modelKey from blank',
  ({ system, model }) => {
    const size = { widthMm: model.maxW - 1, heightMm: model.maxH - 1 };
    // Each length is derived from a distinct value, so that no two constants can be confused.
    const sourceSystem = {
      constants: system.constants.map((constant, index) => ({
        ...constant,
        value: constant.name === 'weldAllowance' ? 5 : 21 + index,
      })),
    };
    const blankSystem = { constants: system.constants.map((item) => ({ ...item, value: null })) };
    const { measurements } = calibrate({
      model,
      system: sourceSystem,
      ...size,
      measurementsMm: {},
    });
    const measurementsMm = Object.fromEntries(
      measurements.map(({ constant, lengthMm }) => [constant.name, lengthMm]),
    );

    const calibration = calibrate({ model, system: blankSystem, ...size, measurementsMm });

    expect(getMeasurableConstants({ model, system })).toHaveLength(
      getUsedConstants(model, system).length,
    );
    expect(calibration.measurements.filter(({ error }) => error !== null)).toEqual([]);
    expect(evaluateModel({ model, system: calibration, ...size }).rules).toEqual(
      evaluateModel({ model, system: sourceSystem, ...size }).rules,
    );
  },
);
