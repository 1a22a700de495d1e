import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/form/field-row';
import { FormScreen } from '@/components/ui/form/form-screen';
import { PickerField } from '@/components/ui/form/picker-field';
import { TextField } from '@/components/ui/form/text-field';
import { Notice } from '@/components/ui/notice';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useSaveProject } from '@/hooks/profiles/use-cv-mutations';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { limits } from '@/lib/api/generated/limits';
import type { ScreenProps } from '@/lib/navigation/routes';
import { projectFormSchema } from '@/lib/profiles/project-form';

const { ManualProjectCreate: fieldLimits } = limits;

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>) {
  const { t } = useTranslation();
  const { getTradeLabel } = useCatalog();
  const { genreOptions } = useCatalogOptions();
  const { projectId } = route.params;
  const profile = useOwnProfile();
  const project = profile.manual_projects.find(({ id }) => id === projectId);
  const form = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      title: project?.title ?? '',
      role: project?.role ?? profile.trades.map(getTradeLabel)[0] ?? '',
      year: project?.year.toString() ?? '',
      genre: project?.genre ?? 'short_film',
    },
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, useSaveProject(projectId).mutateAsync);

  return (
    <FormScreen
      title={t(projectId ? 'profiles.project.edit' : 'profiles.project.add')}
      control={control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      {!projectId && (
        <Notice icon="film-outline" tone="neutral" message={t('profiles.project.introduction')} />
      )}
      <TextField
        control={control}
        name="title"
        label={t('profiles.project.title')}
        maxLength={fieldLimits.title.max}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('role')}
      />
      <TextField
        control={control}
        name="role"
        label={t('profiles.project.role')}
        maxLength={fieldLimits.role.max}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('year')}
      />
      <FieldRow>
        <TextField
          control={control}
          name="year"
          label={t('profiles.project.year')}
          inputMode="numeric"
          returnKeyType="done"
        />
        <PickerField
          control={control}
          name="genre"
          label={t('profiles.project.genre')}
          options={genreOptions}
        />
      </FieldRow>
    </FormScreen>
  );
}
