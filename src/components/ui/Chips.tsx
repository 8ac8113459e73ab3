import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice in a line as wide as the screen. It keeps the selected chip in view. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [centersByKey, setCentersByKey] = useState<Record<string, number>>({});
  const selectedCenterX = centersByKey[String(value)];

  useEffect(() => {
    if (selectedCenterX === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenterX - windowWidth / 2) });
  }, [selectedCenterX, windowWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentersByKey((centers) => ({
                ...centers,
                [String(option.value)]: layout.x + layout.width / 2,
              }))
            }
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'background' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -6 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
