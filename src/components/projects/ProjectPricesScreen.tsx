import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { selectUsedRecords } from '../../services/library/missingPrices';
import { MissingPricesForm } from '../library/MissingPricesForm';
import { ProjectGate } from './ProjectGate';

/** Asks only for the prices that the project lacks, then offers to recalculate it with them. */
export function ProjectPricesScreen(): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return (
    <ProjectGate title={t('library.prices.title')}>
      {(project, { doors }) => (
        <MissingPricesForm
          records={selectUsedRecords(catalog, doors)}
          subtitle={project.name}
          onSaved={() => router.replace(`/projects/${project.id}/recalculate`)}
        />
      )}
    </ProjectGate>
  );
}
