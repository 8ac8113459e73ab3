import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** The row's number, right-aligned in bold tabular figures. */
  value?: string;
  valueCaption?: string;
  icon?: IconComponent;
  /** Colors the title and the icon. */
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, such as an `IconButton`, outside the row's touch area. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: PressHandler;
  disabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, valueCaption, icon, color, leading, trailing, action } = props;
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(props.onPress);
  const contentStyle = [styles.content, action ? styles.beforeAction : null];
  const content = (
    <>
      {icon && <Icon icon={icon} color={color ?? 'textMuted'} />}
      {leading}
      <View style={styles.texts}>
        <Text weight="medium" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <View style={styles.values}>
          <Text variant="subheading" tabular align="right">
            {value}
          </Text>
          {valueCaption ? (
            <Text variant="caption" color="textMuted" tabular align="right">
              {valueCaption}
            </Text>
          ) : null}
        </View>
      )}
      {trailing}
      {isPending && <ActivityIndicator color={colors.textMuted} />}
      {props.hasChevron && !isPending && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touchable disabled={props.disabled} onPress={handlePress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  beforeAction: { paddingRight: 0 },
  texts: { flex: 1 },
  values: { maxWidth: '60%' },
});
