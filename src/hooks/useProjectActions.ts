import { useTranslation } from 'react-i18next';

import type { Door, Project, ProjectStatus } from '../services/api/records';
import { formatCopyName } from '../services/i18n/formatNames';
import { duplicateProject } from '../services/projects/duplicateProject';
import { useEdits } from './useEdits';
import { useServices } from './useServices';

interface ProjectActions {
  setStatus: (status: ProjectStatus) => Promise<void>;
  /** Resolves with the id of the copy. */
  saveDuplicate: (doors: Door[]) => Promise<string>;
  deleteProject: () => Promise<void>;
  restoreProject: () => Promise<void>;
}

export function useProjectActions(project: Project): ProjectActions {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { saveRecords, deleteRecord, restoreRecord } = useEdits();
  return {
    setStatus: (status) =>
      saveRecords([
        { kind: 'projects', record: { ...project, status }, baseRevision: project.revision },
      ]),
    saveDuplicate: async (doors) => {
      const name = formatCopyName(project.name, t);
      const copy = duplicateProject({ project, doors, name, createId });
      await saveRecords([
        { kind: 'projects', record: copy.project, baseRevision: null },
        ...copy.doors.map((record) => ({ kind: 'doors' as const, record, baseRevision: null })),
      ]);
      return copy.project.id;
    },
    deleteProject: () => deleteRecord({ kind: 'projects', id: project.id }),
    restoreProject: () => restoreRecord({ kind: 'projects', id: project.id }),
  };
}
