import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, spacing, Text, Touchable } from '../ui';

export interface FormulaKey {
  /** What the key types. */
  text: string;
  /** Explains a name. */
  caption?: string;
}

interface FormulaKeyRowProps {
  label: string;
  keys: readonly FormulaKey[];
  onPress: (text: string) => void;
}

export function FormulaKeyRow({ label, keys, onPress }: FormulaKeyRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {keys.map(({ text, caption }) => (
        <Touchable
          key={text}
          aria-label={text}
          accessibilityHint={caption}
          onPress={() => onPress(text)}
          style={styles.target}
        >
          <View style={styles.key}>
            <Text variant={caption ? 'label' : 'subheading'} weight="semibold">
              {text}
            </Text>
            {caption ? (
              <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
                {caption}
              </Text>
            ) : null}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: spacing.card },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    paddingVertical: 3,
  },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  caption: { maxWidth: 160, fontSize: 11, lineHeight: 15 },
}));
