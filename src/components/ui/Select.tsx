import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { matchesQuery } from '../../utils';
import { RowGroup } from './Card';
import type { ChoiceProps } from './Chips';
import { NoResultsState } from './EmptyState';
import { FieldMessage, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface OptionSheetProps<Value> extends Omit<ChoiceProps<Value>, 'value'> {
  value?: Value;
  /** Shown when there are no options. */
  emptyMessage?: string;
  onClose: () => void;
}

/** Holds the typed text inside the sheet, as `Portal` requires of a controlled input. */
function OptionSearchField({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <SearchField
      value={text}
      placeholder={t('common.search')}
      onChangeText={(nextText) => {
        setText(nextText);
        onSearch(nextText);
      }}
    />
  );
}

/** The option list of a `Select`. Mount it while it is open. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  emptyMessage,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter((option) =>
    matchesQuery(`${option.label} ${option.description ?? ''}`, query),
  );
  return (
    <Sheet
      title={label}
      onClose={onClose}
      isFullHeight={hasSearch}
      toolbar={hasSearch && <OptionSearchField onSearch={setQuery} />}
    >
      {options.length === 0 && (
        <Text color="textMuted" style={styles.emptyMessage}>
          {emptyMessage ?? t('common.noOptions')}
        </Text>
      )}
      {options.length > 0 && matches.length === 0 && <NoResultsState />}
      {matches.length > 0 && (
        <RowGroup>
          {matches.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                style={styles.option}
                onPress={() => {
                  onClose();
                  onChange(option.value);
                }}
              >
                <Column gap="none" fill>
                  <Text
                    weight={isSelected ? 'semibold' : 'medium'}
                    color={isSelected ? 'primary' : 'text'}
                  >
                    {option.label}
                  </Text>
                  {option.description ? (
                    <Text variant="caption" color="textMuted">
                      {option.description}
                    </Text>
                  ) : null}
                </Column>
                {isSelected && <Icon icon={Check} color="primary" />}
              </Touchable>
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}

export interface SelectProps<Value> extends ChoiceProps<Value> {
  emptyMessage?: string;
  error?: string;
  hint?: string;
  /** Puts the label and the value on one line, as in a filter. */
  isInline?: boolean;
}

export function Select<Value>({
  error,
  hint,
  isInline = false,
  ...choiceProps
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = choiceProps;
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? t('common.choose');
  return (
    <View>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.frame, error ? fieldStyles.invalid : null]}
      >
        <View style={[fieldStyles.content, isInline && styles.inline]}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text
            variant="subheading"
            weight={isInline ? 'semibold' : 'regular'}
            color={selectedOption ? 'text' : 'textMuted'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText}
          </Text>
        </View>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
      {isOpen && <OptionSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: spacing.xs },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flexShrink: 1, lineHeight: 24 },
});
