import { v4 as createUuid } from 'uuid';

import type {
  DoorInput,
  DoorSpec,
  ProjectInput,
  WorkshopInput,
} from '../../src/services/api/records';
import type { Catalog } from '../../src/services/calculation/catalog';
import { calculateDoor } from '../../src/services/calculation/door';
import { priceDoors } from '../../src/services/calculation/pricing';
import { createBlankProject } from '../../src/services/projects/projectForm';

export type DoorPlan = Partial<DoorSpec> & { modelKey: string; widthMm: number; heightMm: number };
export type ProjectPlan = Partial<ProjectInput> & { name: string; doors: DoorPlan[] };

export interface WorkshopData {
  workshop: WorkshopInput;
  catalog: Catalog;
  modelIdsByKey: Record<string, string>;
}

export interface BuiltProject {
  project: Required<ProjectInput>;
  doors: DoorInput[];
}

function createDoorSpec(
  data: WorkshopData,
  projectId: string,
  plan: DoorPlan,
  index: number,
): DoorSpec {
  const { modelKey, ...overrides } = plan;
  const model = data.catalog.models[data.modelIdsByKey[modelKey] ?? ''];
  if (!model) throw new Error(`The catalog has no model with the key "${modelKey}".`);
  const glassTypes = Object.values(data.catalog.glassTypes);
  const [thinnestGlass] = glassTypes.sort((a, b) => (a.thicknessMm ?? 0) - (b.thicknessMm ?? 0));
  return {
    id: createUuid(),
    projectId,
    sortIndex: index,
    label: `D${index + 1}`,
    modelId: model.id,
    qty: 1,
    glassTypeId: thinnestGlass?.id ?? null,
    color: data.catalog.systems[model.systemId]?.colors[0]?.name ?? '',
    parameters: {},
    accessorySetId: model.defaultAccessorySetId,
    hingeSide: 'left',
    opensInward: false,
    note: '',
    priceOverride: null,
    ...overrides,
  };
}

/** Calculates and prices a project's doors with the app's own code. */
export async function buildProject(data: WorkshopData, plan: ProjectPlan): Promise<BuiltProject> {
  const { doors: doorPlans, ...overrides } = plan;
  const project = { ...createBlankProject(createUuid(), data.workshop), ...overrides };
  const doors = doorPlans.map((doorPlan, index) => {
    const spec = createDoorSpec(data, project.id, doorPlan, index);
    const { result, errors } = calculateDoor({ spec, ...data });
    if (!result) throw new Error(`Door ${spec.label} is invalid: ${JSON.stringify(errors)}`);
    return { ...spec, ...result };
  });
  const { lines } = await priceDoors({ doors, marginPct: project.marginPct });
  const computedAt = new Date().toISOString();
  return {
    project,
    doors: lines.map(({ door, cost, price }) => ({ ...door, cost, price, computedAt })),
  };
}
