import { readData, type Api } from '../api/client';
import { ApiError } from '../api/errors';
import type { Language } from '../api/records';
import type { components } from '../api/schema';
import type { PickedTextFile } from '../device/services';
import { MAX_REQUEST_BYTES } from '../limits';
import { findFieldProblem, SystemFileError } from './fileProblems';
import { findFormulaProblem } from './findFormulaProblem';
import { parseSystemFile } from './parseSystemFile';
import type { ImportPreview, SystemFile } from './systemFile';

export type LibrarySystemSummary = components['schemas']['LibrarySystemSummary'];

function checkFormulas(preview: ImportPreview): ImportPreview {
  const problem = findFormulaProblem(preview.file);
  if (problem) throw new SystemFileError(problem);
  return preview;
}

export async function fetchLibrarySystems(
  api: Api,
  language: Language,
): Promise<LibrarySystemSummary[]> {
  const { systems } = await readData(
    api.GET('/library/systems', { params: { query: { language } } }),
  );
  return systems;
}

export async function fetchLibraryPreview(
  api: Api,
  key: string,
  language: Language,
): Promise<ImportPreview> {
  const params = { path: { key }, query: { language } };
  return checkFormulas(await readData(api.GET('/library/systems/{key}', { params })));
}

/** Validates a shared file and stores nothing. A bad file rejects with `SystemFileError`. */
export async function fetchFilePreview(
  api: Api,
  pickedFile: PickedTextFile,
): Promise<ImportPreview> {
  if (pickedFile.sizeBytes > MAX_REQUEST_BYTES) throw new SystemFileError({ code: 'tooLarge' });
  const content = parseSystemFile(await pickedFile.readText());
  try {
    // The content is not known to be a `SystemFile` until the server has accepted it.
    const body = content as unknown as SystemFile;
    return checkFormulas(await readData(api.POST('/library/previews', { body })));
  } catch (error) {
    const problem = error instanceof ApiError && findFieldProblem(content, error.fields);
    throw problem ? new SystemFileError(problem) : error;
  }
}

/** Repeating a call with the same `systemId` changes nothing. */
export async function importSystem(
  api: Api,
  body: { systemId: string; file: SystemFile },
): Promise<void> {
  await api.POST('/library/imports', { body });
}
