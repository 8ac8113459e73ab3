import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { evaluateModel } from '../../services/calculation/door';
import { DoorElevation } from '../drawing';
import { Card, Column, NumberField, Row, spacing, Switch, Text } from '../ui';
import type { ModelPreview, TestSize } from './editorTypes';

const FIELD_WIDTH = 124;
const DRAWING_HEIGHT = 168;

interface TestSizeCardProps {
  preview: ModelPreview;
  testSize: TestSize;
  onChange: (testSize: TestSize) => void;
}

/** The model's drawing, beside the size at which the editor evaluates its formulas. */
export function TestSizeCard({ preview, testSize, onChange }: TestSizeCardProps): ReactElement {
  const { t } = useTranslation();
  const drawingWidth = useWindowDimensions().width - 2 * spacing.lg - FIELD_WIDTH - 3 * spacing.sm;
  return (
    <Row align="stretch">
      <Card style={styles.drawing}>
        <DoorElevation
          elevation={evaluateModel(preview).elevation}
          width={drawingWidth}
          height={DRAWING_HEIGHT}
          showDimensions
          accessibilityLabel={t('models.editor.tabs.layout')}
        />
      </Card>
      <Column gap="sm" style={styles.fields}>
        <NumberField
          kind="length"
          size="large"
          label={t('models.editor.testWidth')}
          value={testSize.widthText ?? String(preview.widthMm)}
          onChangeText={(widthText) => onChange({ ...testSize, widthText })}
        />
        <NumberField
          kind="length"
          size="large"
          label={t('models.editor.testHeight')}
          value={testSize.heightText ?? String(preview.heightMm)}
          onChangeText={(heightText) => onChange({ ...testSize, heightText })}
        />
        <Row gap="xs" style={styles.direction}>
          <Text variant="caption" color="textMuted" style={styles.directionLabel}>
            {t('doors.options.inward')}
          </Text>
          <Switch
            label={t('doors.options.inward')}
            value={testSize.opensInward}
            onChange={(opensInward) => onChange({ ...testSize, opensInward })}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 0 },
  direction: { paddingLeft: spacing.xs },
  directionLabel: { flex: 1 },
  fields: { width: FIELD_WIDTH },
});
