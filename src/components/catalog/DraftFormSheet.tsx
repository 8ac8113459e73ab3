import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, type PressHandler } from '../ui';
import { getDraftTitle, type Draft, type DraftSheetProps } from './drafts';

interface DraftFormSheetProps extends DraftSheetProps<Draft> {
  isDirty: boolean;
  onSave: PressHandler;
  children: ReactNode;
}

export function DraftFormSheet({
  draft,
  isDirty,
  onSave,
  onClose,
  children,
}: DraftFormSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={getDraftTitle(draft, t)}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={onSave} />}
    >
      {children}
    </Sheet>
  );
}
