import { router } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Elevation } from '../../services/api/records';
import { DoorElevation } from '../drawing';
import { EmptyState, Row } from '../ui';

const DOOR: Elevation = {
  widthMm: 900,
  heightMm: 2200,
  opening: 'swing',
  leafCount: 1,
  hasMidrail: false,
  transomSplitMm: null,
  transomMullionsMm: [],
  hingeSide: 'left',
  opensInward: false,
};
const WINDOW: Elevation = {
  ...DOOR,
  widthMm: 1500,
  heightMm: 1400,
  opening: 'sliding',
  leafCount: 2,
};

interface LibraryEmptyStateProps {
  title: string;
  message: string;
  /** The way to start without the library. */
  manualAction: { label: string; onPress: () => void };
}

export function LibraryEmptyState({
  title,
  message,
  manualAction,
}: LibraryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={
        <Row gap="lg" align="flex-start">
          <DoorElevation elevation={DOOR} width={68} height={160} />
          <DoorElevation elevation={WINDOW} width={112} height={104} />
        </Row>
      }
      title={title}
      message={message}
      action={{
        label: t('catalog.addFromLibrary'),
        icon: LibraryBig,
        onPress: () => router.navigate('/library'),
      }}
      secondaryAction={manualAction}
    />
  );
}
