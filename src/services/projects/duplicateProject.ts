import type { DoorInput, ProjectInput } from '../api/records';
import { releaseKeptLengths } from '../calculation/door';

/** Returns a draft copy. The discount was agreed for the original job, so the copy has none. */
export function duplicateProject(input: {
  project: ProjectInput;
  doors: DoorInput[];
  name: string;
  createId: () => string;
}): { project: ProjectInput; doors: DoorInput[] } {
  const { project, doors, name, createId } = input;
  const projectId = createId();
  return {
    project: { ...project, id: projectId, name, status: 'draft', discount: null },
    doors: doors.map((door) => ({ ...releaseKeptLengths(door), id: createId(), projectId })),
  };
}
