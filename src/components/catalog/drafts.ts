import type { TFunction } from 'i18next';

import type { CatalogKind, InputByKind } from '../../services/api/kinds';
import type { ProfileSystem, SystemColor, SystemConstant } from '../../services/api/records';
import {
  createAccessory,
  createAccessorySet,
  createGlassType,
  createProfile,
} from '../../services/catalog/newRecords';
import type { CatalogSection, SupplySection } from './catalogSections';

/** What a form opens with. `baseRevision` is null for a new record. */
export type RecordDraft<Kind extends CatalogKind = CatalogKind> = {
  [K in Kind]: { kind: K; record: InputByKind[K]; baseRevision: number | null };
}[Kind];

interface SystemItemDraft<Kind, Item> {
  kind: Kind;
  system: ProfileSystem;
  item: Item;
  isNew: boolean;
}
export type ColorDraft = SystemItemDraft<'colors', SystemColor>;
export type ConstantDraft = SystemItemDraft<'constants', SystemConstant>;

export type Draft = RecordDraft<Exclude<CatalogKind, 'models'>> | ColorDraft | ConstantDraft;

export interface DraftSheetProps<SheetDraft> {
  draft: SheetDraft;
  onClose: () => void;
}

export function createSupplyDraft(kind: SupplySection, id: string, t: TFunction): Draft {
  switch (kind) {
    case 'glassTypes':
      return { kind, record: createGlassType(id), baseRevision: null };
    case 'accessories':
      return {
        kind,
        record: createAccessory(id, t('catalog.accessory.defaultUnit')),
        baseRevision: null,
      };
    case 'accessorySets':
      return { kind, record: createAccessorySet(id), baseRevision: null };
  }
}

export function createSectionDraft(
  kind: Exclude<CatalogSection, 'systems'>,
  system: ProfileSystem,
  id: string,
  t: TFunction,
): Draft {
  switch (kind) {
    case 'profiles':
      return { kind, record: createProfile(id, system), baseRevision: null };
    case 'colors':
      return { kind, system, item: { name: '', surchargePct: 0, active: true }, isNew: true };
    case 'constants':
      return {
        kind,
        system,
        item: { name: '', label: '', value: null, calibration: null },
        isNew: true,
      };
    default:
      return createSupplyDraft(kind, id, t);
  }
}

export function getDraftTitle(draft: Draft, t: TFunction): string {
  const isNew = 'isNew' in draft ? draft.isNew : draft.baseRevision === null;
  return t(`catalog.${isNew ? 'add' : 'edit'}.${draft.kind}`);
}
