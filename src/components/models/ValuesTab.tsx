import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatFormulaError } from '../../hooks/useFormatFormulaError';
import type { ModelParameter, ModelVariable } from '../../services/api/records';
import {
  createModelScope,
  findDuplicateNames,
  type FormulaOutcome,
} from '../../services/calculation/door';
import { previewFormula } from '../../services/catalog/modelProblems';
import { putNamedItem, removeNamedItem } from '../../services/catalog/namedItems';
import { listDefinedNames } from '../../services/catalog/usage';
import { MAX_DOOR_SIZE_MM, MIN_DOOR_SIZE_MM } from '../../services/limits';
import type { EditorTabProps } from './editorTypes';
import { FormulaRow } from './FormulaRow';
import { FormulaSection } from './FormulaSection';
import { ParameterSheet } from './ParameterSheet';
import { ResultText } from './RuleResult';
import { useConfirmRemoval } from './useConfirmRemoval';
import { VariableSheet } from './VariableSheet';

const NEW_PARAMETER: ModelParameter = {
  name: '',
  label: '',
  defaultExpr: '',
  minMm: MIN_DOOR_SIZE_MM,
  maxMm: MAX_DOOR_SIZE_MM,
};
const NEW_VARIABLE: ModelVariable = { name: '', label: '', expr: '' };

export function ValuesTab({ preview, onChange }: EditorTabProps): ReactElement {
  const { t } = useTranslation();
  const formatFormulaError = useFormatFormulaError();
  const confirmRemoval = useConfirmRemoval();
  const [editedParameter, setEditedParameter] = useState<ModelParameter | null>(null);
  const [editedVariable, setEditedVariable] = useState<ModelVariable | null>(null);
  const { parameters, variables } = preview.model;
  const scope = createModelScope(preview);
  const duplicateNames = findDuplicateNames(listDefinedNames(preview.system, [preview.model]));

  function findError(name: string, { error }: FormulaOutcome): string | undefined {
    if (duplicateNames.includes(name)) return t('catalog.duplicateName');
    return error && error.code !== 'missingConstant' ? formatFormulaError(error) : undefined;
  }

  function renderParameter(parameter: ModelParameter): ReactElement {
    const { name, label, defaultExpr, minMm, maxMm } = parameter;
    const outcome = previewFormula(defaultExpr, scope);
    const isOutOfRange = outcome.value !== null && (outcome.value < minMm || outcome.value > maxMm);
    return (
      <FormulaRow
        key={name}
        title={label || name}
        subtitle={`${name} = ${defaultExpr}`}
        result={<ResultText text={outcome.value} />}
        error={
          isOutOfRange
            ? t('models.values.outOfRange', { min: minMm, max: maxMm })
            : findError(name, outcome)
        }
        onEdit={() => setEditedParameter(parameter)}
        onRemove={() =>
          confirmRemoval(name, () => onChange({ parameters: removeNamedItem(parameters, name) }))
        }
      />
    );
  }

  function renderVariable(variable: ModelVariable): ReactElement {
    const { name, label, expr } = variable;
    const outcome = previewFormula(expr, scope);
    return (
      <FormulaRow
        key={name}
        title={label || name}
        subtitle={`${name} = ${expr}`}
        result={<ResultText text={outcome.value} />}
        error={findError(name, outcome)}
        onEdit={() => setEditedVariable(variable)}
        onRemove={() =>
          confirmRemoval(name, () => onChange({ variables: removeNamedItem(variables, name) }))
        }
      />
    );
  }

  return (
    <>
      <FormulaSection
        title={t('models.values.parameters')}
        emptyMessage={t('models.values.parametersEmpty')}
        addLabel={t('models.values.addParameter')}
        onAdd={() => setEditedParameter(NEW_PARAMETER)}
      >
        {parameters.map(renderParameter)}
      </FormulaSection>
      <FormulaSection
        title={t('models.values.variables')}
        emptyMessage={t('models.values.variablesEmpty')}
        addLabel={t('models.values.addVariable')}
        onAdd={() => setEditedVariable(NEW_VARIABLE)}
      >
        {variables.map(renderVariable)}
      </FormulaSection>
      {editedParameter && (
        <ParameterSheet
          parameter={editedParameter}
          preview={preview}
          onClose={() => setEditedParameter(null)}
          onDone={(parameter) => {
            onChange({ parameters: putNamedItem(parameters, parameter, editedParameter.name) });
            setEditedParameter(null);
          }}
        />
      )}
      {editedVariable && (
        <VariableSheet
          variable={editedVariable}
          preview={preview}
          onClose={() => setEditedVariable(null)}
          onDone={(variable) => {
            onChange({ variables: putNamedItem(variables, variable, editedVariable.name) });
            setEditedVariable(null);
          }}
        />
      )}
    </>
  );
}
