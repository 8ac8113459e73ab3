import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FUNCTION_NAMES } from '../../services/calculation/formula';
import { Button, MIN_TOUCH_SIZE, Sheet, spacing, type PressHandler } from '../ui';
import type { ModelPreview } from './editorTypes';
import { FormulaKeyRow, type FormulaKey } from './FormulaKeyRow';
import type { FormulaKeys } from './useFormulaKeys';

const OPERATOR_KEYS: FormulaKey[] = [
  '-',
  '+',
  '/',
  '*',
  '(',
  ')',
  ';',
  '<',
  '>',
  '=',
  ...FUNCTION_NAMES.map((name) => `${name}(`),
].map((text) => ({ text }));

interface FormulaSheetProps {
  title: string;
  preview: ModelPreview;
  keys: FormulaKeys;
  isDirty: boolean;
  onDone: PressHandler;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of formula fields, with keys for names and operators right above the keyboard. */
export function FormulaSheet({
  title,
  preview,
  keys,
  isDirty,
  onDone,
  onClose,
  children,
}: FormulaSheetProps): ReactElement {
  const { t } = useTranslation();
  const { model, system, widthMm, heightMm } = preview;
  const nameKeys: FormulaKey[] = [
    { text: 'W', caption: t('models.formula.captions.width') },
    { text: 'H', caption: t('models.formula.captions.height') },
    { text: 'P', caption: t('models.formula.captions.panels') },
    ...[...model.parameters, ...model.variables, ...system.constants].map(({ name, label }) => ({
      text: name,
      caption: label,
    })),
    { text: 'opensInward', caption: t('models.formula.captions.opensInward') },
  ];
  return (
    <Sheet
      title={title}
      subtitle={t('models.formula.testSize', { width: widthMm, height: heightMm })}
      isDirty={isDirty}
      onClose={onClose}
      headerAction={<Button label={t('common.done')} onPress={onDone} style={styles.done} />}
      footer={
        <View style={styles.footer}>
          <FormulaKeyRow
            label={t('models.formula.operators')}
            keys={OPERATOR_KEYS}
            onPress={keys.insertText}
          />
          <FormulaKeyRow
            label={t('models.formula.names')}
            keys={nameKeys}
            onPress={keys.insertText}
          />
        </View>
      }
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: -spacing.lg, marginVertical: -6 },
  done: { minHeight: MIN_TOUCH_SIZE, minWidth: 88 },
});
