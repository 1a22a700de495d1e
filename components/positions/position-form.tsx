import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionTermsFields } from '@/components/positions/position-terms-fields';
import { Field } from '@/components/ui/form/field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { OptionField } from '@/components/ui/form/option-field';
import { TextField } from '@/components/ui/form/text-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useSavePosition } from '@/hooks/positions/use-save-position';
import { useSuggestedTitle } from '@/hooks/positions/use-suggested-title';
import {
  PositionKind,
  type ShootDetail,
  type ShootPosition,
} from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { buildPositionFormValues, positionFormSchema } from '@/lib/positions/position-form';

const { PositionCreate: fieldLimits } = limits;

interface PositionFormProps {
  shoot: ShootDetail;
  /** Absent for a new position. */
  savedPosition?: ShootPosition;
}

export function PositionForm({ shoot, savedPosition }: PositionFormProps) {
  const { t } = useTranslation();
  const { tradeOptions } = useCatalogOptions();
  const form = useForm({
    resolver: zodResolver(positionFormSchema),
    defaultValues: buildPositionFormValues(shoot, savedPosition),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  useSuggestedTitle(form);
  const submitForm = useFormSubmit(form, useSavePosition(shoot.id, savedPosition?.id).mutateAsync);
  const kindOptions = Object.values(PositionKind).map((value) => ({
    value,
    label: t(`positions.kinds.${value}`),
  }));

  return (
    <FormScreen
      title={t(savedPosition ? 'positions.editPosition' : 'positions.newPosition')}
      control={control}
      submitLabel={t('positions.editor.save')}
      onSubmit={submitForm}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Field label={t('positions.editor.kind')}>
            <SegmentedControl options={kindOptions} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <OptionField
        control={control}
        name="trade"
        label={t('positions.editor.trade')}
        options={tradeOptions}
      />
      <TextField
        control={control}
        name="title"
        label={t('positions.editor.title')}
        maxLength={fieldLimits.title.max}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('day_rate')}
      />
      <PositionTermsFields control={control} />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('positions.editor.description')}
        placeholder={t(`positions.editor.descriptionPlaceholders.${kind}`)}
        maxLength={fieldLimits.description.max}
      />
    </FormScreen>
  );
}
