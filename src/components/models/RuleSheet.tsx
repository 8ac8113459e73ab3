import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import type { CutAngle, PartRule } from '../../services/api/records';
import { createModelScope, getGlassLabel } from '../../services/calculation/door';
import { listSelectable, listSystemRecords } from '../../services/catalog/listing';
import { createRuleSchema, RULE_FORMULA_FIELDS } from '../../services/catalog/modelForm';
import { joinDetails } from '../../utils';
import {
  Column,
  FormSegmentedControl,
  FormSelect,
  FormTextField,
  Row,
  useZodForm,
  type Option,
} from '../ui';
import type { ModelPreview } from './editorTypes';
import { FormulaField } from './FormulaField';
import { FormulaSheet } from './FormulaSheet';
import { useFormulaKeys } from './useFormulaKeys';

const ANGLE_OPTIONS: Option<CutAngle>[] = [
  { value: 45, label: '45°' },
  { value: 90, label: '90°' },
];

interface RuleSheetProps {
  rule: PartRule;
  preview: ModelPreview;
  onDone: (rule: PartRule) => void;
  onClose: () => void;
}

export function RuleSheet({ rule, preview, onDone, onClose }: RuleSheetProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const keys = useFormulaKeys();
  const { kind } = rule;
  const form = useZodForm(createRuleSchema(kind), rule);
  const refId = useWatch({ control: form.control, name: 'refId' });
  const scope = createModelScope(preview);
  const formulaFields = RULE_FORMULA_FIELDS[kind];
  const submitRule = form.handleSubmit(onDone);

  function listRecordOptions(): Option<string | null>[] {
    if (kind === 'profile') {
      return listSelectable(listSystemRecords(catalog.profiles, preview.system.id), refId).map(
        ({ id, code, name }) => ({ value: id, label: joinDetails([code, name]) }),
      );
    }
    if (kind === 'accessory') {
      return listSelectable(Object.values(catalog.accessories), refId).map(({ id, name }) => ({
        value: id,
        label: name,
      }));
    }
    const glassOptions = listSelectable(Object.values(catalog.glassTypes), refId).map(
      (glassType) => ({ value: glassType.id, label: getGlassLabel(glassType) }),
    );
    return [{ value: null, label: t('models.rules.doorGlass') }, ...glassOptions];
  }

  return (
    <FormulaSheet
      title={t(`models.rules.kinds.${kind}`)}
      preview={preview}
      keys={keys}
      isDirty={form.formState.isDirty}
      onDone={submitRule}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="partName"
        label={t('models.rules.partName')}
        next={formulaFields[0]}
      />
      <FormSelect
        form={form}
        name="refId"
        label={t(`models.rules.records.${kind}`)}
        options={listRecordOptions()}
        emptyMessage={t(
          kind === 'profile' ? 'models.rules.noProfiles' : 'models.rules.noAccessories',
        )}
      />
      {formulaFields.map((field, index) => (
        <FormulaField
          key={field}
          form={form}
          name={field}
          label={t(`models.rules.fields.${field}`)}
          scope={scope}
          keys={keys}
          isCount={field === 'countExpr'}
          next={formulaFields[index + 1]}
        />
      ))}
      {kind === 'profile' && (
        <Row>
          <Column fill>
            <FormSegmentedControl
              form={form}
              name="startAngle"
              label={t('models.rules.startAngle')}
              options={ANGLE_OPTIONS}
            />
          </Column>
          <Column fill>
            <FormSegmentedControl
              form={form}
              name="endAngle"
              label={t('models.rules.endAngle')}
              options={ANGLE_OPTIONS}
            />
          </Column>
        </Row>
      )}
    </FormulaSheet>
  );
}
