import { z } from 'zod';

import type { ProjectInput, ProjectStatus, WorkshopInput } from '../api/records';
import { createPercentSchema, createTextSchema } from '../forms';
import { MAX_NOTE_LENGTH } from '../limits';

export const PROJECT_STATUSES = [
  'draft',
  'quoted',
  'inProduction',
  'done',
] as const satisfies ProjectStatus[];

export const projectFormSchema = z.object({
  name: createTextSchema({ isRequired: true }),
  client: createTextSchema(),
  clientPhone: createTextSchema(),
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  marginPct: createPercentSchema(),
  status: z.enum(PROJECT_STATUSES),
});

export function createBlankProject(id: string, workshop: WorkshopInput): Required<ProjectInput> {
  return {
    id,
    name: '',
    client: '',
    clientPhone: '',
    note: '',
    marginPct: workshop.defaultMarginPct,
    status: 'draft',
    vatOn: false,
    discount: null,
    extraCharges: [],
  };
}
