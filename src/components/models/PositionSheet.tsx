import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createModelScope } from '../../services/calculation/door';
import { formulaSchema } from '../../services/catalog/modelForm';
import { useZodForm } from '../ui';
import type { ModelPreview } from './editorTypes';
import { FormulaField } from './FormulaField';
import { FormulaSheet } from './FormulaSheet';
import { useFormulaKeys } from './useFormulaKeys';

const positionSchema = z.object({ expression: formulaSchema });

/** The formula of the transom split or of a transom mullion. */
export interface PositionDraft {
  title: string;
  hint: string;
  expression: string;
  onDone: (expression: string) => void;
}

interface PositionSheetProps {
  draft: PositionDraft;
  preview: ModelPreview;
  onClose: () => void;
}

export function PositionSheet({ draft, preview, onClose }: PositionSheetProps): ReactElement {
  const { t } = useTranslation();
  const keys = useFormulaKeys();
  const form = useZodForm(positionSchema, { expression: draft.expression });
  const submitPosition = form.handleSubmit(({ expression }) => {
    draft.onDone(expression);
    onClose();
  });
  return (
    <FormulaSheet
      title={draft.title}
      preview={preview}
      keys={keys}
      isDirty={form.formState.isDirty}
      onDone={submitPosition}
      onClose={onClose}
    >
      <FormulaField
        form={form}
        name="expression"
        label={t('models.values.formula')}
        hint={draft.hint}
        scope={createModelScope(preview)}
        keys={keys}
        onSubmit={submitPosition}
      />
    </FormulaSheet>
  );
}
