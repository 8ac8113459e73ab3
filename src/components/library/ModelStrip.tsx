import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getMissingConstants, getModelElevation } from '../../services/calculation/door';
import type { SystemFile } from '../../services/library/systemFile';
import { ModelCard } from '../models/ModelCard';
import { Badge, spacing } from '../ui';

/** Narrower than half a phone, so that a cut-off third card shows that the strip scrolls. */
const CARD_WIDTH = 148;

/** A file's models, drawn in one row that scrolls sideways from edge to edge of the screen. */
export const ModelStrip = memo(function ModelStrip({ file }: { file: SystemFile }): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      data={file.models}
      initialNumToRender={4}
      keyExtractor={({ id }) => id}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: model }) => (
        <ModelCard
          name={model.name}
          elevation={getModelElevation(model, file.system)}
          width={CARD_WIDTH}
        >
          {getMissingConstants(model, file.system).length > 0 && (
            <Badge tone="warning" label={t('models.needsCalibration')} />
          )}
        </ModelCard>
      )}
    />
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
