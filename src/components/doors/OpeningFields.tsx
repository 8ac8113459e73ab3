import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Elevation } from '../../services/api/records';
import type { ModelOptions } from '../../services/doors/modelOptions';
import { DoorElevation } from '../drawing';
import { Column, FormSegmentedControl, Row } from '../ui';
import type { DoorFormControl } from './useDoorForm';

interface OpeningFieldsProps {
  form: DoorFormControl;
  modelOptions: ModelOptions;
  elevation: Elevation;
}

/** The hinge side and direction, beside the drawing that they change. */
export function OpeningFields(props: OpeningFieldsProps): ReactElement | null {
  const { form, modelOptions, elevation } = props;
  const { t } = useTranslation();
  if (!modelOptions.hasHingeSide && !modelOptions.hasDirection) return null;
  return (
    <Row gap="md">
      <Column gap="sm" fill>
        {modelOptions.hasHingeSide && (
          <FormSegmentedControl
            form={form}
            name="hingeSide"
            label={t(`doors.options.${elevation.leafCount > 1 ? 'activeLeaf' : 'hingeSide'}`)}
            options={[
              { value: 'left', label: t('doors.options.left') },
              { value: 'right', label: t('doors.options.right') },
            ]}
          />
        )}
        {modelOptions.hasDirection && (
          <FormSegmentedControl
            form={form}
            name="opensInward"
            label={t('doors.options.direction')}
            options={[
              { value: false, label: t('doors.options.outward') },
              { value: true, label: t('doors.options.inward') },
            ]}
          />
        )}
      </Column>
      <DoorElevation elevation={elevation} width={104} height={140} />
    </Row>
  );
}
