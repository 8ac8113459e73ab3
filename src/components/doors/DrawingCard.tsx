import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Elevation } from '../../services/api/records';
import { DoorElevation } from '../drawing';
import { createThemedStyles, radius, spacing } from '../ui';

/** Below this, the dimension lines would leave no room for the door. */
const MIN_DIMENSIONED_HEIGHT = 140;

interface DrawingCardProps {
  elevation: Elevation;
  height: number;
  /** False for a model at a typical size, whose dimensions nobody measured. */
  isToSize?: boolean;
}

export function DrawingCard({
  elevation,
  height,
  isToSize = true,
}: DrawingCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const screen = useWindowDimensions();
  const showDimensions = isToSize && height >= MIN_DIMENSIONED_HEIGHT;
  const padding = height >= MIN_DIMENSIONED_HEIGHT && !isToSize ? spacing.xl : spacing.sm;
  const { widthMm, heightMm } = elevation;
  return (
    <View style={[styles.card, { height }]}>
      <DoorElevation
        elevation={elevation}
        width={screen.width - 2 * (spacing.lg + spacing.card)}
        height={height - 2 * padding}
        showDimensions={showDimensions}
        accessibilityLabel={
          isToSize ? t('doors.contents.drawing', { widthMm, heightMm }) : undefined
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
