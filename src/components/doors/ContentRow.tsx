import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, spacing, Text } from '../ui';

interface ContentRowProps {
  name: string;
  caption: string;
  /** Shown in red under the caption. */
  problem?: string;
  icon?: ReactNode;
  size: string;
  count: number;
}

/** A part or a pane. Screen readers read it as one item. */
export function ContentRow(props: ContentRowProps): ReactElement {
  const { name, caption, problem, icon, size, count } = props;
  return (
    <Row accessible role="listitem" style={styles.row}>
      <Column gap="none" fill>
        <Text weight="medium">{name}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        {problem ? (
          <Text variant="caption" weight="medium" color="danger">
            {problem}
          </Text>
        ) : null}
      </Column>
      {icon}
      <Text
        variant="heading"
        color={problem ? 'danger' : 'text'}
        tabular
        align="right"
        style={styles.size}
      >
        {size}
      </Text>
      <Text color="textMuted" tabular align="right" style={styles.count}>
        {`×${count}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: spacing.card, paddingVertical: 6 },
  size: { minWidth: 52 },
  count: { minWidth: 28 },
});
