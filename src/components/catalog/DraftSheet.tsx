import type { ReactElement } from 'react';

import { AccessorySetSheet } from './AccessorySetSheet';
import { AccessorySheet } from './AccessorySheet';
import { ColorSheet } from './ColorSheet';
import { ConstantSheet } from './ConstantSheet';
import type { Draft, DraftSheetProps } from './drafts';
import { GlassTypeSheet } from './GlassTypeSheet';
import { ProfileSheet } from './ProfileSheet';
import { SystemSheet } from './SystemSheet';

/** Opens the form that edits `draft`. */
export function DraftSheet({ draft, onClose }: DraftSheetProps<Draft>): ReactElement {
  switch (draft.kind) {
    case 'systems':
      return <SystemSheet draft={draft} onClose={onClose} />;
    case 'profiles':
      return <ProfileSheet draft={draft} onClose={onClose} />;
    case 'colors':
      return <ColorSheet draft={draft} onClose={onClose} />;
    case 'constants':
      return <ConstantSheet draft={draft} onClose={onClose} />;
    case 'glassTypes':
      return <GlassTypeSheet draft={draft} onClose={onClose} />;
    case 'accessories':
      return <AccessorySheet draft={draft} onClose={onClose} />;
    case 'accessorySets':
      return <AccessorySetSheet draft={draft} onClose={onClose} />;
  }
}
