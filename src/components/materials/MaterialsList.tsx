import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncNow } from '../../hooks/useSyncStatus';
import { getProfileLabel } from '../../services/calculation/door';
import type { Materials } from '../../services/calculation/materials';
import { countPieces } from '../../services/calculation/planning';
import { joinDetails } from '../../utils';
import { Banner, Column, GroupedRow, List, SectionHeader, spacing } from '../ui';
import { listMaterialItems, type MaterialItem, type SectionName } from './materialItems';
import { MaterialRowContent } from './MaterialRowContent';
import { MaterialsSummary } from './MaterialsSummary';

interface MaterialsListProps {
  projectId: string;
  materials: Materials;
  purchaseCost: number | null;
}

export function MaterialsList({
  projectId,
  materials,
  purchaseCost,
}: MaterialsListProps): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const items = useMemo(() => listMaterialItems(materials), [materials]);
  const oversizeProfiles = materials.profiles.filter(
    ({ oversizePieces }) => oversizePieces.length > 0,
  );

  function getSectionTitle(section: SectionName): string {
    return section === 'glass' || section === 'accessories'
      ? t(`materials.sections.${section}`)
      : t(`catalog.materials.${section}`);
  }

  function renderItem({ item }: { item: MaterialItem }): ReactElement {
    if (item.kind === 'header') return <SectionHeader title={getSectionTitle(item.section)} />;
    return (
      <View style={item.index === item.rowCount - 1 && styles.cardEnd}>
        <GroupedRow index={item.index} rowCount={item.rowCount}>
          <MaterialRowContent projectId={projectId} row={item} />
        </GroupedRow>
      </View>
    );
  }

  const header = (
    <Column style={styles.cardEnd}>
      <MaterialsSummary projectId={projectId} materials={materials} purchaseCost={purchaseCost} />
      {oversizeProfiles.map(({ key, profile, color, oversizePieces }) => (
        <Banner
          key={key}
          tone="danger"
          message={t('materials.oversize', {
            profile: joinDetails([getProfileLabel(profile), color]),
            count: countPieces(oversizePieces),
          })}
        />
      ))}
    </Column>
  );

  return (
    <List
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.kind}
      ListHeaderComponent={header}
      onRefresh={syncNow}
    />
  );
}

const styles = StyleSheet.create({ cardEnd: { paddingBottom: spacing.md } });
