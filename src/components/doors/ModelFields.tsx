import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import type { ModelRecords } from '../../services/calculation/door';
import { filterModels, listSelectable } from '../../services/catalog/listing';
import { findEquivalentModel, listActiveModels } from '../../services/doors/modelOptions';
import { Select } from '../ui';

interface ModelFieldsProps {
  records: ModelRecords;
  onChange: (modelId: string) => void;
}

export function ModelFields({ records, onChange }: ModelFieldsProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { model, system } = records;
  const models = [model, ...listActiveModels(catalog).filter(({ id }) => id !== model.id)];
  const systems = listSelectable(Object.values(catalog.systems), system.id).filter(({ id }) =>
    models.some(({ systemId }) => systemId === id),
  );
  const listModels = (systemId: string): typeof models =>
    filterModels(models, catalog.systems, { systemId, type: null, query: '' });

  return (
    <>
      <Select
        label={t('models.system')}
        options={systems.map(({ id, name }) => ({ value: id, label: name }))}
        value={system.id}
        onChange={(systemId) => onChange(findEquivalentModel(model, listModels(systemId)).id)}
      />
      <Select
        label={t('doors.options.model')}
        options={listModels(system.id).map(({ id, name }) => ({ value: id, label: name }))}
        value={model.id}
        onChange={onChange}
      />
    </>
  );
}
