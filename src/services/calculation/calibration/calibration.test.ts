import {
  getLibraryModel,
  getLibrarySystem,
  loadLibrary,
} from '../../../../dev/library/loadLibrary';
import { calculateCutList } from '../../../../dev/library/referenceDoors';
import { calibrate, canOmitPart, getMeasurableConstants, omitParts, summarizeCalibration } from '.';

const library = loadLibrary('en');
const xingfa = getLibrarySystem(library, 'xingfa-55');
const blank = getLibrarySystem(library, 'other-aluminum');

const DOOR_V1 = { modelKey: 'swing-door-1', widthMm: 940, heightMm: 2200, opensInward: true };
const DOOR_V1_MEASUREMENTS_MM = {
  door1SashWidthDeduction: 858,
  doorSashHeightDeduction: 2151,
  doorGlassWidthDeduction: 716,
  doorGlassHeightDeduction: 2009,
  doorBeadWidthDeduction: 684,
  doorBeadHeightDeduction: 2015,
  doorCoverDeduction: 797,
};

function calibrateSystem(expanded, door, measurementsMm, modelOverrides = {}) {
  const { system } = expanded.file;
  const model = { ...getLibraryModel(expanded, door.modelKey), ...modelOverrides };
  const { constants, measurements } = calibrate({ ...door, model, system, measurementsMm });
  const file = { ...expanded.file, system: { ...system, constants } };
  return {
    calibrated: { ...expanded, file },
    summary: summarizeCalibration(expanded.file, file),
    errors: Object.fromEntries(
      measurements
        .filter(({ error }) => error)
        .map(({ constant, error }) => [constant.name, error]),
    ),
  };
}

function getConstant(expanded, name) {
  return expanded.file.system.constants.find((constant) => constant.name === name);
}

describe('calibrate', () => {
  test('gives the lengths of door V2 from a blank template and door V1', () => {
    const { calibrated } = calibrateSystem(blank, DOOR_V1, DOOR_V1_MEASUREMENTS_MM);

    expect(calculateCutList(calibrated, { ...DOOR_V1, widthMm: 810 })).toEqual({
      ' 810 45/45': 1,
      ' 2200 45/90': 2,
      ' 728 45/45': 2,
      ' 2151 45/45': 2,
      ' 2015 90/90': 2,
      ' 554 90/90': 2,
      ' 667 90/90': 1,
      'glass 586×2009': 1,
    });
  });

  test('sets only the constants that the model uses', () => {
    const { summary } = calibrateSystem(blank, DOOR_V1, {
      ...DOOR_V1_MEASUREMENTS_MM,
      windowSashHeightDeduction: 2150,
    });

    expect(summary.changes.map(({ name }) => name)).toEqual(Object.keys(DOOR_V1_MEASUREMENTS_MM));
  });

  test('changes no bead when the glass is 2 mm smaller', () => {
    const { calibrated } = calibrateSystem(xingfa, DOOR_V1, {
      doorGlassWidthDeduction: 714,
      doorGlassHeightDeduction: 2007,
    });

    expect(calculateCutList(calibrated, DOOR_V1)).toMatchObject({
      'glass 714×2007': 1,
      'C3295 684 90/90': 2,
      'C3295 2015 90/90': 2,
    });
  });

  test('measures the glass against the sash of the same sample', () => {
    const { summary } = calibrateSystem(xingfa, DOOR_V1, {
      doorGlassWidthDeduction: 716,
      door1SashWidthDeduction: 856,
    });

    expect(summary.changes).toMatchObject([
      { name: 'door1SashWidthDeduction', oldValue: 82, newValue: 84 },
      { name: 'doorGlassWidthDeduction', oldValue: 142, newValue: 140 },
    ]);
  });

  test('keeps a constant whose rounded length equals the measurement', () => {
    const door = { modelKey: 'swing-door-2', widthMm: 1401, heightMm: 2200 };

    const { summary } = calibrateSystem(xingfa, door, { door2SashWidthDeduction: 656 });

    expect(summary.changes).toEqual([]);
  });

  test('accepts sliding leaves that together are wider than the frame', () => {
    const door = { modelKey: 'sliding-3', widthMm: 2100, heightMm: 1400 };

    const { summary } = calibrateSystem(xingfa, door, { sliding3SashWidthDeduction: 720 });

    expect(summary.changes).toMatchObject([{ newValue: -60 }]);
  });

  test.each([
    ['a sash wider than its frame', 'door1SashWidthDeduction', 950, 440, 939],
    ['glass as wide as its sash', 'doorGlassWidthDeduction', 858, 358, 857],
    ['a height in centimetres', 'doorSashHeightDeduction', 215, 1700, 2199],
  ])('refuses %s', (_, name, measuredMm, minMm, maxMm) => {
    const { errors } = calibrateSystem(xingfa, DOOR_V1, { [name]: measuredMm });

    expect(errors).toEqual({ [name]: { code: 'impossible', minMm, maxMm } });
  });

  test('requires the measurement of a constant without a value', () => {
    const { door1SashWidthDeduction: _, ...measurementsMm } = DOOR_V1_MEASUREMENTS_MM;

    const { errors } = calibrateSystem(blank, DOOR_V1, measurementsMm);

    expect(errors).toEqual({ door1SashWidthDeduction: { code: 'required' } });
  });

  test('refuses a measurement that an edited formula would not reproduce', () => {
    const rules = getLibraryModel(xingfa, 'swing-door-1').rules.map((rule) =>
      rule.kind === 'glass' ? { ...rule, widthExpr: `${rule.widthExpr} - 3` } : rule,
    );

    const { errors } = calibrateSystem(
      xingfa,
      DOOR_V1,
      { doorGlassWidthDeduction: 714 },
      { rules },
    );

    expect(errors).toEqual({ doorGlassWidthDeduction: { code: 'notReproducible' } });
  });
});

describe('getMeasurableConstants', () => {
  test('lists the sash, then the glass, then the other parts', () => {
    const model = getLibraryModel(blank, 'swing-door-1');

    const names = getMeasurableConstants({ model, system: blank.file.system }).map((c) => c.name);

    expect(names).toEqual(Object.keys(DOOR_V1_MEASUREMENTS_MM));
  });
});

describe('summarizeCalibration', () => {
  test('names every model that a sample makes ready', () => {
    const door = { modelKey: 'sliding-3', widthMm: 2100, heightMm: 1400 };

    const { summary } = calibrateSystem(xingfa, door, { sliding3SashWidthDeduction: 720 });

    expect(summary.readyModels.map(({ name }) => name)).toEqual([
      'Sliding, 3 leaves',
      'Sliding, 3 leaves, transom',
      'Sliding, 3 leaves, divided transom',
    ]);
  });

  test('names every usable model whose lengths change', () => {
    const door = { modelKey: 'fixed-1', widthMm: 1000, heightMm: 1000 };

    const { summary } = calibrateSystem(xingfa, door, { fixedGlassHeightDeduction: 930 });

    // 3 fixed frames, and 12 doors, 8 windows and 4 sliding models with a transom.
    expect(summary.adjustedModels).toHaveLength(27);
  });
});

describe('omitParts', () => {
  test('removes the bottom cover from all 18 swing doors', () => {
    const { models } = omitParts(blank.file, [getConstant(blank, 'doorCoverDeduction')]);

    expect(models.filter((model) => !blank.file.models.includes(model))).toHaveLength(18);
    expect(JSON.stringify(models)).not.toContain('doorCoverDeduction');
  });

  test.each([
    ['other-aluminum', 'doorCoverDeduction', true],
    ['other-aluminum', 'door1SashWidthDeduction', false],
    ['other-aluminum', 'doorGlassWidthDeduction', false],
    ['upvc-swing', 'weldAllowance', false],
    ['xingfa-55', 'doorCoverDeduction', false],
  ])('canOmitPart of %s %s is %s', (systemKey, name, expected) => {
    const expanded = getLibrarySystem(library, systemKey);

    expect(canOmitPart(getConstant(expanded, name), expanded.file)).toBe(expected);
  });
});
