import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CatalogSnapshot, CutPart, Pane } from '../../services/api/records';
import { getGlassLabel, getProfileLabel, type SizeChange } from '../../services/calculation/door';
import { formatAngles, formatSize } from '../../utils';
import { Column, Icon, Row, Text } from '../ui';

interface SizeChangeRowsProps {
  changes: readonly SizeChange[];
  /** The old and the new snapshot, which name the profiles and glass types. */
  snapshots: readonly CatalogSnapshot[];
}

/** Each text of an item: the size first, then the count, the angles and the material. */
function listTexts(item: CutPart | Pane, snapshots: readonly CatalogSnapshot[]): string[] {
  if ('lengthMm' in item) {
    const profile = snapshots
      .flatMap(({ profiles }) => profiles)
      .find(({ id }) => id === item.profileId);
    const profileLabel = profile ? getProfileLabel(profile) : '';
    return [`${item.lengthMm}`, `×${item.count}`, formatAngles(item), profileLabel];
  }
  const glassType = snapshots
    .flatMap(({ glassTypes }) => glassTypes)
    .find(({ id }) => id === item.glassTypeId);
  return [formatSize(item), `×${item.count}`, glassType ? getGlassLabel(glassType) : ''];
}

/** Always gives the size, and of the rest only what differs from `otherTexts`. */
function joinDifferences(texts: string[], otherTexts: string[] | null): string {
  return texts
    .filter((text, index) => index === 0 || (otherTexts ? text !== otherTexts[index] : index === 1))
    .join(' ')
    .trim();
}

export function SizeChangeRows({ changes, snapshots }: SizeChangeRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="list">
      {changes.map((change, index) => {
        const oldTexts = change.before && listTexts(change.before, snapshots);
        const newTexts = change.after && listTexts(change.after, snapshots);
        const before = oldTexts
          ? joinDifferences(oldTexts, newTexts)
          : t('doors.sizeChanges.added');
        const after = newTexts
          ? joinDifferences(newTexts, oldTexts)
          : t('doors.sizeChanges.removed');
        return (
          <Row
            key={index}
            wrap
            gap="xs"
            justify="flex-end"
            accessible
            role="listitem"
            aria-label={t('doors.sizeChanges.description', {
              name: change.partName,
              before,
              after,
            })}
          >
            <Text variant="label" weight="regular" style={styles.name}>
              {change.partName}
            </Text>
            <Row gap="xs" style={styles.shrink}>
              <Text color="textMuted" tabular align="right" style={styles.shrink}>
                {before}
              </Text>
              <Icon icon={ArrowRight} size={14} color="textMuted" />
              <Text variant="subheading" tabular align="right" style={styles.shrink}>
                {after}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
});
