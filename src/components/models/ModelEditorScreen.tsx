import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { findModelRecords } from '../../services/calculation/door';
import { duplicateModel } from '../../services/catalog/duplicate';
import { sortByName } from '../../services/catalog/listing';
import { createModel } from '../../services/catalog/newRecords';
import { formatCopyName } from '../../services/i18n/formatNames';
import { NotFoundState, Screen } from '../ui';
import type { OpenedModel } from './editorTypes';
import { ModelEditor } from './ModelEditor';

/** Edits the model `modelId`, a copy of the model `copyOf`, or a new model of `systemId`. */
export function ModelEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { modelId, copyOf, systemId } = useLocalSearchParams<{
    modelId?: string;
    copyOf?: string;
    systemId?: string;
  }>();
  const catalog = useCatalog();
  const { createId } = useServices();

  function openModel(): OpenedModel | null {
    if (modelId !== undefined) {
      const model = catalog.models[modelId];
      const system = model && catalog.systems[model.systemId];
      return model && system ? { model, system, baseRevision: model.revision } : null;
    }
    if (copyOf !== undefined) {
      const original = findModelRecords(catalog, copyOf);
      if (!original) return null;
      const model = {
        ...duplicateModel(original.model, createId),
        name: formatCopyName(original.model.name, t),
        active: true,
      };
      return { model, system: original.system, baseRevision: null };
    }
    const system = catalog.systems[systemId ?? ''] ?? sortByName(Object.values(catalog.systems))[0];
    return system
      ? { model: createModel(createId(), system.id), system, baseRevision: null }
      : null;
  }

  // Read once, so that a colleague's change never overwrites the form.
  const [openedModel] = useState(openModel);
  if (openedModel) return <ModelEditor openedModel={openedModel} />;
  return (
    <Screen title={t('models.title')} backHref="/models">
      <NotFoundState />
    </Screen>
  );
}
