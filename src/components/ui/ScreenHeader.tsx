import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';
import { useGoBack } from './useGoBack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The root of a tab has a large title and no back button. */
  isTab?: boolean;
  /** Where Back leads when there is no history. */
  backHref?: Href;
  /** Replaces the default back navigation, as between the steps of one screen. */
  onBack?: () => void;
  actions?: ReactNode;
  /** A text action at the end of the header. */
  textAction?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isTab = false,
  backHref,
  onBack,
  actions,
  textAction,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(backHref);
  return (
    <Row gap="none" style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          icon={ChevronLeft}
          size={26}
          label={t('common.back')}
          onPress={onBack ?? goBack}
        />
      )}
      <Column gap="none" fill style={[styles.titles, !actions && styles.titlesPadding]}>
        <Text role="heading" variant={isTab ? 'display' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {textAction ? <Row style={styles.textAction}>{textAction}</Row> : null}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  tabHeader: { minHeight: 64, paddingLeft: spacing.lg },
  titles: { paddingVertical: spacing.xs },
  titlesPadding: { paddingRight: spacing.md },
  textAction: { paddingRight: spacing.md },
});
