import type { UseFormReturn } from 'react-hook-form';

import type { DoorModelInput, ProfileSystemInput } from '../../services/api/records';
import type { ModelAtSize } from '../../services/calculation/door';
import type { ModelFormOutput, ModelFormValues } from '../../services/catalog/modelForm';

/** The records as they were when the editor opened. */
export interface OpenedModel {
  model: DoorModelInput;
  system: ProfileSystemInput;
  /** Null for a new model. */
  baseRevision: number | null;
}

/** The size as typed. A null text follows the model's typical size. */
export interface TestSize {
  widthText: string | null;
  heightText: string | null;
  opensInward: boolean;
}

export type ModelForm = UseFormReturn<ModelFormValues, unknown, ModelFormOutput>;

/** The unsaved model at the editor's test size. */
export interface ModelPreview extends ModelAtSize {
  model: DoorModelInput;
  system: ProfileSystemInput;
}

export type ModelChanges = Partial<
  Pick<ModelFormValues, 'rules' | 'parameters' | 'variables' | 'layout' | 'type' | 'imageUri'>
>;

export interface EditorTabProps {
  preview: ModelPreview;
  onChange: (changes: ModelChanges) => void;
}
