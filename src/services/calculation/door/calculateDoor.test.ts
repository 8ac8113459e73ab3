import {
  buildAccessory,
  buildCatalog,
  buildDoorSpec,
  buildGlassType,
  buildModel,
  buildRule,
  buildSystem,
  buildWorkshop,
} from '../../../../dev/testing/factories';
import { calculateDoor } from '.';

const GLASS_RULE = {
  kind: 'glass',
  refId: null,
  widthExpr: 'W-68',
  heightExpr: 'H-68',
  countExpr: '1',
};
const MISSING_CONSTANT = { name: 'gapMm', label: 'Sash gap', value: null, calibration: null };
const TRANSOM_MODEL = {
  parameters: [{ name: 'H1', label: 'Split', defaultExpr: 'H-400', minMm: 500, maxMm: 3000 }],
  layout: { opening: 'fixed', hasMidrail: false, transomSplitExpr: 'H1', transomMullionExprs: [] },
};

function calculateTestDoor({ spec = {}, rules, model = {}, system = {}, records = {} } = {}) {
  const modelRules = rules ? { rules: rules.map((rule) => buildRule(rule)) } : {};
  const catalog = buildCatalog({
    models: [buildModel({ ...model, ...modelRules })],
    systems: [buildSystem(system)],
    ...records,
  });
  return calculateDoor({ spec: buildDoorSpec(spec), catalog, workshop: buildWorkshop() });
}

describe('parts', () => {
  it('cuts 2 × 1200 and 2 × 2000 for a 1200 × 2000 fixed frame', () => {
    expect(calculateTestDoor().result.parts).toMatchObject([
      { partName: 'Rail', lengthMm: 1200, count: 2, startAngle: 45, endAngle: 45 },
      { partName: 'Jamb', lengthMm: 2000, count: 2, startAngle: 45, endAngle: 45 },
    ]);
  });

  it('omits a part with count 0 before evaluating its length', () => {
    const rules = [{ countExpr: 'P-2', lengthExpr: 'W/(P-2)' }];
    expect(calculateTestDoor({ model: { panels: 2 }, rules }).result.parts).toEqual([]);
  });

  it.each(['P/2', '1-P', '2+1/10000'])('refuses the count %s with 3 panels', (countExpr) => {
    expect(calculateTestDoor({ model: { panels: 3 }, rules: [{ countExpr }] })).toEqual({
      result: null,
      errors: [{ code: 'invalidPart', partName: 'Rail' }],
    });
  });

  it('refuses a part that is negative inside the size range', () => {
    const { errors } = calculateTestDoor({
      spec: { widthMm: 250 },
      rules: [{ lengthExpr: '(W-300)/2' }],
    });
    expect(errors).toEqual([{ code: 'invalidPart', partName: 'Rail' }]);
  });

  it('refuses a part that rounds to 0', () => {
    expect(calculateTestDoor({ rules: [{ lengthExpr: '0.4' }] }).result).toBeNull();
  });

  it('chooses a profile by opensInward', () => {
    const rules = [
      { partName: 'Inward sash', countExpr: '2*opensInward' },
      { partName: 'Outward sash', countExpr: '2*(1-opensInward)' },
    ];
    const { result } = calculateTestDoor({ spec: { opensInward: true }, rules });
    expect(result.parts.map((part) => part.partName)).toEqual(['Inward sash']);
  });

  it('names the part and the position of a formula error', () => {
    expect(calculateTestDoor({ rules: [{ lengthExpr: 'W-X' }] }).errors).toMatchObject([
      { code: 'formula', partName: 'Rail', error: { code: 'unknownName', position: 2 } },
    ]);
  });

  it('refuses a count of panes that no project can hold', () => {
    const { errors } = calculateTestDoor({ rules: [{ ...GLASS_RULE, countExpr: 'W*W*W*2' }] });
    expect(errors).toEqual([{ code: 'invalidPart', partName: 'Rail' }]);
  });

  it('refuses a part whose profile is not in the catalog', () => {
    expect(calculateTestDoor({ rules: [{ refId: 'deleted' }] }).errors).toEqual([
      { code: 'missingPartRecord', partName: 'Rail' },
    ]);
  });
});

describe('ranges', () => {
  it('reports the range error and the part error together', () => {
    const { errors } = calculateTestDoor({
      spec: { widthMm: 60 },
      rules: [{ lengthExpr: '(W-60)/2' }],
    });
    expect(errors).toEqual([
      { code: 'widthOutOfRange', minMm: 200, maxMm: 6000 },
      { code: 'invalidPart', partName: 'Rail' },
    ]);
  });

  it('stops at 6000 mm even when the model allows more', () => {
    const { errors } = calculateTestDoor({
      spec: { heightMm: 6500 },
      model: { minH: 900, maxH: 7000 },
    });
    expect(errors).toEqual([{ code: 'heightOutOfRange', minMm: 900, maxMm: 6000 }]);
  });

  it.each([0, 1000, 1.5])('refuses the quantity %d', (qty) => {
    expect(calculateTestDoor({ spec: { qty } }).errors).toEqual([{ code: 'quantityOutOfRange' }]);
  });
});

describe('constants', () => {
  const system = { constants: [MISSING_CONSTANT] };

  it('names a missing constant once', () => {
    const rules = [{ lengthExpr: 'W-gapMm' }, { partName: 'Jamb', lengthExpr: 'H-GAPMM' }];
    expect(calculateTestDoor({ system, rules }).errors).toEqual([
      { code: 'missingConstant', name: 'gapMm', label: 'Sash gap' },
    ]);
  });

  it('needs no constant of an omitted part', () => {
    const model = { variables: [{ name: 'sashMm', label: '', expr: 'W-gapMm' }] };
    const rules = [{}, { lengthExpr: 'sashMm', countExpr: 'P-1' }];
    expect(calculateTestDoor({ system, model, rules }).errors).toEqual([]);
  });
});

describe('parameters', () => {
  it('takes the default when the door sets no value', () => {
    expect(calculateTestDoor({ model: TRANSOM_MODEL }).result.elevation.transomSplitMm).toBe(1600);
  });

  it('takes the value that the door sets, whatever its case', () => {
    const { result } = calculateTestDoor({
      model: TRANSOM_MODEL,
      spec: { parameters: { h1: 1500 } },
    });
    expect(result.elevation.transomSplitMm).toBe(1500);
  });

  it('refuses a value outside its range', () => {
    const { errors } = calculateTestDoor({
      model: TRANSOM_MODEL,
      spec: { parameters: { H1: 400 } },
    });
    expect(errors).toMatchObject([{ code: 'parameterOutOfRange', name: 'H1', minMm: 500 }]);
  });

  it('refuses a transom split above the frame', () => {
    const { errors } = calculateTestDoor({
      model: TRANSOM_MODEL,
      spec: { parameters: { H1: 2500 } },
    });
    expect(errors).toEqual([{ code: 'invalidLayout' }]);
  });
});

describe('glass and accessories', () => {
  it("gives each pane the door's glass unless its rule fixes another", () => {
    const { result } = calculateTestDoor({
      spec: { glassTypeId: 'glass-1' },
      rules: [GLASS_RULE, { ...GLASS_RULE, refId: 'glass-2' }],
      records: { glassTypes: [buildGlassType(), buildGlassType({ id: 'glass-2' })] },
    });
    expect(result.panes).toMatchObject([
      { glassTypeId: 'glass-1', widthMm: 1132, heightMm: 1932, count: 1 },
      { glassTypeId: 'glass-2' },
    ]);
  });

  it("adds the model's accessories to the set's, with fractional quantities", () => {
    const { result } = calculateTestDoor({
      spec: { accessorySetId: 'accessory-set-1' },
      rules: [{ kind: 'accessory', refId: 'gasket', countExpr: 'W*H/1000000' }],
      records: {
        accessories: [buildAccessory(), buildAccessory({ id: 'gasket', name: 'Gasket' })],
      },
    });
    expect(result.accessories).toMatchObject([
      { name: 'Hinge', quantity: 3 },
      { name: 'Gasket', quantity: 2.4 },
    ]);
  });

  it("leaves out the model's default set when the door has none", () => {
    const { result } = calculateTestDoor({ model: { defaultAccessorySetId: 'accessory-set-1' } });
    expect(result.accessories).toEqual([]);
  });

  it('refuses a color that the system does not have', () => {
    expect(calculateTestDoor({ spec: { color: 'Gold' } }).errors).toEqual([
      { code: 'unknownColor', color: 'Gold' },
    ]);
  });
});
