import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { DoorModelInput } from '../../services/api/records';
import { getSizeRanges, type DoorError } from '../../services/calculation/door';
import type { DoorPreview } from '../../services/doors/previewDoor';
import { MAX_AMOUNT_VND } from '../../services/limits';
import { formatInteger } from '../../utils';
import { Banner, Button, Card, Column, Icon, Row, SectionHeader, Text } from '../ui';
import { AccessorySection, PaneSection, PartList } from './DoorContents';
import { getErrorFieldName } from './SizeFields';
import { useDoorErrorListText } from './useDoorErrorText';

function SizeHint({ model }: { model: DoorModelInput }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = getSizeRanges(model);
  return (
    <Card>
      <Row gap="md">
        <Icon icon={Ruler} size={24} color="textMuted" />
        <Column gap="xs" fill>
          <Text>{t('doors.form.enterSizes')}</Text>
          <Text variant="caption" color="textMuted">
            {t('doors.form.sizeRanges', {
              minW: width.minMm,
              maxW: width.maxMm,
              minH: height.minMm,
              maxH: height.maxMm,
            })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function PartErrors({
  errors,
  model,
}: {
  errors: DoorError[];
  model: DoorModelInput;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorListText = useDoorErrorListText();
  const hasCode = (...codes: DoorError['code'][]): boolean =>
    errors.some(({ code }) => codes.includes(code));
  return (
    <Column gap="xs">
      <Banner tone="danger" message={getErrorListText(errors)} />
      {hasCode('missingConstant') && (
        <Button
          variant="text"
          label={t('doors.picker.calibrate')}
          onPress={() =>
            router.navigate(`/systems/${model.systemId}/calibrate?modelId=${model.id}`)
          }
        />
      )}
      {hasCode('formula', 'missingPartRecord') && (
        <Button
          variant="text"
          label={t('doors.errors.openModel')}
          onPress={() => router.navigate(`/models/${model.id}`)}
        />
      )}
    </Column>
  );
}

interface PreviewSectionProps {
  preview: DoorPreview;
  model: DoorModelInput;
  showsErrors: boolean;
  /** Leaves out the heading, so that the first lengths show above the keyboard. */
  isCompact: boolean;
}

/** The cut lengths, panes and accessories, or why there are none yet. */
export function PreviewSection(props: PreviewSectionProps): ReactElement {
  const { model, showsErrors, isCompact } = props;
  // The lists take most of a keystroke's rendering, so they follow the field, drawing and price.
  const preview = useDeferredValue(props.preview);
  const { t } = useTranslation();
  const language = useLanguage();
  const { result, pricing } = preview;
  const partErrors = preview.errors.filter((error) => getErrorFieldName(error) === null);

  if (!result) {
    const hasErrors = showsErrors && partErrors.length > 0;
    return hasErrors ? (
      <PartErrors errors={partErrors} model={model} />
    ) : (
      <SizeHint model={model} />
    );
  }
  const missingNames = new Set(pricing?.missingPrices.map(({ name }) => name));
  return (
    <>
      {pricing?.isOverLimit && (
        <Banner
          tone="danger"
          message={t('doors.errors.amount', { maximum: formatInteger(MAX_AMOUNT_VND, language) })}
        />
      )}
      <Column gap="none">
        {!isCompact && (
          <SectionHeader
            title={t('doors.contents.cutLengths')}
            detail={t('doors.contents.partCount', { count: result.parts.length })}
          />
        )}
        <PartList result={result} />
      </Column>
      <PaneSection result={result} />
      <AccessorySection result={result} />
      {missingNames.size > 0 && (
        <Banner
          tone="warning"
          message={t('doors.price.missingNames', { names: [...missingNames].join(', ') })}
        />
      )}
    </>
  );
}
