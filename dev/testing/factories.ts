/**
 * Record factories for tests. The defaults refer to each other by id and describe one fixed frame
 * of 1200 × 2000 mm: `W` × 2 and `H` × 2 at 45°, from 6000 mm bars with a 5 mm kerf.
 */
import type {
  Accessory,
  AccessorySet,
  CatalogSnapshot,
  CutPart,
  Door,
  DoorModel,
  DoorSpec,
  Elevation,
  GlassType,
  PartRule,
  Profile,
  ProfileSystem,
  Project,
  SyncFields,
  Workshop,
} from '../../src/services/api/records';
import type { Catalog } from '../../src/services/calculation/catalog';
import { createCatalog } from '../createCatalog';

export const TEST_TIME = '2026-01-05T02:00:00.000Z';

const SYNC_FIELDS: SyncFields = { workshopId: 'workshop-1', updatedAt: TEST_TIME, revision: 1 };

export function buildWorkshop(overrides: Partial<Workshop> = {}): Workshop {
  return {
    id: 'workshop-1',
    name: 'Test workshop',
    currency: 'VND',
    kerfMm: 5,
    endTrimMm: 0,
    wastePct: 0,
    defaultMarginPct: 20,
    labourPerM2: 0,
    vatPct: 8,
    address: '',
    phone: '',
    bankDetails: '',
    quoteTerms: '',
    quoteValidityDays: 7,
    logoUri: null,
    updatedAt: TEST_TIME,
    revision: 1,
    ...overrides,
  };
}

export function buildSystem(overrides: Partial<ProfileSystem> = {}): ProfileSystem {
  return {
    id: 'system-1',
    name: 'Test system',
    material: 'aluminum',
    active: true,
    constants: [],
    colors: [],
    source: '',
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile-1',
    systemId: 'system-1',
    code: 'F100',
    name: 'Frame',
    material: 'aluminum',
    stockLengthMm: 6000,
    kgPerM: 1,
    priceMode: 'perKg',
    price: 100_000,
    active: true,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildGlassType(overrides: Partial<GlassType> = {}): GlassType {
  return {
    id: 'glass-1',
    name: 'Tempered 8',
    thicknessMm: 8,
    pricePerM2: 250_000,
    active: true,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildAccessory(overrides: Partial<Accessory> = {}): Accessory {
  return {
    id: 'accessory-1',
    name: 'Hinge',
    unit: 'piece',
    unitPrice: 80_000,
    active: true,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildAccessorySet(overrides: Partial<AccessorySet> = {}): AccessorySet {
  return {
    id: 'accessory-set-1',
    name: 'Door hardware',
    items: [{ accessoryId: 'accessory-1', quantity: 3 }],
    active: true,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildRule(overrides: Partial<PartRule> = {}): PartRule {
  return {
    id: 'rule-1',
    kind: 'profile',
    refId: 'profile-1',
    partName: 'Rail',
    lengthExpr: 'W',
    widthExpr: '',
    heightExpr: '',
    countExpr: '2',
    startAngle: 45,
    endAngle: 45,
    ...overrides,
  };
}

export function buildModel(overrides: Partial<DoorModel> = {}): DoorModel {
  return {
    id: 'model-1',
    systemId: 'system-1',
    name: 'Fixed frame',
    type: 'fixed',
    panels: 1,
    minW: 200,
    maxW: 6000,
    minH: 200,
    maxH: 6000,
    imageUri: null,
    active: true,
    sortIndex: 0,
    parameters: [],
    variables: [],
    layout: {
      opening: 'fixed',
      hasMidrail: false,
      transomSplitExpr: null,
      transomMullionExprs: [],
    },
    defaultAccessorySetId: null,
    rules: [buildRule(), buildRule({ id: 'rule-2', partName: 'Jamb', lengthExpr: 'H' })],
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildElevation(overrides: Partial<Elevation> = {}): Elevation {
  return {
    widthMm: 1200,
    heightMm: 2000,
    opening: 'fixed',
    leafCount: 1,
    hasMidrail: false,
    transomSplitMm: null,
    transomMullionsMm: [],
    hingeSide: 'left',
    opensInward: false,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'project-1',
    name: 'Test project',
    client: '',
    clientPhone: '',
    note: '',
    marginPct: 20,
    status: 'draft',
    vatOn: false,
    discount: null,
    extraCharges: [],
    doorCount: 0,
    subtotal: 0,
    thumbnails: [],
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildDoorSpec(overrides: Partial<DoorSpec> = {}): DoorSpec {
  return {
    id: 'door-1',
    projectId: 'project-1',
    sortIndex: 0,
    label: 'D1',
    modelId: 'model-1',
    widthMm: 1200,
    heightMm: 2000,
    qty: 1,
    glassTypeId: null,
    color: '',
    parameters: {},
    accessorySetId: null,
    hingeSide: 'left',
    opensInward: false,
    note: '',
    priceOverride: null,
    ...overrides,
  };
}

export function buildCutPart(overrides: Partial<CutPart> = {}): CutPart {
  return {
    profileId: 'profile-1',
    partName: 'Rail',
    lengthMm: 1200,
    startAngle: 45,
    endAngle: 45,
    count: 2,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<CatalogSnapshot> = {}): CatalogSnapshot {
  const { id, code, name, material, stockLengthMm, kgPerM, priceMode, price } = buildProfile();
  return {
    modelName: 'Fixed frame',
    systemName: 'Test system',
    accessorySetName: null,
    accessorySetItems: [],
    formulaDigest: 'test-digest',
    keptFormulaDigest: null,
    profiles: [{ id, code, name, material, stockLengthMm, kgPerM, priceMode, price }],
    glassTypes: [],
    colorSurchargePct: 0,
    labourPerM2: 0,
    wastePct: 0,
    kerfMm: 5,
    endTrimMm: 0,
    ...overrides,
  };
}

/** A door with a literal result. Its default parts and elevation follow its width and height. */
export function buildDoor(overrides: Partial<Door> = {}): Door {
  const spec = buildDoorSpec(overrides);
  return {
    ...spec,
    parts: [
      buildCutPart({ lengthMm: spec.widthMm }),
      buildCutPart({ partName: 'Jamb', lengthMm: spec.heightMm }),
    ],
    panes: [],
    accessories: [],
    elevation: buildElevation({ widthMm: spec.widthMm, heightMm: spec.heightMm }),
    snapshot: buildSnapshot(),
    computedAt: TEST_TIME,
    cost: null,
    price: null,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export interface CatalogRecords {
  systems?: ProfileSystem[];
  profiles?: Profile[];
  glassTypes?: GlassType[];
  accessories?: Accessory[];
  accessorySets?: AccessorySet[];
  models?: DoorModel[];
}

/** Each kind that `records` leaves out holds that kind's one default record. */
export function buildCatalog(records: CatalogRecords = {}): Catalog {
  return createCatalog({
    systems: records.systems ?? [buildSystem()],
    profiles: records.profiles ?? [buildProfile()],
    glassTypes: records.glassTypes ?? [buildGlassType()],
    accessories: records.accessories ?? [buildAccessory()],
    accessorySets: records.accessorySets ?? [buildAccessorySet()],
    models: records.models ?? [buildModel()],
  });
}
