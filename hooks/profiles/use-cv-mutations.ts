import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCreationId } from '@/hooks/forms/use-creation-id';
import { useProfileMutation } from '@/hooks/profiles/use-profile-mutation';
import type { CvEntryDetail, ManualProjectDetail } from '@/lib/api/generated/api.schemas';
import {
  createManualProject,
  deleteManualProject,
  updateCvEntry,
  updateManualProject,
} from '@/lib/api/generated/portfolio';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import type { ProjectFormValues } from '@/lib/profiles/project-form';

/** Creates a project unless `projectId` is given. */
export function useSaveProject(
  projectId?: string,
): UseMutationResult<unknown, Error, ProjectFormValues> {
  const { t } = useTranslation();
  const newProjectId = useCreationId();
  return useProfileMutation((values: ProjectFormValues) => {
    const body = { ...values, year: Number(values.year) };
    return projectId
      ? updateManualProject(projectId, body)
      : createManualProject({ ...body, id: newProjectId });
  }, t('profiles.project.saved'));
}

/** Returns a function that asks for confirmation, then deletes `project`. */
export function useDeleteProject(): (project: ManualProjectDetail) => void {
  const { t } = useTranslation();
  const { mutate } = useProfileMutation(
    (projectId: string) => deleteManualProject(projectId),
    t('profiles.project.deleted'),
  );
  return ({ id, title }) =>
    requestConfirmation({
      title: t('profiles.project.deleteTitle', { title }),
      message: t('profiles.project.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => mutate(id),
    });
}

export function useToggleCvEntry(): (entry: CvEntryDetail) => void {
  const { t } = useTranslation();
  return useProfileMutation(
    (entry: CvEntryDetail) => updateCvEntry(entry.id, { is_hidden: !entry.is_hidden }),
    t('profiles.cv.updated'),
  ).mutate;
}
