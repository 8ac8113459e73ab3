import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { useUpdateSystem } from '../../hooks/useUpdateSystem';
import type { ProfileSystem, SystemColor, SystemConstant } from '../../services/api/records';
import { putNamedItem, removeNamedItem } from '../../services/catalog/namedItems';
import { findModelsUsingConstant } from '../../services/catalog/usage';
import { formatCopyName } from '../../services/i18n/formatNames';
import { formatPlainDecimal } from '../../utils';
import type { MenuAction } from '../ui';
import type { CatalogRowData } from './CatalogRow';
import { type Draft } from './drafts';
import { useLifecycleActions } from './useLifecycleActions';

interface SystemItemRows {
  getColorRows: () => CatalogRowData[];
  getConstantRows: () => CatalogRowData[];
}

/** The list rows of the colors and constants that `system` holds. */
export function useSystemItemRows(
  system: ProfileSystem,
  openDraft: (draft: Draft) => void,
): SystemItemRows {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useCatalog();
  const updateSystem = useUpdateSystem();
  const { getActions } = useLifecycleActions();

  function createColorRow(color: SystemColor): CatalogRowData {
    const { name, surchargePct, active } = color;
    const editColor = (): void => openDraft({ kind: 'colors', system, item: color, isNew: false });
    const copy = { name: formatCopyName(name, t), surchargePct, active: true };
    const putColor = (item: SystemColor): Promise<void> =>
      updateSystem(system.id, ({ colors }) => ({ colors: putNamedItem(colors, item) }));
    return {
      id: name,
      title: name,
      ...(surchargePct === 0
        ? { subtitle: t('catalog.color.noSurcharge') }
        : {
            subtitle: t('catalog.color.surcharge'),
            value: `+${formatPlainDecimal(surchargePct, language)}%`,
          }),
      isActive: active,
      onEdit: editColor,
      getActions: () => [
        { label: t('common.edit'), icon: Pencil, onPress: editColor },
        {
          label: t('common.duplicate'),
          icon: Copy,
          onPress: () => openDraft({ kind: 'colors', system, item: copy, isNew: true }),
        },
        ...getActions({
          name,
          activation: {
            isActive: active,
            setIsActive: (isActive) => putColor({ ...color, active: isActive }),
          },
          deleteMessage: t('catalog.color.deleteMessage'),
          deleteItem: () =>
            updateSystem(system.id, ({ colors }) => ({ colors: removeNamedItem(colors, name) })),
          restoreItem: () => putColor(color),
        }),
      ],
    };
  }

  function getConstantDeleteActions(constant: SystemConstant): (MenuAction | false)[] {
    const modelCount = findModelsUsingConstant(system, constant.name, catalog).length;
    if (modelCount > 0) {
      const description = t('catalog.constant.inUse', {
        models: t('catalog.system.modelCount', { count: modelCount }),
      });
      return [
        {
          label: t('common.delete'),
          description,
          icon: Trash,
          disabled: true,
          onPress: () => undefined,
        },
      ];
    }
    return getActions({
      name: constant.label || constant.name,
      deleteItem: () =>
        updateSystem(system.id, ({ constants }) => ({
          constants: removeNamedItem(constants, constant.name),
        })),
      restoreItem: () =>
        updateSystem(system.id, ({ constants }) => ({
          constants: putNamedItem(constants, constant),
        })),
    });
  }

  function createConstantRow(constant: SystemConstant): CatalogRowData {
    const editConstant = (): void =>
      openDraft({ kind: 'constants', system, item: constant, isNew: false });
    return {
      id: constant.name,
      title: constant.label || constant.name,
      subtitle: constant.name,
      ...(constant.value === null
        ? { warning: t('catalog.noValue') }
        : { value: formatPlainDecimal(constant.value, language) }),
      isActive: true,
      onEdit: editConstant,
      getActions: () => [
        { label: t('common.edit'), icon: Pencil, onPress: editConstant },
        ...getConstantDeleteActions(constant),
      ],
    };
  }

  return {
    getColorRows: () => system.colors.map(createColorRow),
    getConstantRows: () => system.constants.map(createConstantRow),
  };
}
