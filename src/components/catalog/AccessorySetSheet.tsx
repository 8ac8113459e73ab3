import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { listSelectable } from '../../services/catalog/listing';
import { accessorySetSchema } from '../../services/catalog/schemas';
import { formatFieldNumber } from '../../services/forms';
import {
  Button,
  FieldMessage,
  FormNumberField,
  FormTextField,
  IconButton,
  OptionSheet,
  Section,
  spacing,
  useFieldErrorText,
  useZodForm,
} from '../ui';
import { DraftFormSheet } from './DraftFormSheet';
import type { DraftSheetProps, RecordDraft } from './drafts';
import { useSaveDraft } from './useSaveDraft';

export function AccessorySetSheet({
  draft,
  onClose,
}: DraftSheetProps<RecordDraft<'accessorySets'>>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { accessories } = useCatalog();
  const getErrorText = useFieldErrorText();
  const saveDraft = useSaveDraft(onClose);
  const [isChoosing, setIsChoosing] = useState(false);
  const { record } = draft;
  const form = useZodForm(accessorySetSchema, {
    name: record.name,
    items: record.items.map(({ accessoryId, quantity }) => ({
      accessoryId,
      quantity: formatFieldNumber('measure', quantity, language),
    })),
  });
  const { fields: items, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const { isDirty, errors } = form.formState;
  const saveSet = form.handleSubmit((values) =>
    saveDraft({ ...draft, record: { ...record, ...values } }),
  );
  const accessoryOptions = listSelectable(Object.values(accessories), null)
    .filter(({ id }) => !items.some(({ accessoryId }) => accessoryId === id))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <DraftFormSheet draft={draft} isDirty={isDirty} onSave={saveSet} onClose={onClose}>
      <FormTextField form={form} name="name" label={t('catalog.accessorySet.name')} />
      <Section title={t('catalog.accessorySet.items')}>
        {items.map(({ id, accessoryId }, index) => {
          const name = accessories[accessoryId]?.name ?? t('common.notFound');
          return (
            <FormNumberField
              key={id}
              form={form}
              name={`items.${index}.quantity`}
              kind="measure"
              label={name}
              aria-label={t('catalog.accessorySet.quantityOf', { name })}
              suffix={accessories[accessoryId]?.unit}
              next={index + 1 < items.length ? `items.${index + 1}.quantity` : undefined}
              trailing={
                <IconButton
                  icon={X}
                  size={18}
                  color="textMuted"
                  label={t('catalog.accessorySet.removeItem', { name })}
                  onPress={() => remove(index)}
                  style={styles.remove}
                />
              }
            />
          );
        })}
        <Button
          variant="secondary"
          icon={Plus}
          label={t('catalog.accessorySet.addItem')}
          onPress={() => setIsChoosing(true)}
        />
        <FieldMessage error={getErrorText(errors.items?.message ?? errors.items?.root?.message)} />
      </Section>
      {isChoosing && (
        <OptionSheet
          label={t('catalog.accessorySet.addItem')}
          options={accessoryOptions}
          emptyMessage={t('catalog.accessorySet.noAccessories')}
          onChange={(accessoryId) => append({ accessoryId, quantity: '1' })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </DraftFormSheet>
  );
}

const styles = StyleSheet.create({ remove: { marginRight: -spacing.md } });
