import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import type { ModelParameter } from '../../services/api/records';
import { createModelScope } from '../../services/calculation/door';
import { createParameterSchema } from '../../services/catalog/modelForm';
import { removeNamedItem } from '../../services/catalog/namedItems';
import { listDefinedNames } from '../../services/catalog/usage';
import { FormulaNameFields } from '../catalog/FormulaNameFields';
import { FormNumberField, Row, useZodForm } from '../ui';
import type { ModelPreview } from './editorTypes';
import { FormulaField } from './FormulaField';
import { FormulaSheet } from './FormulaSheet';
import { useFormulaKeys } from './useFormulaKeys';

interface ParameterSheetProps {
  parameter: ModelParameter;
  preview: ModelPreview;
  onDone: (parameter: ModelParameter) => void;
  onClose: () => void;
}

export function ParameterSheet({
  parameter,
  preview,
  onDone,
  onClose,
}: ParameterSheetProps): ReactElement {
  const { t } = useTranslation();
  const keys = useFormulaKeys();
  // Doors store their values by parameter name, so a rename would reset them to the default.
  const savedModel = useCatalog().models[preview.model.id];
  const isSaved = savedModel?.parameters.some(({ name }) => name === parameter.name);
  const model = {
    ...preview.model,
    parameters: removeNamedItem(preview.model.parameters, parameter.name),
  };
  const form = useZodForm(createParameterSchema(listDefinedNames(preview.system, [model])), {
    ...parameter,
    minMm: String(parameter.minMm),
    maxMm: String(parameter.maxMm),
  });
  const [name, defaultExpr] = useWatch({ control: form.control, name: ['name', 'defaultExpr'] });
  // The scope includes the parameter as typed, so that a cycle through it shows at once.
  const scope = createModelScope({
    ...preview,
    model: { ...model, parameters: [...model.parameters, { ...parameter, name, defaultExpr }] },
  });
  const submitParameter = form.handleSubmit(onDone);

  return (
    <FormulaSheet
      title={t('models.values.parameter')}
      preview={{ ...preview, model }}
      keys={keys}
      isDirty={form.formState.isDirty}
      onDone={submitParameter}
      onClose={onClose}
    >
      <FormulaNameFields
        form={form}
        next="defaultExpr"
        lockReason={isSaved ? t('models.values.nameLocked') : undefined}
      />
      <FormulaField
        form={form}
        name="defaultExpr"
        label={t('models.values.defaultValue')}
        scope={scope}
        keys={keys}
        next="minMm"
      />
      <Row align="flex-start">
        <FormNumberField
          form={form}
          name="minMm"
          kind="length"
          label={t('models.values.minimum')}
          suffix="mm"
          next="maxMm"
          style={styles.half}
        />
        <FormNumberField
          form={form}
          name="maxMm"
          kind="length"
          label={t('models.values.maximum')}
          suffix="mm"
          onSubmit={submitParameter}
          style={styles.half}
        />
      </Row>
    </FormulaSheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
