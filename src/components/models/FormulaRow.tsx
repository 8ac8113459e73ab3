import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, Column, FieldMessage, ListRow, spacing, Text, type MenuAction } from '../ui';

interface FormulaRowProps {
  title: string;
  subtitle: string;
  /** Formulas that need the row's whole width. */
  footnote?: string;
  /** The result at the test size. */
  result: ReactNode;
  error?: string;
  onEdit: () => void;
  onRemove?: () => void;
  extraActions?: (MenuAction | false)[];
}

/** A part, parameter, variable or layout position in the model editor. */
export function FormulaRow({
  title,
  subtitle,
  footnote,
  result,
  error,
  onEdit,
  onRemove,
  extraActions = [],
}: FormulaRowProps): ReactElement {
  const { t } = useTranslation();
  const actions = [
    { label: t('common.edit'), icon: Pencil, onPress: onEdit },
    ...extraActions,
    onRemove !== undefined && {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: onRemove,
    },
  ];
  return (
    <Column gap="none">
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={result}
        onPress={onEdit}
        action={
          <ActionMenu
            label={t('catalog.actions.menu', { name: title })}
            title={title}
            actions={actions}
          />
        }
      />
      {footnote ? (
        <Text variant="caption" color="textMuted" onPress={onEdit} style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
      {error ? (
        <View style={styles.error}>
          <FieldMessage error={error} />
        </View>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.card, paddingBottom: 10 },
  error: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.card - spacing.xs,
    paddingBottom: spacing.sm,
  },
});
