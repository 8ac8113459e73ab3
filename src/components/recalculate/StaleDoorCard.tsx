import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatPrice } from '../../hooks/useFormatMoney';
import type { Door } from '../../services/api/records';
import type { StaleDoor } from '../../services/calculation/door';
import { formatSize, joinDetails } from '../../utils';
import { SizeChangeRows } from '../doors/SizeChangeRows';
import { useDoorErrorListText } from '../doors/useDoorErrorText';
import { DoorElevation } from '../drawing';
import { Banner, Card, Column, Divider, Row, spacing, Switch, Text } from '../ui';

interface StaleDoorCardProps {
  staleDoor: StaleDoor<Door>;
  oldPrice: number | null;
  newPrice: number | null;
  isKept: boolean;
  onKeptChange: (isKept: boolean) => void;
}

export function StaleDoorCard(props: StaleDoorCardProps): ReactElement {
  const { staleDoor, oldPrice, newPrice, isKept, onKeptChange } = props;
  const { door, result, errors, sizeChanges, hasStaleLengths } = staleDoor;
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const getErrorListText = useDoorErrorListText();

  return (
    <Card>
      <Row gap="md">
        <DoorElevation elevation={door.elevation} width={48} height={52} />
        <Column gap="none" fill>
          <Text weight="semibold">{joinDetails([door.label, door.snapshot.modelName])}</Text>
          <Row justify="space-between" align="flex-start" wrap>
            <Text variant="caption" color="textMuted" tabular>
              {formatSize(door)}
            </Text>
            <Column gap="none" align="flex-end" style={styles.prices}>
              {oldPrice !== newPrice && (
                <Text variant="caption" color="textMuted" tabular style={styles.oldPrice}>
                  {formatPrice(oldPrice)}
                </Text>
              )}
              <Text variant="subheading" tabular>
                {formatPrice(newPrice)}
              </Text>
            </Column>
          </Row>
        </Column>
      </Row>
      {errors.length > 0 && !isKept && (
        <Banner
          tone="danger"
          title={t('recalculate.invalidDoor')}
          message={getErrorListText(errors)}
          action={{
            label: t('common.edit'),
            onPress: () => router.navigate(`/projects/${door.projectId}/doors/${door.id}/edit`),
          }}
        />
      )}
      {result && sizeChanges.length > 0 && !isKept && (
        <>
          <Divider />
          <SizeChangeRows changes={sizeChanges} snapshots={[result.snapshot, door.snapshot]} />
        </>
      )}
      {hasStaleLengths && (
        <>
          <Divider />
          <Row style={styles.keepRow}>
            <Column gap="none" fill>
              <Text weight="medium">{t('recalculate.keepLengths')}</Text>
              <Text variant="caption" color="textMuted">
                {t('recalculate.keepLengthsHint')}
              </Text>
            </Column>
            <Switch
              label={t('recalculate.keepLengthsOf', { label: door.label })}
              value={isKept}
              onChange={onKeptChange}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  prices: { flexGrow: 1 },
  oldPrice: { textDecorationLine: 'line-through' },
  keepRow: { marginVertical: -spacing.xs },
});
