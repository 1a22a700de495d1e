import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/form/field';
import { TextField } from '@/components/ui/form/text-field';
import { RadioGroup } from '@/components/ui/radio-group';
import { Sheet } from '@/components/ui/sheet';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useCreateReport } from '@/hooks/moderation/use-create-report';
import { ReportReason, type ReportTargetType } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { reportFormSchema } from '@/lib/moderation/report-form';

interface ReportSheetProps {
  targetType: ReportTargetType;
  /** The id of the user, position or document. */
  targetId: string;
  onClose: () => void;
}

export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: '', details: '' },
  });
  const reason = useController({ control: form.control, name: 'reason' });
  const { mutateAsync: createReport } = useCreateReport();
  const submitForm = useFormSubmit(form, async (values) => {
    await createReport({ ...values, target_type: targetType, target_id: targetId });
    onClose();
  });

  return (
    <Sheet
      title={t(`moderation.report.titles.${targetType}`)}
      subtitle={t('moderation.report.subtitle')}
      hasUnsavedChanges={form.formState.dirtyFields.details}
      onClose={onClose}
    >
      <Field
        label={t('moderation.report.reason')}
        error={reason.fieldState.error?.message}
        focusRef={reason.field.ref}
      >
        <RadioGroup<string>
          label={t('moderation.report.reason')}
          options={Object.values(ReportReason).map((value) => ({
            value,
            label: t(`moderation.report.reasons.${value}`),
          }))}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
      </Field>
      <TextField
        multiline
        control={form.control}
        name="details"
        label={t('moderation.report.details')}
        placeholder={t('moderation.report.detailsPlaceholder')}
        maxLength={limits.ReportCreate.details.max}
      />
      <Button
        label={t('moderation.report.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
