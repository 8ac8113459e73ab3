import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useEdits, type RecordEdit } from '../../hooks/useEdits';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import type { Profile, ProfileSystem } from '../../services/api/records';
import {
  getPriceGroupKey,
  listNewPrices,
  listPriceGroups,
  priceChangeSchema,
  type PriceChange,
} from '../../services/catalog/bulkPrice';
import { listSystemRecords, sortByName } from '../../services/catalog/listing';
import { MAX_AMOUNT_VND } from '../../services/limits';
import { formatInteger, formatMoney } from '../../utils';
import {
  Button,
  FormNumberField,
  FormSelect,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Section,
  SegmentedControl,
  Sheet,
  Text,
  useToast,
  useZodForm,
} from '../ui';

const MODES = ['set', 'increase', 'decrease'] as const;

function createPriceEdit(profile: Profile, price: number | null): RecordEdit {
  return { kind: 'profiles', record: { ...profile, price }, baseRevision: profile.revision };
}

export function BulkPriceSheet({
  system,
  onClose,
}: {
  system: ProfileSystem;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const toast = useToast();
  const { saveRecords } = useEdits();
  const { playSuccessHaptic } = useServices();
  const profiles = sortByName(listSystemRecords(useCatalog().profiles, system.id));
  const groupOptions = listPriceGroups(profiles).map((group) => ({
    value: getPriceGroupKey(group),
    label: `${t(`catalog.materials.${group.material}`)} · ${t(`catalog.profile.priceModes.${group.priceMode}`)}`,
  }));
  const defaultGroupKey = groupOptions[0]?.value ?? '';
  const form = useZodForm(priceChangeSchema, { mode: 'set', groupKey: defaultGroupKey, value: '' });
  const values = useWatch({ control: form.control });
  const { mode = 'set' } = values;
  const { data: change } = priceChangeSchema.safeParse(values);
  const newPrices = change ? listNewPrices(profiles, change) : [];
  const priceMode =
    profiles.find((profile) => getPriceGroupKey(profile) === values.groupKey)?.priceMode ?? 'perKg';

  function changeMode(nextMode: PriceChange['mode']): void {
    form.reset(
      nextMode === 'set'
        ? { mode: nextMode, groupKey: defaultGroupKey, value: '' }
        : { mode: nextMode, groupKey: null, value: '' },
    );
  }

  const applyChange = form.handleSubmit(async () => {
    if (newPrices.length === 0)
      return form.setError('value', { message: t('catalog.bulkPrice.noChange') });
    if (newPrices.some(({ newPrice }) => newPrice > MAX_AMOUNT_VND)) {
      return form.setError('value', { message: t('catalog.bulkPrice.tooLarge') });
    }
    await saveRecords(newPrices.map(({ profile, newPrice }) => createPriceEdit(profile, newPrice)));
    playSuccessHaptic();
    onClose();
    toast.show({
      message: t('catalog.bulkPrice.applied', { count: newPrices.length }),
      action: {
        label: t('common.undo'),
        onPress: () =>
          saveRecords(newPrices.map(({ profile }) => createPriceEdit(profile, profile.price))),
      },
    });
  });

  return (
    <Sheet
      title={t('catalog.bulkPrice.title')}
      subtitle={system.name}
      isFullHeight
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('catalog.bulkPrice.apply')} onPress={applyChange} />}
    >
      <SegmentedControl
        label={t('catalog.bulkPrice.mode')}
        options={MODES.map((value) => ({ value, label: t(`catalog.bulkPrice.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {groupOptions.length > 1 && (
        <FormSelect
          form={form}
          name="groupKey"
          label={t('catalog.bulkPrice.group')}
          options={
            mode === 'set'
              ? groupOptions
              : [{ value: null, label: t('catalog.bulkPrice.allProfiles') }, ...groupOptions]
          }
        />
      )}
      <FormNumberField
        form={form}
        name="value"
        size="large"
        kind={mode === 'set' ? 'money' : 'percent'}
        label={
          mode === 'set' ? t(`catalog.profile.price.${priceMode}`) : t('catalog.bulkPrice.percent')
        }
      />
      {newPrices.length > 0 && (
        <Section
          title={t('catalog.bulkPrice.preview')}
          detail={t('catalog.system.profileCount', { count: newPrices.length })}
        >
          <RowGroup>
            {newPrices.map(({ profile, newPrice }) => (
              <ListRow
                key={profile.id}
                title={profile.name}
                subtitle={profile.code}
                trailing={
                  <Row gap="xs">
                    <Text variant="caption" color="textMuted" tabular>
                      {profile.price === null
                        ? t('catalog.noPrice')
                        : formatInteger(profile.price, language)}
                    </Text>
                    <Icon icon={ArrowRight} size={14} color="textMuted" />
                    <Text variant="subheading" tabular>
                      {formatMoney(newPrice, language)}
                    </Text>
                  </Row>
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
