import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import type { Door } from '../../services/api/records';
import { findModelRecords } from '../../services/calculation/door';
import { getModelOptions } from '../../services/doors/modelOptions';
import { formatSize, joinDetails } from '../../utils';
import { Badge, Card, Row, Stat, Text } from '../ui';

/** What was entered for a door: its size, quantity, choices and note. */
export function DoorFacts({ door }: { door: Door }): ReactElement {
  const { t } = useTranslation();
  const records = findModelRecords(useCatalog(), door.modelId);
  const modelOptions = records && getModelOptions(records);
  const sideKey = door.elevation.leafCount > 1 ? 'activeLeaves' : 'hinges';
  const choices = joinDetails([
    door.color,
    door.snapshot.accessorySetName,
    modelOptions?.hasDirection && t(`doors.options.${door.opensInward ? 'inward' : 'outward'}`),
    modelOptions?.hasHingeSide && t(`doors.result.${sideKey}.${door.hingeSide}`),
  ]);
  return (
    <Card>
      <Row justify="space-between" gap="md">
        <Stat label={t('doors.result.size')} value={formatSize(door)} />
        <Badge tone="primary" label={t('projects.setCount', { count: door.qty })} />
      </Row>
      {choices ? <Text color="textMuted">{choices}</Text> : null}
      {door.note ? <Text>{door.note}</Text> : null}
    </Card>
  );
}
