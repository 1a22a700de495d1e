import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useSaveShoot } from '@/hooks/shoots/use-save-shoot';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { getToday } from '@/lib/format/wall-clock';
import type { ShootFormValues } from '@/lib/shoots/shoot-form';

/** Returns the submit handler. It asks first if the end date would make the server wrap the shoot. */
export function useShootFormSubmit(
  form: UseFormReturn<ShootFormValues>,
  shootId: string,
  savedShoot?: ShootDetail,
): () => void {
  const { t } = useTranslation();
  const submitForm = useFormSubmit(form, useSaveShoot(shootId, savedShoot).mutateAsync);
  if (savedShoot?.status !== 'published') return submitForm;

  return () => {
    if (form.getValues('end_date') >= getToday(savedShoot.time_zone)) return submitForm();
    requestConfirmation({
      title: t('shoots.editor.pastEnd.title'),
      message: t('shoots.wrap.message'),
      confirmLabel: t('shoots.editor.pastEnd.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: submitForm,
    });
  };
}
