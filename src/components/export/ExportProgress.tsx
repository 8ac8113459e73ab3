import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportStep } from '../../hooks/useDocumentFile';
import { Column, ProgressBar, Text } from '../ui';

const STEP_FRACTIONS: Record<ExportStep, number> = { layout: 1 / 3, pdf: 2 / 3 };

export function LabelledProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  return (
    <Column gap="xs" aria-live="polite">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

export function ExportProgress({ step }: { step: ExportStep }): ReactElement {
  const { t } = useTranslation();
  return <LabelledProgress label={t(`exporting.steps.${step}`)} fraction={STEP_FRACTIONS[step]} />;
}
