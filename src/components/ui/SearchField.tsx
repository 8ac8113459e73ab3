import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MIN_TOUCH_SIZE, spacing } from './theme';
import { useKeyboardProps } from './useKeyboardProps';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const keyboardProps = useKeyboardProps('search');
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.frame, styles.frame, isFocused && fieldStyles.focused]}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        {...keyboardProps}
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md, paddingRight: 0 },
  input: { minHeight: MIN_TOUCH_SIZE, fontSize: 15 },
});
