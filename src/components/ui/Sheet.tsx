import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { KeyboardScrollView } from './KeyboardScrollView';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';
import { useConfirmDiscard } from './useUnsavedChangesGuard';

interface SheetProps {
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Asks before closing. */
  isDirty?: boolean;
  /** For content whose height changes while the user types. */
  isFullHeight?: boolean;
  /** Sits before the Close button, for a sheet whose footer has no room for its main action. */
  headerAction?: ReactNode;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, mounted while it is open. Its children cannot read the route's or a form's React context. */
export function Sheet({
  onClose,
  title,
  subtitle,
  isDirty = false,
  isFullHeight = false,
  headerAction,
  toolbar,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { bottom: bottomInset } = useSafeAreaInsets();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay
      label={title}
      placement={isFullHeight ? 'fullHeight' : 'bottom'}
      onRequestClose={() => void requestClose()}
    >
      <Row style={styles.header}>
        <Column gap="none" fill style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {headerAction}
        <IconButton
          icon={X}
          color="textMuted"
          label={t('common.close')}
          onPress={() => void requestClose()}
        />
      </Row>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <KeyboardScrollView
        contentStyle={[styles.content, !footer && { paddingBottom: spacing.lg + bottomInset }]}
      >
        {children}
      </KeyboardScrollView>
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { paddingVertical: spacing.xs },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
