import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import type { RuleOutcome } from '../../services/calculation/door';
import { formatPlainDecimal } from '../../utils';
import { AngleIcon } from '../drawing';
import { Badge, Column, Row, Text } from '../ui';

/** A result at the test size. Null shows a dash. */
export function ResultText({ text }: { text: string | number | null }): ReactElement {
  return (
    <Text
      variant="heading"
      weight="bold"
      color={text === null ? 'textMuted' : 'text'}
      align="right"
      tabular
    >
      {text ?? '–'}
    </Text>
  );
}

export function RuleResult({ outcome }: { outcome: RuleOutcome }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { rule, status, count, length, width, height } = outcome;
  if (status === 'omitted') return <Badge label={t('models.rules.omitted')} />;

  const countText = count.value === null ? null : formatPlainDecimal(count.value, language);
  if (rule.kind === 'accessory') return <ResultText text={countText} />;

  const paneSize =
    width.value === null || height.value === null ? null : `${width.value} × ${height.value}`;
  return (
    <Column gap="none" align="flex-end" style={styles.result}>
      <ResultText text={rule.kind === 'glass' ? paneSize : length.value} />
      <Row gap="xs">
        {rule.kind === 'profile' && (
          <AngleIcon startAngle={rule.startAngle} endAngle={rule.endAngle} />
        )}
        <Text variant="caption" color="textMuted" tabular>
          ×{countText ?? '–'}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ result: { maxWidth: '55%' } });
