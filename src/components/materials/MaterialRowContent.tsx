import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import type { PaneMaterial } from '../../services/calculation/materials';
import { formatInteger, formatPlainDecimal, formatSize, formatSquareMetres } from '../../utils';
import { ListRow, Row, spacing, Text } from '../ui';
import type { MaterialRow } from './materialItems';
import { ProfileMaterialRow } from './ProfileMaterialRow';

function PaneRow({ pane }: { pane: PaneMaterial }): ReactElement {
  return (
    <Row accessible style={styles.pane}>
      <Text color="textMuted" style={styles.doorLabel}>
        {pane.doorLabel}
      </Text>
      <Text variant="subheading" tabular>
        {formatSize(pane)}
      </Text>
      <Text
        color="textMuted"
        tabular
        align="right"
        style={styles.paneCount}
      >{`×${pane.paneCount}`}</Text>
    </Row>
  );
}

export function MaterialRowContent({
  projectId,
  row,
}: {
  projectId: string;
  row: MaterialRow;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  switch (row.kind) {
    case 'profile':
      return <ProfileMaterialRow projectId={projectId} material={row.material} />;
    case 'glassType': {
      const { name, paneCount, areaMm2 } = row.material;
      return (
        <ListRow
          title={name ?? t('materials.noGlassType')}
          color={name === null ? 'warning' : 'text'}
          subtitle={t('materials.paneCount', {
            count: paneCount,
            amount: formatInteger(paneCount, language),
          })}
          value={formatSquareMetres(areaMm2, language)}
        />
      );
    }
    case 'pane':
      return <PaneRow pane={row.material} />;
    case 'accessory': {
      const { name, quantity, unit } = row.material;
      return <ListRow title={name} value={`${formatPlainDecimal(quantity, language)} ${unit}`} />;
    }
  }
}

const styles = StyleSheet.create({
  pane: { minHeight: 42, paddingHorizontal: spacing.card, paddingVertical: spacing.xs },
  doorLabel: { flex: 1 },
  paneCount: { minWidth: 36 },
});
