import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEdits } from '../../hooks/useEdits';
import { useLanguage } from '../../hooks/useLanguage';
import { useProject } from '../../hooks/useProjects';
import { useServices } from '../../hooks/useServices';
import { useWorkshop } from '../../hooks/useWorkshop';
import type { ProjectInput } from '../../services/api/records';
import { formatFieldNumber } from '../../services/forms';
import {
  createBlankProject,
  PROJECT_STATUSES,
  projectFormSchema,
} from '../../services/projects/projectForm';
import {
  Button,
  FormNumberField,
  FormSelect,
  FormTextField,
  NotFoundState,
  Screen,
  useGoBack,
  useUnsavedChangesGuard,
  useZodForm,
} from '../ui';

interface ProjectFormProps {
  title: string;
  /** The project as it was when the form opened. */
  initialProject: Required<ProjectInput>;
  baseRevision: number | null;
  onSaved: () => void;
}

function ProjectForm({
  title,
  initialProject,
  baseRevision,
  onSaved,
}: ProjectFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { playSuccessHaptic } = useServices();
  const { saveRecords } = useEdits();
  const project = useProject(initialProject.id) ?? initialProject;
  const form = useZodForm(projectFormSchema, {
    ...initialProject,
    marginPct: formatFieldNumber('percent', initialProject.marginPct, language),
  });
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const saveProject = form.handleSubmit(async (values) => {
    // An untouched status follows the project, which a colleague may have moved on meanwhile.
    const status = values.status === initialProject.status ? project.status : values.status;
    const record = { ...project, ...values, status };
    await saveRecords([{ kind: 'projects', record, baseRevision }]);
    playSuccessHaptic();
    allowLeave();
    onSaved();
  });

  return (
    <Screen title={title} footer={<Button label={t('common.save')} onPress={saveProject} />}>
      <FormTextField
        form={form}
        name="name"
        label={t('projects.form.name')}
        autoFocus={baseRevision === null}
        next="client"
      />
      <FormTextField
        form={form}
        name="client"
        label={t('projects.form.client')}
        autoCapitalize="words"
        next="clientPhone"
      />
      <FormTextField
        form={form}
        name="clientPhone"
        label={t('projects.form.clientPhone')}
        inputMode="tel"
        next="note"
      />
      <FormTextField
        form={form}
        name="note"
        label={t('projects.form.note')}
        hint={t('projects.form.noteHint')}
        multiline
      />
      <FormNumberField
        form={form}
        name="marginPct"
        kind="percent"
        label={t('projects.form.margin')}
      />
      <FormSelect
        form={form}
        name="status"
        label={t('projects.status.label')}
        options={PROJECT_STATUSES.map((value) => ({ value, label: t(`projects.status.${value}`) }))}
      />
    </Screen>
  );
}

export function NewProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const workshop = useWorkshop();
  const [project] = useState(() => createBlankProject(createId(), workshop));
  return (
    <ProjectForm
      title={t('projects.form.newTitle')}
      initialProject={project}
      baseRevision={null}
      onSaved={() => router.replace(`/projects/${project.id}`)}
    />
  );
}

export function EditProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const [project] = useState(useProject(projectId));
  const goBack = useGoBack(`/projects/${projectId}`);
  const title = t('projects.form.editTitle');
  if (!project) {
    return (
      <Screen title={title}>
        <NotFoundState />
      </Screen>
    );
  }
  return (
    <ProjectForm
      title={title}
      initialProject={project}
      baseRevision={project.revision}
      onSaved={goBack}
    />
  );
}
