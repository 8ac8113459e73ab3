import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  showsLabel?: boolean;
}

/** A single choice among two to four short options. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  showsLabel = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {showsLabel && (
        <Text variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <Text
                  variant="label"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'primary' : 'textMuted'}
                  align="center"
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
  track: {
    flexDirection: 'row',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input - 3,
  },
  selected: { backgroundColor: colors.primarySurface },
}));
