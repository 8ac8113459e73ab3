import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatPrice } from '../../hooks/useFormatMoney';
import { useIsPending } from '../../hooks/useSyncStatus';
import type { Door } from '../../services/api/records';
import { DoorElevation } from '../drawing';
import {
  Column,
  createThemedStyles,
  PendingMark,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '../ui';

const THUMBNAIL_SIZE = 56;

interface DoorRowProps {
  door: Door;
  /** Undefined while it is being calculated, and null while a catalog price is missing. */
  price: number | null | undefined;
  /** The materials that tell this door from the project's others, if any. */
  materialsText: string | undefined;
}

export const DoorRow = memo(function DoorRow(props: DoorRowProps): ReactElement {
  const { door, price, materialsText } = props;
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const styles = useStyles();
  const isPending = useIsPending(door.id);
  return (
    <Touchable
      onPress={() => router.navigate(`/projects/${door.projectId}/doors/${door.id}`)}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <DoorElevation elevation={door.elevation} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      </View>
      <Column gap="none" fill>
        <Row gap="xs">
          <Text style={styles.title}>
            <Text weight="semibold">{door.label}</Text> · {door.snapshot.modelName}
          </Text>
          {isPending && <PendingMark />}
        </Row>
        <Row gap="none" wrap>
          <Text variant="caption" color="textMuted" tabular style={styles.size}>
            {door.widthMm} × {door.heightMm} · {t('projects.setCount', { count: door.qty })}
          </Text>
          {price !== undefined && (
            <Text
              weight="semibold"
              tabular
              color={price === null ? 'warning' : 'text'}
              style={styles.price}
            >
              {formatPrice(price)}
            </Text>
          )}
        </Row>
        {materialsText ? (
          <Text variant="caption" color="textMuted">
            {materialsText}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  thumbnail: {
    padding: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
  size: { marginRight: spacing.sm },
  price: { marginLeft: 'auto' },
}));
