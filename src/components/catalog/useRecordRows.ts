import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import type { RecordByKind } from '../../services/api/kinds';
import type { Profile } from '../../services/api/records';
import { listSystemRecords, sortByName } from '../../services/catalog/listing';
import { calculateAccessorySetPrice, isWeightMissing } from '../../services/catalog/summaries';
import { formatCopyName } from '../../services/i18n/formatNames';
import { formatMoney, formatPlainDecimal, joinDetails } from '../../utils';
import type { CatalogRowData } from './CatalogRow';
import type { SupplySection } from './catalogSections';
import { type Draft } from './drafts';
import { useLifecycleActions } from './useLifecycleActions';

type RowTexts = Pick<CatalogRowData, 'subtitle' | 'value' | 'valueCaption' | 'warning'>;

interface RecordRows {
  getProfileRows: (systemId: string) => CatalogRowData[];
  getSupplyRows: (section: SupplySection) => CatalogRowData[];
}

/** The list rows of profiles, glass types, accessories and accessory sets. */
export function useRecordRows(openDraft: (draft: Draft) => void): RecordRows {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useCatalog();
  const { createId } = useServices();
  const { getActions, createLifecycleItem } = useLifecycleActions();

  function createRows<Kind extends SupplySection | 'profiles'>(
    kind: Kind,
    records: RecordByKind[Kind][],
    getTexts: (record: RecordByKind[Kind]) => RowTexts,
  ): CatalogRowData[] {
    return sortByName(records).map((record) => {
      const editRecord = (): void =>
        openDraft({ kind, record, baseRevision: record.revision } as Draft);
      const duplicateRecord = (): void => {
        const copy = {
          ...record,
          id: createId(),
          name: formatCopyName(record.name, t),
          active: true,
        };
        openDraft({ kind, record: copy, baseRevision: null } as Draft);
      };
      return {
        ...getTexts(record),
        id: record.id,
        title: record.name,
        isActive: record.active,
        onEdit: editRecord,
        getActions: () => [
          { label: t('common.edit'), icon: Pencil, onPress: editRecord },
          { label: t('common.duplicate'), icon: Copy, onPress: duplicateRecord },
          ...getActions(createLifecycleItem(kind, record)),
        ],
      };
    });
  }

  function describePrice(price: number | null, valueCaption: string): RowTexts {
    return price === null
      ? { warning: t('catalog.noPrice') }
      : { value: formatMoney(price, language), valueCaption };
  }

  function describeProfile(profile: Profile): RowTexts {
    const weight =
      profile.kgPerM === null ? '' : `${formatPlainDecimal(profile.kgPerM, language)}\u00a0kg/m`;
    return {
      subtitle: joinDetails([profile.code, `${profile.stockLengthMm}\u00a0mm`, weight]),
      ...(isWeightMissing(profile) && { warning: t('catalog.noWeight') }),
      ...describePrice(profile.price, t(`catalog.profile.priceUnits.${profile.priceMode}`)),
    };
  }

  function getSupplyRows(section: SupplySection): CatalogRowData[] {
    switch (section) {
      case 'glassTypes':
        return createRows(
          section,
          Object.values(catalog.glassTypes),
          ({ thicknessMm, pricePerM2 }) => ({
            subtitle:
              thicknessMm === null ? undefined : `${formatPlainDecimal(thicknessMm, language)} mm`,
            ...describePrice(pricePerM2, t('catalog.per', { unit: 'm²' })),
          }),
        );
      case 'accessories':
        return createRows(section, Object.values(catalog.accessories), ({ unit, unitPrice }) =>
          describePrice(unitPrice, t('catalog.per', { unit })),
        );
      case 'accessorySets':
        return createRows(section, Object.values(catalog.accessorySets), ({ items }) => ({
          subtitle: t('catalog.accessorySet.itemCount', { count: items.length }),
          ...describePrice(
            calculateAccessorySetPrice(items, catalog.accessories),
            t('catalog.per', { unit: t('catalog.accessorySet.unit') }),
          ),
        }));
    }
  }

  return {
    getProfileRows: (systemId) =>
      createRows('profiles', listSystemRecords(catalog.profiles, systemId), describeProfile),
    getSupplyRows,
  };
}
