import { loadLibrary } from '../../../dev/library/loadLibrary';
import {
  buildAccessory,
  buildCatalog,
  buildModel,
  buildProfile,
  buildRule,
  buildSystem,
} from '../../../dev/testing/factories';
import { createSystemFile } from './createSystemFile';
import { findFieldProblem } from './fileProblems';
import { findFormulaProblem } from './findFormulaProblem';
import { parseSystemFile } from './parseSystemFile';

function createFile(records = {}, includesPrices = false) {
  const catalog = buildCatalog(records);
  return createSystemFile({ catalog, system: catalog.systems['system-1'], includesPrices });
}

describe('createSystemFile', () => {
  const pricedRecords = {
    systems: [buildSystem({ colors: [{ name: 'Wood', surchargePct: 17, active: true }] })],
    models: [buildModel({ defaultAccessorySetId: 'accessory-set-1' })],
  };
  const listPrices = (file) => [
    file.profiles[0].price,
    file.glassTypes[0].pricePerM2,
    file.accessories[0].unitPrice,
    file.system.colors[0].surchargePct,
  ];

  test('leaves out every price and surcharge', () => {
    expect(listPrices(createFile(pricedRecords))).toEqual([null, null, null, 0]);
  });

  test('keeps the prices when asked to', () => {
    expect(listPrices(createFile(pricedRecords, true))).toEqual([100_000, 250_000, 80_000, 17]);
  });

  test('holds nothing that identifies the workshop', () => {
    const text = JSON.stringify(createFile({ models: [buildModel({ imageUri: '/uploads/1' })] }));

    expect(text).not.toMatch(/workshop|uploads|revision|updatedAt/);
  });

  test('leaves out other systems and unused accessories', () => {
    const file = createFile({
      profiles: [buildProfile(), buildProfile({ id: 'profile-2', systemId: 'system-2' })],
      accessories: [buildAccessory()],
    });

    expect([file.profiles.length, file.accessories.length, file.accessorySets.length]).toEqual([
      1, 0, 0,
    ]);
  });
});

describe('parseSystemFile', () => {
  const text = JSON.stringify(createFile(), null, 2);

  test('reads a file saved with a byte order mark and CRLF', () => {
    expect(parseSystemFile(`\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(createFile());
  });

  test.each([
    ['an empty file', '', { code: 'notJson' }],
    ['a file that is cut short', text.slice(0, 200), { code: 'notJson' }],
    ['other JSON', '[1, 2]', { code: 'notSystemFile' }],
    ['another format', '{"format": "export", "version": 1}', { code: 'notSystemFile' }],
    [
      'a later version',
      '{"format": "cuachuan-system", "version": 2}',
      { code: 'unsupportedVersion', version: 2 },
    ],
  ])('refuses %s', (_, badText, problem) => {
    expect(() => parseSystemFile(badText)).toThrow(expect.objectContaining({ problem }));
  });
});

describe('findFormulaProblem', () => {
  const missingConstant = { name: 'gap', label: '', value: null, calibration: null };
  const findProblem = (modelFields, constants = [missingConstant]) =>
    findFormulaProblem(
      createFile({ systems: [buildSystem({ constants })], models: [buildModel(modelFields)] }),
    );

  test('accepts every library system', () => {
    const problems = Object.values(loadLibrary()).map(({ file }) => findFormulaProblem(file));

    expect(problems).toEqual(Array(12).fill(null));
  });

  test.each([
    ['W - 45)', 'trailingInput'],
    ['W - X', 'unknownName'],
    ['W / (P - 1)', 'divisionByZero'],
  ])('names the model and part of %s', (lengthExpr, code) => {
    expect(findProblem({ rules: [buildRule({ lengthExpr })] })).toMatchObject({
      recordName: 'Fixed frame',
      formulaName: 'Rail',
      error: { code },
    });
  });

  test('checks the length of a part whose count is 0', () => {
    const rules = [buildRule({ lengthExpr: 'W -', countExpr: '0' })];

    expect(findProblem({ rules })).toMatchObject({ error: { code: 'unexpectedEnd' } });
  });

  test('finds a cycle behind a missing constant', () => {
    const variables = [{ name: 'a', label: '', expr: 'gap + a' }];

    expect(findProblem({ variables })).toMatchObject({ error: { code: 'cycle' } });
  });

  test('finds a variable that has the name of a constant', () => {
    const variables = [{ name: 'GAP', label: '', expr: 'W' }];

    expect(findProblem({ variables })).toMatchObject({ code: 'duplicateName', name: 'GAP' });
  });

  test('finds a name that the Door form could not hold', () => {
    const variables = [{ name: 'constructor', label: '', expr: 'W' }];

    expect(findProblem({ variables })).toMatchObject({ code: 'invalidField', path: 'constructor' });
  });

  test('checks the formulas of a calibration', () => {
    const calibration = { measurementExpr: 'W - gap', valueExpr: 'W - (measured' };

    expect(findProblem({}, [{ ...missingConstant, calibration }])).toMatchObject({
      formulaName: 'gap',
      error: { code: 'unclosedParenthesis' },
    });
  });
});

describe('findFieldProblem', () => {
  test('names the record that holds the field', () => {
    expect(findFieldProblem(createFile(), { 'profiles.0.kgPerM': ['min_value'] })).toEqual({
      code: 'invalidField',
      path: 'profiles.0.kgPerM',
      recordName: 'Frame',
      reason: 'outOfRange',
    });
  });
});
