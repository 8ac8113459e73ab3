import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatPrice } from '../../hooks/useFormatMoney';
import type { CatalogChange } from '../../services/calculation/door';
import { Badge, Button, Card, Column, Divider, Icon, Row, Stat, Text } from '../ui';
import { describeChange } from './describeChanges';

const COLLAPSED_CHANGE_COUNT = 3;

function ChangeList({ changes }: { changes: readonly CatalogChange[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);
  const hiddenCount = changes.length - shownChanges.length;
  return (
    <Column gap="xs">
      {shownChanges.map((change) => (
        <Row key={`${change.kind}:${change.name}`}>
          <Icon icon={RefreshCw} size={14} color="warning" />
          <Column fill>
            <Text variant="label" weight="regular">
              {describeChange(change, t)}
            </Text>
          </Column>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('recalculate.moreChanges', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

interface RecalculationSummaryProps {
  /** Null while a price is missing. */
  oldTotal: number | null;
  newTotal: number | null;
  includesVat: boolean;
  /** Under an agreed total or a door's own price, a higher cost shows only in the profit. */
  profitDecrease: number;
  changes: readonly CatalogChange[];
  resizedDoorCount: number;
  invalidDoorCount: number;
}

export function RecalculationSummary({
  oldTotal,
  newTotal,
  includesVat,
  profitDecrease,
  changes,
  resizedDoorCount,
  invalidDoorCount,
}: RecalculationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const difference = oldTotal === null || newTotal === null ? null : newTotal - oldTotal;

  return (
    <Card>
      <Stat
        variant="subheading"
        color="textMuted"
        label={t(includesVat ? 'recalculate.oldTotalWithVat' : 'recalculate.oldTotal')}
        value={formatPrice(oldTotal)}
      />
      <Stat variant="display" label={t('recalculate.newTotal')} value={formatPrice(newTotal)} />
      <Row wrap>
        {difference === 0 && <Badge label={t('recalculate.sameTotal')} />}
        {difference !== null && difference !== 0 && (
          <Badge tone="info" label={`${difference > 0 ? '+' : ''}${formatPrice(difference)}`} />
        )}
        {profitDecrease > 0 && (
          <Badge
            tone="warning"
            label={t('recalculate.profitDecrease', { amount: formatPrice(profitDecrease) })}
          />
        )}
        {resizedDoorCount > 0 ? (
          <Badge
            tone="warning"
            label={t('recalculate.lengthsChange', { count: resizedDoorCount })}
          />
        ) : (
          <Badge tone="success" label={t('recalculate.sameLengths')} />
        )}
        {invalidDoorCount > 0 && (
          <Badge tone="danger" label={t('recalculate.invalidCount', { count: invalidDoorCount })} />
        )}
      </Row>
      <Divider />
      <ChangeList changes={changes} />
    </Card>
  );
}
