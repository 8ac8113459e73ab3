import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSetRecordActive } from '../../hooks/useSetRecordActive';
import { useSyncIssues, type Operation, type RejectedMutation } from '../../hooks/useSyncIssues';
import { isCatalogKind } from '../../services/api/kinds';
import { Banner, Button, Card, Column, Row, Text, useConfirm } from '../ui';
import { describeOperation } from './describeEdits';
import { describeRecord, type DescriptionContext, type Fact } from './describeRecord';
import { EditHeading } from './EditHeading';
import { FixButton } from './FixButton';
import { useDescriptionContext } from './useDescriptionContext';

/** Returns what the user entered, for an edit of one record. */
function listInput(operation: Operation, context: DescriptionContext): Fact[] {
  if (operation.type !== 'save' || operation.records.length > 1) return [];
  const { kind } = operation;
  if (kind === 'cutPlans' || kind === 'cutMarks' || kind === 'quoteRevisions') return [];
  return operation.records.flatMap((record) => [...describeRecord(kind, record, context)]);
}

/** The remedy for a delete that the server refused because a door uses the record. */
function DeactivateButton({ rejection }: { rejection: RejectedMutation }): ReactElement | null {
  const { t } = useTranslation();
  const setRecordActive = useSetRecordActive();
  const { discardMutation } = useSyncIssues();
  const { operation } = rejection.mutation;
  if (operation.type !== 'delete' || !isCatalogKind(operation.kind)) return null;
  const { kind, recordId } = operation;

  async function deactivateRecord(): Promise<void> {
    await setRecordActive(kind, recordId, false);
    await discardMutation(rejection.mutationId);
  }

  return (
    <Button
      variant="secondary"
      label={t('catalog.actions.deactivate')}
      onPress={deactivateRecord}
    />
  );
}

export function RejectionCard({ rejection }: { rejection: RejectedMutation }): ReactElement {
  const context = useDescriptionContext();
  const { t } = context;
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { retryMutation, discardMutation } = useSyncIssues();
  const { mutationId, failure, causeId } = rejection;
  const { operation, editedAt } = rejection.mutation;
  const title = describeOperation(operation, t);
  const isDeleted = failure.code === 'deleted';

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.rejection.discardTitle'),
      message: t('sync.rejection.discardMessage', { name: title }),
      confirmLabel: t('sync.rejection.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardMutation(mutationId);
  }

  return (
    <Card>
      <EditHeading title={title} projectId={operation.projectId} editedAt={editedAt} />
      <Banner
        tone="danger"
        message={causeId ? t('sync.rejection.dependent') : getErrorMessage(failure)}
      />
      <Column gap="xs">
        {listInput(operation, context).map(([label, text]) => (
          <Row key={label} align="flex-start">
            <Text variant="label" weight="regular" color="textMuted" style={styles.cell}>
              {label}
            </Text>
            <Text variant="label" tabular align="right" style={styles.cell}>
              {text}
            </Text>
          </Row>
        ))}
      </Column>
      <Column gap="xs">
        {failure.code === 'in_use' && <DeactivateButton rejection={rejection} />}
        {!isDeleted && <FixButton operation={operation} />}
        <Button
          variant={isDeleted ? 'secondary' : 'text'}
          label={t(isDeleted ? 'sync.rejection.restore' : 'common.retry')}
          onPress={() => retryMutation(mutationId)}
        />
        <Button
          variant="dangerText"
          label={t('sync.rejection.discard')}
          onPress={confirmAndDiscard}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
