import type { ReactElement } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ASCII_INPUT_PROPS, FormTextField } from '../ui';

interface NamedValues {
  label: string;
  name: string;
}

interface FormulaNameFieldsProps<Values extends NamedValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The field after the name. */
  next: FieldPath<Values>;
  /** Makes the name read-only, and is shown under it. */
  lockReason?: string;
  autoFocus?: boolean;
}

/** The description of a constant, parameter or variable, and its name in formulas. */
export function FormulaNameFields<Values extends NamedValues, Output>({
  form,
  next,
  lockReason,
  autoFocus,
}: FormulaNameFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  // TypeScript cannot resolve the paths of a generic type.
  const labelPath = 'label' as FieldPath<Values>;
  const namePath = 'name' as FieldPath<Values>;
  const isLocked = lockReason !== undefined;
  return (
    <>
      <FormTextField
        form={form}
        name={labelPath}
        label={t('catalog.constant.label')}
        autoFocus={autoFocus}
        next={isLocked ? next : namePath}
      />
      <FormTextField
        form={form}
        name={namePath}
        {...ASCII_INPUT_PROPS}
        label={t('catalog.constant.name')}
        hint={lockReason ?? t('catalog.constant.nameHint')}
        editable={!isLocked}
        next={next}
      />
    </>
  );
}
