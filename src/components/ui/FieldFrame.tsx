import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, fontFamilies, MIN_TOUCH_SIZE, radius, spacing } from './theme';

/** The error of a field, or its hint while it has no error. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: string;
  hint?: string;
}): ReactElement | null {
  const styles = useFieldStyles();
  if (!error && !hint) return null;
  return (
    <View style={styles.message}>
      {error ? (
        <View style={styles.messageIcon}>
          <Icon icon={CircleAlert} size={14} color="danger" />
        </View>
      ) : null}
      <Text
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={error ? 'danger' : 'textMuted'}
        style={styles.fill}
      >
        {error || hint}
      </Text>
    </View>
  );
}

/** The box that text fields, selects and steppers share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  content: { flex: 1, paddingVertical: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 24,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  message: { flexDirection: 'row', gap: spacing.xs, padding: spacing.xs, paddingBottom: 0 },
  messageIcon: { paddingTop: 2 },
  fill: { flex: 1 },
}));
