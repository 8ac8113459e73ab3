import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end of the line, such as a count. */
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel'>;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" weight="semibold" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" weight="medium" color="textMuted" tabular>
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { flex: 1 },
  // The touch target overflows the line, so headers with and without an action are equally high.
  action: { marginVertical: -spacing.card, gap: spacing.xs },
  content: { gap: spacing.md },
});
