import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** A card of rows, with a divider between each two children. */
export function RowGroup({ children, style }: Pick<CardProps, 'children' | 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a `RowGroup`, for virtualized lists, where the rows share no parent. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}
    >
      {index > 0 && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.card, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.card },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
