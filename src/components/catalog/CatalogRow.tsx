import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPending } from '../../hooks/useSyncStatus';
import { Badge, IconButton, ListRow, PendingMark, type MenuAction } from '../ui';

export interface CatalogRowData {
  /** The record's id, or the name of a color or constant. */
  id: string;
  title: string;
  subtitle?: string;
  value?: string;
  valueCaption?: string;
  /** Names a missing value. It is shown in place of `value`. */
  warning?: string;
  isActive: boolean;
  onEdit: () => void;
  /** Called only while the menu is open, because finding what uses an item is slow. */
  getActions: () => (MenuAction | false)[];
}

export function CatalogRow({
  row,
  onOpenMenu,
}: {
  row: CatalogRowData;
  onOpenMenu: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isPending = useIsPending(row.id);
  const { title, subtitle, warning, isActive } = row;
  const hasBadge = !isActive || warning !== undefined;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      color={isActive ? undefined : 'textMuted'}
      value={hasBadge ? undefined : row.value}
      valueCaption={row.valueCaption}
      leading={isPending && <PendingMark />}
      trailing={
        hasBadge &&
        (isActive && warning ? (
          <Badge tone="warning" label={warning} />
        ) : (
          <Badge label={t('catalog.inactive')} />
        ))
      }
      action={
        <IconButton
          icon={Ellipsis}
          size={20}
          color="textMuted"
          label={t('catalog.actions.menu', { name: title })}
          onPress={onOpenMenu}
        />
      }
      onPress={row.onEdit}
    />
  );
}
