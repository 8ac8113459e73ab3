import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { ProjectPricing } from '../../hooks/useProjectPricing';
import type { Door, Project } from '../../services/api/records';
import { formatMoney, formatSquareMetres, joinDetails } from '../../utils';
import { ActionTiles, Card, Column, Stat, Text } from '../ui';

const SHORTCUTS = [
  { route: 'materials', icon: Boxes },
  { route: 'cutting', icon: Scissors },
  { route: 'quote', icon: ReceiptText },
  { route: 'export', icon: Share },
] as const;

interface ProjectSummaryCardProps {
  project: Project;
  doors: Door[];
  /** Null while it is being calculated. */
  prices: ProjectPricing | null;
}

export function ProjectSummaryCard({
  project,
  doors,
  prices,
}: ProjectSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pricing, totals } = prices ?? {};
  const areaMm2 = doors.reduce((sum, door) => sum + door.widthMm * door.heightMm * door.qty, 0);
  const label = joinDetails([
    t('quote.subtotal'),
    t('projects.setCount', { count: project.doorCount }),
    formatSquareMetres(areaMm2, language),
  ]);

  function formatSubtotal(): string {
    if (!pricing) return t('projects.detail.calculating');
    if (pricing.subtotal !== null) return formatMoney(pricing.subtotal, language);
    return t(pricing.isOverLimit ? 'projects.detail.overLimit' : 'projects.priceMissing');
  }

  return (
    <Card>
      <Column gap="none">
        <Stat
          variant="display"
          label={label}
          value={formatSubtotal()}
          color={typeof pricing?.subtotal === 'number' ? 'text' : 'textMuted'}
        />
        {totals && totals.total !== pricing?.subtotal && (
          <Text variant="label" color="textMuted" tabular>
            {t('projects.detail.quoteTotal', { total: formatMoney(totals.total, language) })}
          </Text>
        )}
      </Column>
      <ActionTiles
        actions={SHORTCUTS.map(({ route, icon }) => ({
          label: t(`projects.detail.${route}`),
          icon,
          onPress: () => router.navigate(`/projects/${project.id}/${route}`),
        }))}
      />
    </Card>
  );
}
