import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import type { ProfileSystemInput } from '../../services/api/records';
import { getGlassLabel } from '../../services/calculation/door';
import { listSelectable } from '../../services/catalog/listing';
import type { DoorFormValues } from '../../services/doors/formSchema';
import { formatMoney, formatPlainDecimal } from '../../utils';
import { FormSelect } from '../ui';
import type { DoorFormControl } from './useDoorForm';

interface MaterialFieldsProps {
  form: DoorFormControl;
  values: DoorFormValues;
  system: ProfileSystemInput;
  hasGlass: boolean;
}

export function MaterialFields(props: MaterialFieldsProps): ReactElement {
  const { form, values, system, hasGlass } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { glassTypes, accessorySets } = useCatalog();

  const colorOptions = system.colors
    .filter(({ name, active }) => active || name === values.color)
    .map(({ name, surchargePct }) => ({
      value: name,
      label: name,
      description: surchargePct
        ? t('doors.options.surcharge', { pct: formatPlainDecimal(surchargePct, language) })
        : undefined,
    }));
  const glassOptions = listSelectable(Object.values(glassTypes), values.glassTypeId).map(
    ({ id, name, thicknessMm, pricePerM2 }) => ({
      value: id,
      label: getGlassLabel({ name, thicknessMm }),
      description:
        pricePerM2 === null ? t('catalog.noPrice') : `${formatMoney(pricePerM2, language)}/m²`,
    }),
  );
  const accessorySetOptions = listSelectable(
    Object.values(accessorySets),
    values.accessorySetId,
  ).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {(colorOptions.length > 0 || values.color !== '') && (
        <FormSelect
          form={form}
          name="color"
          label={t('doors.options.color')}
          options={
            colorOptions.length > 0 ? colorOptions : [{ value: '', label: t('common.none') }]
          }
        />
      )}
      {(hasGlass || values.glassTypeId !== null) && (
        <FormSelect
          form={form}
          name="glassTypeId"
          label={t('doors.options.glass')}
          options={[...glassOptions, { value: null, label: t('doors.options.noGlass') }]}
        />
      )}
      <FormSelect
        form={form}
        name="accessorySetId"
        label={t('doors.options.accessorySet')}
        options={[
          ...accessorySetOptions,
          { value: null, label: t('doors.options.noAccessorySet') },
        ]}
      />
    </>
  );
}
