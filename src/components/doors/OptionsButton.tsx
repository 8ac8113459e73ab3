import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { getGlassLabel } from '../../services/calculation/door';
import type { DoorFormValues } from '../../services/doors/formSchema';
import type { ModelOptions } from '../../services/doors/modelOptions';
import { joinDetails } from '../../utils';
import { Column, Icon, spacing, Text, Touchable, useFieldStyles } from '../ui';

interface OptionsButtonProps {
  values: DoorFormValues;
  modelOptions: ModelOptions;
  onPress: () => void;
}

/** Sums up the door's choices, and opens the sheet that edits them. */
export function OptionsButton({ values, modelOptions, onPress }: OptionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { glassTypes, accessorySets } = useCatalog();
  const glassType = glassTypes[values.glassTypeId ?? ''];
  const glassName = glassType ? getGlassLabel(glassType) : t('doors.options.noGlass');
  const accessorySetName =
    accessorySets[values.accessorySetId ?? '']?.name ?? t('doors.options.noAccessorySet');
  const title = joinDetails([
    values.color,
    modelOptions.hasDirection && t(`doors.options.${values.opensInward ? 'inward' : 'outward'}`),
  ]);
  const summary = joinDetails([title, modelOptions.hasGlass && glassName, accessorySetName]);
  return (
    <Touchable
      aria-label={t('doors.form.optionsSummary', { summary })}
      onPress={onPress}
      style={[fieldStyles.frame, styles.button]}
    >
      <Column gap="none" fill>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {title || t('doors.form.options')}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {modelOptions.hasGlass ? glassName : accessorySetName}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 60, gap: 0, paddingVertical: spacing.xs, paddingRight: spacing.sm },
});
