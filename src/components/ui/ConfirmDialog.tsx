import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { spacing } from './theme';
import type { ConfirmOptions } from './uiContext';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay label={title} placement="center" onRequestClose={() => onAnswer(false)}>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? <Text color="textMuted">{message}</Text> : null}
        {content}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="text"
          onPress={() => onAnswer(false)}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: 20, paddingTop: spacing.xl },
  actions: { gap: spacing.xs, paddingHorizontal: 20, paddingBottom: spacing.md },
});
