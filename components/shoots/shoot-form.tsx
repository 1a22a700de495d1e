import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CoverField } from '@/components/shoots/cover-field';
import { DateTimeField } from '@/components/ui/form/date-time-field';
import { Field } from '@/components/ui/form/field';
import { FieldRow } from '@/components/ui/form/field-row';
import { FormScreen } from '@/components/ui/form/form-screen';
import { OptionField } from '@/components/ui/form/option-field';
import { PickerField } from '@/components/ui/form/picker-field';
import { TextField } from '@/components/ui/form/text-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { useShootFormSubmit } from '@/hooks/shoots/use-shoot-form-submit';
import { type ShootDetail, Visibility } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { buildShootFormValues, shootFormSchema } from '@/lib/shoots/shoot-form';

const { ShootCreate: fieldLimits } = limits;

interface ShootFormProps {
  shootId: string;
  /** Absent for a new shoot. */
  savedShoot?: ShootDetail;
  onSaved?: () => void;
}

export function ShootForm({ shootId, savedShoot, onSaved }: ShootFormProps) {
  const { t } = useTranslation();
  const { genreOptions, regionOptions } = useCatalogOptions();
  const homeRegion = useOwnProfile().region ?? '';
  const form = useForm({
    resolver: zodResolver(shootFormSchema),
    defaultValues: buildShootFormValues(savedShoot ?? { region: homeRegion }),
  });
  const { control } = form;
  const startDate = useWatch({ control, name: 'start_date' });
  const submitForm = useShootFormSubmit(form, shootId, savedShoot);
  const visibilityOptions = Object.values(Visibility).map((value) => ({
    value,
    label: t(`shoots.visibilities.${value}`),
  }));

  return (
    <FormScreen
      title={t(savedShoot ? 'shoots.editShoot' : 'shoots.newShoot')}
      control={control}
      submitLabel={t(savedShoot ? 'common.save' : 'shoots.editor.saveDraft')}
      onSubmit={submitForm}
      onSaved={onSaved}
    >
      <CoverField
        control={control}
        shootId={shootId}
        savedCoverUrl={savedShoot?.cover_url ?? null}
      />
      <TextField
        control={control}
        name="title"
        label={t('shoots.editor.title')}
        maxLength={fieldLimits.title.max}
        returnKeyType="done"
      />
      <PickerField
        control={control}
        name="genre"
        label={t('shoots.editor.genre')}
        options={genreOptions}
      />
      <FieldRow>
        <DateTimeField
          mode="date"
          control={control}
          name="start_date"
          label={t('shoots.editor.startDate')}
        />
        <DateTimeField
          mode="date"
          control={control}
          name="end_date"
          label={t('shoots.editor.endDate')}
          suggestedValue={startDate}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="location_city"
          label={t('shoots.editor.city')}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <OptionField
          control={control}
          name="region"
          label={t('shoots.editor.region')}
          options={regionOptions}
        />
      </FieldRow>
      <Controller
        control={control}
        name="visibility"
        render={({ field }) => (
          <Field
            label={t('shoots.editor.visibility')}
            hint={t(`shoots.editor.visibilityHints.${field.value}`)}
          >
            <SegmentedControl
              options={visibilityOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('shoots.editor.description')}
        placeholder={t('shoots.editor.descriptionPlaceholder')}
        maxLength={fieldLimits.description.max}
      />
      <TextField
        multiline
        control={control}
        name="safety_note"
        label={t('shoots.safetyNote')}
        hint={t('shoots.editor.crewOnlyHint')}
        maxLength={fieldLimits.safety_note.max}
      />
      <TextField
        control={control}
        name="nearest_hospital"
        label={t('shoots.nearestHospital')}
        hint={t('shoots.editor.crewOnlyHint')}
        maxLength={fieldLimits.nearest_hospital.max}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
