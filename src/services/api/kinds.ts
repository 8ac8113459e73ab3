/** The kinds of synced record, named as the arrays of `GET /sync` are. */
import type * as api from './records';

export interface RecordByKind {
  workshop: api.Workshop;
  systems: api.ProfileSystem;
  profiles: api.Profile;
  glassTypes: api.GlassType;
  accessories: api.Accessory;
  accessorySets: api.AccessorySet;
  models: api.DoorModel;
  projects: api.Project;
  doors: api.Door;
  cutPlans: api.CutPlan;
  cutMarks: api.CutMark;
  quoteRevisions: api.QuoteRevision;
}

export interface InputByKind {
  workshop: api.WorkshopInput;
  systems: api.ProfileSystemInput;
  profiles: api.ProfileInput;
  glassTypes: api.GlassTypeInput;
  accessories: api.AccessoryInput;
  accessorySets: api.AccessorySetInput;
  models: api.DoorModelInput;
  projects: api.ProjectInput;
  doors: api.DoorInput;
  cutPlans: api.CutPlanInput;
  cutMarks: api.CutMarkInput & { id: string; projectId: string };
  quoteRevisions: api.QuoteRevisionInput;
}

/** A kind precedes the kinds that refer to it. */
export const CATALOG_KINDS = [
  'systems',
  'profiles',
  'glassTypes',
  'accessories',
  'accessorySets',
  'models',
] as const;
/** The device holds every record of these kinds. */
export const INDEX_KINDS = ['workshop', ...CATALOG_KINDS, 'projects'] as const;
/** The device holds these for recent projects only. */
export const CONTENT_KINDS = ['doors', 'cutPlans', 'cutMarks', 'quoteRevisions'] as const;
export const RECORD_KINDS = [...INDEX_KINDS, ...CONTENT_KINDS] as const;

export type CatalogKind = (typeof CATALOG_KINDS)[number];
export type IndexKind = (typeof INDEX_KINDS)[number];
export type ContentKind = (typeof CONTENT_KINDS)[number];
export type RecordKind = IndexKind | ContentKind;
/** The kinds that forms edit, under last write wins. */
export type EditableKind = IndexKind | 'doors';
export type DeletableKind = Exclude<EditableKind, 'workshop'>;

export type AnyRecord = RecordByKind[RecordKind];
export type AnyInput = InputByKind[RecordKind];

export function isCatalogKind(kind: RecordKind): kind is CatalogKind {
  return CATALOG_KINDS.some((catalogKind) => catalogKind === kind);
}

export function isContentKind(kind: RecordKind): kind is ContentKind {
  return CONTENT_KINDS.some((contentKind) => contentKind === kind);
}

/** Returns the project whose contents include `record`, or null for a record of the index. */
export function getProjectId(record: AnyInput): string | null {
  return 'projectId' in record ? record.projectId : null;
}
