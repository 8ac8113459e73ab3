import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ModelVariable } from '../../services/api/records';
import { createModelScope } from '../../services/calculation/door';
import { createVariableSchema } from '../../services/catalog/modelForm';
import { removeNamedItem } from '../../services/catalog/namedItems';
import { listDefinedNames } from '../../services/catalog/usage';
import { FormulaNameFields } from '../catalog/FormulaNameFields';
import { useZodForm } from '../ui';
import type { ModelPreview } from './editorTypes';
import { FormulaField } from './FormulaField';
import { FormulaSheet } from './FormulaSheet';
import { useFormulaKeys } from './useFormulaKeys';

interface VariableSheetProps {
  variable: ModelVariable;
  preview: ModelPreview;
  onDone: (variable: ModelVariable) => void;
  onClose: () => void;
}

export function VariableSheet({
  variable,
  preview,
  onDone,
  onClose,
}: VariableSheetProps): ReactElement {
  const { t } = useTranslation();
  const keys = useFormulaKeys();
  const model = {
    ...preview.model,
    variables: removeNamedItem(preview.model.variables, variable.name),
  };
  const form = useZodForm(
    createVariableSchema(listDefinedNames(preview.system, [model])),
    variable,
  );
  const [name, expr] = useWatch({ control: form.control, name: ['name', 'expr'] });
  // The scope includes the variable as typed, so that a cycle through it shows at once.
  const scope = createModelScope({
    ...preview,
    model: { ...model, variables: [...model.variables, { ...variable, name, expr }] },
  });
  const submitVariable = form.handleSubmit(onDone);

  return (
    <FormulaSheet
      title={t('models.values.variable')}
      preview={{ ...preview, model }}
      keys={keys}
      isDirty={form.formState.isDirty}
      onDone={submitVariable}
      onClose={onClose}
    >
      <FormulaNameFields form={form} next="expr" />
      <FormulaField
        form={form}
        name="expr"
        label={t('models.values.formula')}
        scope={scope}
        keys={keys}
        onSubmit={submitVariable}
      />
    </FormulaSheet>
  );
}
