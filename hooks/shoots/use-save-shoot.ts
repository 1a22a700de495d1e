import type { UseMutationResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useShootMutation } from '@/hooks/shoots/use-shoot-mutation';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { createShoot, updateShoot } from '@/lib/api/generated/shoots';
import { uploadFile } from '@/lib/api/upload-file';
import type { ShootFormValues } from '@/lib/shoots/shoot-form';

export function useSaveShoot(
  shootId: string,
  savedShoot?: ShootDetail,
): UseMutationResult<ShootDetail, Error, ShootFormValues> {
  const { t } = useTranslation();

  async function saveShoot({ coverFile, ...values }: ShootFormValues): Promise<ShootDetail> {
    const isNewlyElsewhere = values.region === 'elsewhere' && savedShoot?.region !== 'elsewhere';
    const body = {
      ...values,
      cover_file_id: coverFile ? (await uploadFile(coverFile, 'image')).id : values.cover_file_id,
      time_zone: isNewlyElsewhere ? (getCalendars()[0].timeZone ?? undefined) : undefined,
    };
    return savedShoot ? updateShoot(shootId, body) : createShoot({ ...body, id: shootId });
  }

  return useShootMutation(
    saveShoot,
    t(savedShoot ? 'shoots.editor.saved' : 'shoots.editor.draftSaved'),
  );
}
