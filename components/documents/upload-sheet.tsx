import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/form/date-time-field';
import { PickerField } from '@/components/ui/form/picker-field';
import { TextField } from '@/components/ui/form/text-field';
import { Sheet } from '@/components/ui/sheet';
import { useUploadDocument } from '@/hooks/documents/use-upload-document';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { requireOnline } from '@/lib/api/client';
import { DocumentCategory, type ShootDetail } from '@/lib/api/generated/api.schemas';
import type { LocalFile } from '@/lib/device/local-file';
import {
  buildUploadFormValues,
  getUploadName,
  uploadFormSchema,
} from '@/lib/documents/upload-form';
import { getFirstRemainingDate } from '@/lib/schedule/schedule-days';

interface UploadSheetProps {
  shoot: ShootDetail;
  files: [LocalFile, ...LocalFile[]];
  onClose: () => void;
}

/** Several files share one category and keep their own names. */
export function UploadSheet({ shoot, files, onClose }: UploadSheetProps) {
  const { t } = useTranslation();
  const uploadDocument = useUploadDocument(shoot.id);
  const form = useForm({
    resolver: zodResolver(uploadFormSchema),
    defaultValues: buildUploadFormValues(files[0]),
  });
  const { control, formState } = form;
  const category = useWatch({ control, name: 'category' });
  const isSingleFile = files.length === 1;

  const submitForm = useFormSubmit(form, async (values) => {
    requireOnline();
    for (const file of files) {
      uploadDocument(file, isSingleFile ? values : { ...values, name: getUploadName(file) });
    }
    onClose();
  });

  return (
    <Sheet
      title={t('documents.upload.title', { count: files.length })}
      subtitle={t('documents.upload.subtitle')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      {isSingleFile && (
        <TextField
          control={control}
          name="name"
          label={t('documents.upload.name')}
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      <PickerField
        control={control}
        name="category"
        label={t('documents.upload.category')}
        options={Object.values(DocumentCategory).map((value) => ({
          value,
          label: t(`documents.categories.${value}`),
        }))}
      />
      {isSingleFile && category === 'call_sheet' && (
        <DateTimeField
          isClearable
          control={control}
          name="shoot_date"
          mode="date"
          label={t('documents.upload.shootDate')}
          hint={t('documents.upload.shootDateHint')}
          suggestedValue={getFirstRemainingDate(shoot)}
        />
      )}
      <Button
        icon="cloud-upload-outline"
        label={t('documents.upload.submit')}
        onPress={submitForm}
      />
    </Sheet>
  );
}
