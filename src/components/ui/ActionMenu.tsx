import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from './Card';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { PressHandler } from './useAsyncPress';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconComponent;
  onPress: PressHandler;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  /** False entries are skipped. */
  actions: readonly (MenuAction | false)[];
}

export function ActionSheet({
  actions,
  onClose,
  ...sheetProps
}: ActionMenuProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <RowGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                color={action.isDestructive ? 'danger' : undefined}
                disabled={action.disabled}
                onPress={() => {
                  onClose();
                  return action.onPress();
                }}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

/** A "more" button that opens its actions in a sheet. */
export function ActionMenu({
  label,
  ...menuProps
}: ActionMenuProps & { label?: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet {...menuProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
