import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useEdits, type RecordEdit } from '../../hooks/useEdits';
import { useServices } from '../../hooks/useServices';
import type { ProfileSystemInput } from '../../services/api/records';
import { duplicateSystem } from '../../services/catalog/duplicate';
import { formatCopyName } from '../../services/i18n/formatNames';
import { useToast } from '../ui';

/** Returns a function that stores a copy of a system and opens it. */
export function useDuplicateSystem(): (original: ProfileSystemInput) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const catalog = useCatalog();
  const { createId } = useServices();
  const { saveRecords } = useEdits();
  return async (original) => {
    const name = formatCopyName(original.name, t);
    const { system, profiles, models } = duplicateSystem({ ...original, name }, catalog, createId);
    await saveRecords([
      { kind: 'systems', record: system, baseRevision: null },
      ...profiles.map((record): RecordEdit => ({ kind: 'profiles', record, baseRevision: null })),
      ...models.map((record): RecordEdit => ({ kind: 'models', record, baseRevision: null })),
    ]);
    router.replace(`/systems/${system.id}`);
    toast.show({ message: t('catalog.system.duplicated', { name }) });
  };
}
