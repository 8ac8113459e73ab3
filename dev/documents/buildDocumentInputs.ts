import type {
  CutMarkInput,
  CutPlanInput,
  DoorInput,
  ProjectInput,
  WorkshopInput,
} from '../../src/services/api/records';
import type { Catalog } from '../../src/services/calculation/catalog';
import { planProject } from '../../src/services/calculation/planning';
import { calculateProjectTotals, priceDoors } from '../../src/services/calculation/pricing';
import {
  buildOrdersInput,
  buildProductionInput,
  buildQuoteRevision,
  type DocumentInput,
  type DocumentKind,
} from '../../src/services/documents';

export interface ProjectRecords {
  workshop: WorkshopInput;
  catalog: Pick<Catalog, 'profiles'>;
  project: ProjectInput;
  doors: DoorInput[];
  cutPlans?: CutPlanInput[];
  cutMarks?: CutMarkInput[];
}

type DocumentInputs = { [Kind in DocumentKind]: Extract<DocumentInput, { kind: Kind }> };

const REVISION_ID = '00000000-0000-4000-8000-00000000a1b2';

/** Prices and plans a project as the Export screen does, without a store. */
export async function buildDocumentInputs(
  records: ProjectRecords,
  exportedAt: string,
): Promise<DocumentInputs> {
  const { workshop, project, doors } = records;
  const { plans } = await planProject(
    { projectId: project.id, cutPlans: [], cutMarks: [], ...records },
    { createdAt: exportedAt },
  );
  const { lines, subtotal } = await priceDoors({ doors, marginPct: project.marginPct });
  const totals = calculateProjectTotals({ subtotal, project, vatPct: workshop.vatPct });
  if (!totals) throw new Error(`project ${project.name} has a door without a price`);

  const revision = buildQuoteRevision({
    id: REVISION_ID,
    createdAt: exportedAt,
    language: 'vi',
    workshop,
    project,
    lines,
    totals,
  });
  const quote = { revision, logoDataUri: null };
  const source = { workshop, project, doors, plans, exportedAt };
  const production = buildProductionInput(source);
  return {
    quote: { kind: 'quote', quote },
    production: { kind: 'production', production },
    orders: { kind: 'orders', orders: buildOrdersInput(source) },
    full: { kind: 'full', production, quote },
  };
}
