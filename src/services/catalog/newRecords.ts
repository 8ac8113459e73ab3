/** The values that the forms of new catalog records start with. */
import type {
  AccessoryInput,
  AccessorySetInput,
  DoorModelInput,
  GlassTypeInput,
  ModelType,
  OpeningKind,
  PartRule,
  ProfileInput,
  ProfileSystemInput,
} from '../api/records';
import { MAX_DOOR_SIZE_MM, MIN_DOOR_SIZE_MM } from '../limits';

const DEFAULT_STOCK_LENGTH_MM = 6000;

export const DEFAULT_OPENINGS: Record<ModelType, OpeningKind> = {
  swing: 'swing',
  sliding: 'sliding',
  window: 'casement',
  fixed: 'fixed',
};

export function createSystem(id: string): ProfileSystemInput {
  return {
    id,
    name: '',
    material: 'aluminum',
    active: true,
    constants: [],
    colors: [],
    source: '',
  };
}

export function createProfile(id: string, system: ProfileSystemInput): ProfileInput {
  return {
    id,
    systemId: system.id,
    code: '',
    name: '',
    material: system.material,
    stockLengthMm: DEFAULT_STOCK_LENGTH_MM,
    kgPerM: null,
    priceMode: system.material === 'upvc' ? 'perBar' : 'perKg',
    price: null,
    active: true,
  };
}

export function createGlassType(id: string): GlassTypeInput {
  return { id, name: '', thicknessMm: null, pricePerM2: null, active: true };
}

export function createAccessory(id: string, unit: string): AccessoryInput {
  return { id, name: '', unit, unitPrice: null, active: true };
}

export function createAccessorySet(id: string): AccessorySetInput {
  return { id, name: '', items: [], active: true };
}

export function createModel(id: string, systemId: string): DoorModelInput {
  return {
    id,
    systemId,
    name: '',
    type: 'swing',
    panels: 1,
    minW: MIN_DOOR_SIZE_MM,
    maxW: MAX_DOOR_SIZE_MM,
    minH: MIN_DOOR_SIZE_MM,
    maxH: MAX_DOOR_SIZE_MM,
    imageUri: null,
    active: true,
    sortIndex: 0,
    parameters: [],
    variables: [],
    layout: {
      opening: DEFAULT_OPENINGS.swing,
      hasMidrail: false,
      transomSplitExpr: null,
      transomMullionExprs: [],
    },
    defaultAccessorySetId: null,
    rules: [],
  };
}

export function createRule(id: string, kind: PartRule['kind'], refId: string | null): PartRule {
  const angle = kind === 'profile' ? 45 : 90;
  return {
    id,
    kind,
    refId,
    partName: '',
    lengthExpr: '',
    widthExpr: '',
    heightExpr: '',
    countExpr: '1',
    startAngle: angle,
    endAngle: angle,
  };
}
