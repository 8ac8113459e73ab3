import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLastDefined } from '../../hooks/useLastDefined';
import { useProjectPricing } from '../../hooks/useProjectPricing';
import { useSyncNow } from '../../hooks/useSyncStatus';
import type { Project } from '../../services/api/records';
import { ProjectGate } from '../projects/ProjectGate';
import { RecalculateBanner } from '../recalculate/RecalculateBanner';
import { Column, GroupedRow, List, LoadingState, Screen, spacing } from '../ui';
import { NoDoorsScreen } from './NoDoorsScreen';
import { PricingNotices } from './PricingNotices';
import { ProfitCard } from './ProfitCard';
import { QuoteLineRow } from './QuoteLineRow';
import { type QuoteSheet, QuoteSheets } from './QuoteSheets';
import { RevisionList } from './RevisionList';
import { TotalFooter } from './TotalFooter';
import { TotalsCard } from './TotalsCard';

function ProjectQuote({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  // Keeps an open sheet mounted while a colleague's change is being priced.
  const prices = useLastDefined(useProjectPricing(project.id) ?? undefined);
  const [sheet, setSheet] = useState<QuoteSheet | null>(null);
  const [expandedDoorId, setExpandedDoorId] = useState<string | null>(null);
  const header = { title: t('quote.title'), subtitle: project.name };

  if (!prices) {
    return (
      <Screen {...header}>
        <LoadingState message={t('quote.pricing')} />
      </Screen>
    );
  }

  const { lines } = prices.pricing;
  const sendAction = {
    label: t('quote.send'),
    disabled: prices.totals === null,
    onPress: () => router.navigate(`/projects/${project.id}/export?document=quote`),
  };

  return (
    <Screen
      {...header}
      body="fixed"
      footer={<TotalFooter total={prices.totals?.total ?? null} action={sendAction} />}
    >
      <List
        data={lines}
        extraData={expandedDoorId}
        keyExtractor={({ door }) => door.id}
        onRefresh={syncNow}
        ListHeaderComponent={
          <Column style={styles.header}>
            <RecalculateBanner projectId={project.id} />
            <PricingNotices projectId={project.id} {...prices} />
            <ProfitCard
              project={project}
              {...prices}
              onEditMargin={() => setSheet({ kind: 'margin' })}
            />
          </Column>
        }
        renderItem={({ item: line, index }) => {
          const doorId = line.door.id;
          return (
            <GroupedRow index={index} rowCount={lines.length}>
              <QuoteLineRow
                line={line}
                isExpanded={doorId === expandedDoorId}
                onToggle={() => setExpandedDoorId(doorId === expandedDoorId ? null : doorId)}
                onEditPrice={() => setSheet({ kind: 'doorPrice', doorId })}
              />
            </GroupedRow>
          );
        }}
        ListFooterComponent={
          <Column style={styles.footer}>
            <TotalsCard
              project={project}
              {...prices}
              onEditDiscount={() => setSheet({ kind: 'discount' })}
              onEditCharge={(chargeIndex) => setSheet({ kind: 'charge', chargeIndex })}
            />
            <RevisionList projectId={project.id} />
          </Column>
        }
      />
      {sheet && (
        <QuoteSheets sheet={sheet} project={project} {...prices} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

export function QuoteScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('quote.title');
  return (
    <ProjectGate title={title}>
      {(project, { doors }) =>
        doors.length === 0 ? (
          <NoDoorsScreen title={title} project={project} />
        ) : (
          <ProjectQuote project={project} />
        )
      }
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
