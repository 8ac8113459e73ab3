import { normalizeSearchText } from '../../utils';

/** With the title and the suffix, this stays far below the 255 bytes of a file name. */
const MAX_PROJECT_NAME_LENGTH = 60;

/** Keeps ASCII letters and digits only, which every file system, chat app and printer accepts. */
export function toSlug(text: string): string {
  return normalizeSearchText(text).replace(/[^a-z0-9]+/g, '-');
}

/** Returns a name such as `bao-gia-nha-12-3-270110-a1b2.pdf`. */
export function createPdfFileName(parts: {
  title: string;
  projectName: string;
  suffix: string;
}): string {
  const projectSlug = toSlug(parts.projectName).slice(0, MAX_PROJECT_NAME_LENGTH);
  return `${toSlug([parts.title, projectSlug, parts.suffix].join(' '))}.pdf`;
}
