import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useQuoteEdits } from '../../hooks/useQuoteEdits';
import type { Project } from '../../services/api/records';
import { formatFieldNumber } from '../../services/forms';
import { marginSchema } from '../../services/forms/quoteSchemas';
import { Button, FormNumberField, Sheet, useZodForm } from '../ui';

export function MarginSheet({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { saveTerms } = useQuoteEdits();
  const [baseRevision] = useState(project.revision);
  const form = useZodForm(marginSchema, {
    marginPct: formatFieldNumber('percent', project.marginPct, language),
  });
  const saveMargin = form.handleSubmit(async (terms) => {
    await saveTerms(project, terms, baseRevision);
    onClose();
  });

  return (
    <Sheet
      title={t('quote.margin.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveMargin} />}
    >
      <FormNumberField
        form={form}
        name="marginPct"
        kind="percent"
        size="large"
        label={t('projects.form.margin')}
        hint={t('quote.margin.hint')}
        onSubmit={saveMargin}
      />
    </Sheet>
  );
}
