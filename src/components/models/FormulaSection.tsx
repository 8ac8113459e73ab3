import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, RowGroup, Section, spacing, Text } from '../ui';

interface FormulaSectionProps {
  title: string;
  /** Explains the section while it has no rows. */
  emptyMessage: string;
  addLabel: string;
  onAdd: () => void;
  children: ReactElement[];
}

export function FormulaSection({
  title,
  emptyMessage,
  addLabel,
  onAdd,
  children,
}: FormulaSectionProps): ReactElement {
  const isEmpty = children.length === 0;
  return (
    <Section title={title} detail={isEmpty ? undefined : String(children.length)}>
      <RowGroup>
        {isEmpty ? (
          <Text variant="label" weight="regular" color="textMuted" style={styles.emptyMessage}>
            {emptyMessage}
          </Text>
        ) : (
          children
        )}
        <ListRow icon={Plus} color="primary" title={addLabel} onPress={onAdd} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ emptyMessage: { padding: spacing.card } });
