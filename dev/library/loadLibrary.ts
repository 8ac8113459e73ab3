import type { DoorModelInput, Language } from '../../src/services/api/records';
import type { SystemFile } from '../../src/services/library/systemFile';
import { runPython } from '../server/django';

export interface ExpandedSystem {
  isTemplate: boolean;
  modelIdsByKey: Record<string, string>;
  file: SystemFile;
}

export type ExpandedLibrary = Record<string, ExpandedSystem>;

/** Runs the server's own expansion. It needs the server's packages, but no database. */
export function loadLibrary(language: Language = 'vi'): ExpandedLibrary {
  return JSON.parse(runPython(['manage.py', 'expand_library', '--language', language]));
}

export function getLibrarySystem(library: ExpandedLibrary, systemKey: string): ExpandedSystem {
  const system = library[systemKey];
  if (!system) throw new Error(`The library has no system "${systemKey}".`);
  return system;
}

export function getLibraryModel(system: ExpandedSystem, modelKey: string): DoorModelInput {
  const model = system.file.models.find(({ id }) => id === system.modelIdsByKey[modelKey]);
  if (!model) throw new Error(`${system.file.system.name} has no model "${modelKey}".`);
  return model;
}
