import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatAmount } from '../../hooks/useFormatMoney';
import { useLanguage } from '../../hooks/useLanguage';
import { useMaterials } from '../../hooks/useMaterials';
import type { ProjectPricing } from '../../hooks/useProjectPricing';
import { useWorkshop } from '../../hooks/useWorkshop';
import type { Project } from '../../services/api/records';
import {
  calculateMarkupPct,
  calculateProfit,
  calculateProfitAfterPurchase,
} from '../../services/calculation/pricing';
import { formatPlainDecimal } from '../../utils';
import { Button, Card, Column, Divider, Icon, Row, spacing, Stat, Text } from '../ui';
import { CostBar } from './CostBar';
import { DetailRow } from './DetailRow';
import { getProfitColor } from './getProfitColor';

interface ProfitCardProps extends ProjectPricing {
  project: Project;
  onEditMargin: () => void;
}

/** A component of its own, so that the progress of the cutting search renders nothing else. */
function PurchaseRows({
  projectId,
  ...prices
}: ProjectPricing & { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { purchaseCost } = useMaterials(projectId);
  const profit = calculateProfitAfterPurchase({ ...prices, purchaseCost });
  return (
    <Column gap="xs">
      <DetailRow label={t('quote.profit.purchaseCost')} value={formatAmount(purchaseCost)} />
      <DetailRow
        label={t('quote.profit.afterPurchase')}
        value={formatAmount(profit)}
        color={getProfitColor(profit)}
      />
    </Column>
  );
}

/** A new workshop's labour rate is 0, which would otherwise understate every cost silently. */
function NoLabourRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.buttonRow}>
      <Text variant="caption" color="warning" style={styles.note}>
        {t('quote.profit.noLabour')}
      </Text>
      <Button
        variant="text"
        label={t('quote.profit.enterLabour')}
        onPress={() => router.navigate('/settings/pricing')}
      />
    </Row>
  );
}

export function ProfitCard({
  project,
  pricing,
  totals,
  onEditMargin,
}: ProfitCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  const { labourPerM2 } = useWorkshop();
  const profit = calculateProfit({ pricing, totals });
  const markupPct = calculateMarkupPct(profit, pricing.cost);
  const margin = { percent: formatPlainDecimal(project.marginPct, language) };
  const profitLabel =
    markupPct === null
      ? t('quote.profit.unknown')
      : t(markupPct < 0 ? 'quote.profit.loss' : 'quote.profit.profit', {
          percent: formatPlainDecimal(Math.abs(markupPct), language),
        });

  return (
    <Card>
      <Row style={styles.buttonRow}>
        <Icon icon={EyeOff} size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t('quote.profit.privateNote')}
        </Text>
        <Button
          variant="text"
          icon={Pencil}
          label={t('quote.profit.margin', margin)}
          accessibilityLabel={t('quote.profit.changeMargin', margin)}
          onPress={onEditMargin}
        />
      </Row>
      <Row wrap gap="md" align="flex-end">
        <View style={styles.stat}>
          <Stat
            label={t('quote.profit.cost')}
            value={formatAmount(pricing.cost)}
            variant="heading"
          />
        </View>
        <View style={styles.stat}>
          <Stat
            label={profitLabel}
            value={formatAmount(profit)}
            variant="heading"
            color={getProfitColor(profit)}
          />
        </View>
      </Row>
      {profit !== null && <CostBar components={pricing.components} profit={profit} />}
      {labourPerM2 === 0 && <NoLabourRow />}
      <Divider />
      <PurchaseRows projectId={project.id} pricing={pricing} totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button keeps its touch size without adding to the card's padding.
  buttonRow: { marginVertical: -spacing.md },
  note: { flex: 1 },
  stat: { flexGrow: 1 },
});
