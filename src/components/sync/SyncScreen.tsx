import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  useSyncIssues,
  type Conflict,
  type Mutation,
  type RejectedMutation,
  type SyncIssues,
} from '../../hooks/useSyncIssues';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  List,
  PendingMark,
  Row,
  Screen,
  SectionHeader,
  spacing,
} from '../ui';
import { ConflictCard } from './ConflictCard';
import { describeOperation } from './describeEdits';
import { EditHeading } from './EditHeading';
import { RejectionCard } from './RejectionCard';
import { useSyncSummary } from './useSyncSummary';

type SectionName = 'conflicts' | 'rejected' | 'pending';
type SyncItem = { id: string } & (
  | { type: 'header'; section: SectionName; count: number }
  | { type: 'conflict'; conflict: Conflict }
  | { type: 'rejection'; rejection: RejectedMutation }
  | { type: 'pending'; mutation: Mutation }
);

function createSection(section: SectionName, items: SyncItem[]): SyncItem[] {
  return items.length === 0
    ? []
    : [{ id: section, type: 'header', section, count: items.length }, ...items];
}

function listItems({ conflicts, rejectedMutations, pendingMutations }: SyncIssues): SyncItem[] {
  return [
    ...createSection(
      'conflicts',
      conflicts.map((conflict) => ({ id: conflict.id, type: 'conflict', conflict })),
    ),
    ...createSection(
      'rejected',
      rejectedMutations.map((rejection) => ({
        id: rejection.mutationId,
        type: 'rejection',
        rejection,
      })),
    ),
    ...createSection(
      'pending',
      pendingMutations.map((mutation) => ({ id: mutation.id, type: 'pending', mutation })),
    ),
  ];
}

function SyncItemView({ item }: { item: SyncItem }): ReactElement {
  const { t } = useTranslation();
  switch (item.type) {
    case 'header':
      return (
        <View style={styles.header}>
          <SectionHeader title={t(`sync.sections.${item.section}`)} detail={String(item.count)} />
        </View>
      );
    case 'conflict':
      return <ConflictCard conflict={item.conflict} />;
    case 'rejection':
      return <RejectionCard rejection={item.rejection} />;
    case 'pending': {
      const { operation, editedAt } = item.mutation;
      return (
        <Card>
          <Row>
            <Column fill>
              <EditHeading
                title={describeOperation(operation, t)}
                projectId={operation.projectId}
                editedAt={editedAt}
              />
            </Column>
            <PendingMark />
          </Row>
        </Card>
      );
    }
  }
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const issues = useSyncIssues();
  const { isOnline, failure, syncNow } = useSyncStatus();
  const { stalledMutation, unreadableCount, setMutationAside } = issues;
  const items = listItems(issues);

  const notices = [
    unreadableCount > 0 && (
      <Banner
        key="unreadable"
        tone="danger"
        message={t('sync.unreadable', { count: unreadableCount })}
      />
    ),
    isOnline && failure && (
      <Banner key="failure" tone="warning" message={getErrorMessage(failure)} />
    ),
    stalledMutation && (
      <Banner
        key="stalled"
        tone="warning"
        message={t('sync.stalled.message', {
          name: describeOperation(stalledMutation.operation, t),
        })}
        action={{
          label: t('sync.stalled.setAside'),
          onPress: () => setMutationAside(stalledMutation.id),
        }}
      />
    ),
  ].filter(Boolean);

  return (
    <Screen
      title={t('sync.title')}
      subtitle={useSyncSummary().label}
      body={items.length > 0 ? 'fixed' : 'scroll'}
      toolbar={notices.length > 0 && notices}
      footer={<Button icon={RefreshCw} label={t('sync.syncNow')} onPress={syncNow} />}
    >
      {items.length > 0 ? (
        <List
          data={items}
          keyExtractor={(item) => item.id}
          getItemType={(item) => item.type}
          renderItem={({ item }) => <SyncItemView item={item} />}
          onRefresh={syncNow}
          hasGaps
        />
      ) : (
        <EmptyState
          icon={CloudCheck}
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The header has its own bottom padding, which the list's gap would add to.
  header: { marginBottom: -spacing.md },
});
