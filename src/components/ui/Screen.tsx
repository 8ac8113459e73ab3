import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { KeyboardScrollView } from './KeyboardScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createThemedStyles, spacing } from './theme';
import type { PressHandler } from './useAsyncPress';
import { useRefreshControl } from './useRefreshControl';

const FAB_CLEARANCE = 72;

/** An app-wide notice that every screen shows under its header. It supplies its own margins. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The padding that keeps the end of a screen's content clear of the home bar and the FAB. */
export const BottomPaddingContext = createContext<number>(spacing.lg);

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** `scroll` pads and scrolls the children. `fixed` lets a `List` fill the screen. */
  body?: 'scroll' | 'fixed';
  /** Stays between the header and the body, such as a search field and chips. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** Pull to refresh for a `scroll` body. A `List` takes its own. */
  onRefresh?: PressHandler;
  /** A `scroll` body starts again from the top when this changes. */
  scrollKey?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  body = 'scroll',
  toolbar,
  footer,
  fab,
  onRefresh,
  scrollKey,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const refreshControl = useRefreshControl(onRefresh);
  // The tab bar already covers the bottom inset.
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  const bottomPadding = spacing.lg + (footer ? 0 : bottomInset) + (fab ? FAB_CLEARANCE : 0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {banner}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.fill}>
        {body === 'scroll' ? (
          <KeyboardScrollView
            key={scrollKey}
            refreshControl={refreshControl}
            contentStyle={[styles.content, { paddingBottom: bottomPadding }]}
          >
            {children}
          </KeyboardScrollView>
        ) : (
          <BottomPaddingContext value={bottomPadding}>{children}</BottomPaddingContext>
        )}
        {fab ? (
          <View style={[styles.fab, { bottom: spacing.lg + (footer ? 0 : bottomInset) }]}>
            {fab}
          </View>
        ) : null}
      </View>
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  fab: { position: 'absolute', right: spacing.lg },
}));
