import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomPaddingContext } from './Screen';
import { spacing } from './theme';
import type { PressHandler } from './useAsyncPress';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: PressHandler;
  /** Separates items that are cards of their own. */
  hasGaps?: boolean;
}

function ListGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualized list with the padding of a `Screen` whose body is `fixed`. */
export function List<Item>({
  onRefresh,
  hasGaps = false,
  contentContainerStyle,
  ...listProps
}: ListProps<Item>): ReactElement {
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise an item inserted at the top appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={hasGaps ? ListGap : undefined}
      refreshControl={refreshControl}
      {...listProps}
      contentContainerStyle={StyleSheet.flatten([
        { paddingHorizontal: spacing.lg, paddingBottom },
        contentContainerStyle,
      ])}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: spacing.md } });
