import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSyncIssues, type Conflict } from '../../hooks/useSyncIssues';
import { getProjectId } from '../../services/api/kinds';
import { Badge, Button, Card, Column, Divider, Row, Text } from '../ui';
import { describeRecords, listDifferences, type Difference } from './describeEdits';
import { EditHeading } from './EditHeading';
import { useDescriptionContext } from './useDescriptionContext';

const VERSIONS = [
  { version: 'sent', labelKey: 'sync.conflict.thisPhone' },
  { version: 'stored', labelKey: 'sync.conflict.otherPhone' },
] as const;

function DifferenceTable({
  differences,
  winner,
}: {
  differences: Difference[];
  winner: Conflict['winner'];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        {VERSIONS.map(({ version, labelKey }) => (
          <Row key={version} fill wrap gap="xs">
            <Text variant="label">{t(labelKey)}</Text>
            {version === winner && <Badge tone="success" label={t('sync.conflict.inUse')} />}
          </Row>
        ))}
      </Row>
      <Divider />
      {differences.map((difference) => (
        <Column key={difference.label} gap="none">
          <Text variant="caption" color="textMuted">
            {difference.label}
          </Text>
          <Row align="flex-start">
            {VERSIONS.map(({ version, labelKey }) => (
              <Text
                key={version}
                variant="subheading"
                tabular
                aria-label={`${t(labelKey)}: ${difference[`${version}Text`]}`}
                style={styles.cell}
              >
                {difference[`${version}Text`]}
              </Text>
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactElement {
  const context = useDescriptionContext();
  const { t } = context;
  const { dismissConflict, restoreOtherVersion } = useSyncIssues();
  const { id, kind, sent, winner, editedAt } = conflict;
  const differences = listDifferences(conflict, context);
  return (
    <Card>
      <EditHeading
        title={describeRecords(kind, [sent], t)}
        projectId={getProjectId(sent)}
        editedAt={editedAt}
      />
      <Text>{t(`sync.conflict.${winner}`)}</Text>
      {differences.length > 0 && <DifferenceTable differences={differences} winner={winner} />}
      <Column gap="xs">
        <Button
          variant="secondary"
          label={t('sync.conflict.keep')}
          onPress={() => dismissConflict(id)}
        />
        <Button
          variant="text"
          label={t(winner === 'sent' ? 'sync.conflict.restoreStored' : 'sync.conflict.restoreSent')}
          onPress={() => restoreOtherVersion(id)}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
