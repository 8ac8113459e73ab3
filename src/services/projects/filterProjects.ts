import { normalizeSearchText } from '../../utils';
import type { Project, ProjectStatus } from '../api/records';

export interface ProjectFilter {
  query: string;
  /** Null matches every status. */
  status: ProjectStatus | null;
}

/** Records are immutable, so each is normalized once and not on every keystroke. */
const searchTexts = new WeakMap<Project, string>();

function getSearchText(project: Project): string {
  let text = searchTexts.get(project);
  if (text === undefined) {
    const { name, client, clientPhone, note } = project;
    text = normalizeSearchText(`${name} ${client} ${clientPhone.replace(/\D/g, '')} ${note}`);
    searchTexts.set(project, text);
  }
  return text;
}

/** Returns the projects that hold every word of `query`, in any order. */
export function filterProjects(projects: Project[], { query, status }: ProjectFilter): Project[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  return projects.filter(
    (project) =>
      (status === null || project.status === status) &&
      words.every((word) => getSearchText(project).includes(word)),
  );
}
