import type { ReactElement } from 'react';

import type { FormulaError } from '../../services/calculation/formula';
import { createThemedStyles, spacing, Text } from '../ui';

const CONTEXT_LENGTH = 16;

/** The text around an error, with its cause marked. */
export function FormulaExcerpt({
  expression,
  error,
}: {
  expression: string;
  error: FormulaError;
}): ReactElement {
  const styles = useStyles();
  const start = Math.max(0, error.position - CONTEXT_LENGTH);
  const causeEnd = error.position + error.text.length;
  const end = causeEnd + CONTEXT_LENGTH;
  return (
    <Text aria-hidden color="textMuted" style={styles.excerpt}>
      {start > 0 && '…'}
      {expression.slice(start, error.position)}
      <Text weight="bold" color="danger" style={styles.cause}>
        {expression.slice(error.position, causeEnd) || '?'}
      </Text>
      {expression.slice(causeEnd, end)}
      {end < expression.length && '…'}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  excerpt: { paddingLeft: spacing.xl - 2, paddingTop: 2 },
  cause: { backgroundColor: colors.dangerSurface, textDecorationLine: 'underline' },
}));
