import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, toneColors, useTheme, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks a record whose latest edit has not reached the server. */
export function PendingMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.pendingSync')}>
      <Icon icon={CloudUpload} size={16} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill },
  label: { fontSize: 12, flexShrink: 1 },
});
