import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { createThemedStyles, radius, spacing } from './theme';
import type { PressHandler } from './useAsyncPress';
import { useGoBack } from './useGoBack';

type StateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** A drawing. Without one, `icon` is shown in a circle. */
  illustration?: ReactNode;
  icon?: IconComponent;
  action?: StateAction;
  secondaryAction?: StateAction;
}

export function EmptyState({
  title,
  message,
  illustration,
  icon,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && !illustration && (
        <View style={styles.circle}>
          <Icon icon={icon} size={32} color="primary" />
        </View>
      )}
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {(action || secondaryAction) && (
        <Column gap="xs" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Column>
      )}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  title?: string;
  icon?: IconComponent;
  onRetry?: PressHandler;
}

export function ErrorState({
  message,
  title,
  icon = CloudAlert,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('common.errorTitle')}
      message={message}
      action={onRetry && { label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

export function NoResultsState({ onClear }: { onClear?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      action={
        onClear && { label: t('common.clearFilters'), variant: 'secondary', onPress: onClear }
      }
    />
  );
}

/** For a record that was deleted while its screen was open or linked. */
export function NotFoundState({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon={FileX}
      title={title ?? t('common.notFound')}
      message={t('common.notFoundMessage')}
      action={{ label: t('common.goBack'), variant: 'secondary', onPress: goBack }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 20,
    paddingVertical: spacing.xl,
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySurface,
  },
  title: { fontSize: 20, lineHeight: 28 },
  actions: { alignSelf: 'stretch' },
}));
