import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Cover } from '@/components/ui/cover';
import { usePhotoAccess } from '@/hooks/files/use-photo-access';
import { useServices } from '@/lib/device/services';
import type { ShootFormValues } from '@/lib/shoots/shoot-form';

interface CoverFieldProps {
  control: Control<ShootFormValues>;
  shootId: string;
  savedCoverUrl: string | null;
}

/** Previews the chosen photo. It is uploaded when the form is saved. */
export function CoverField({ control, shootId, savedCoverUrl }: CoverFieldProps) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const runWithPhotoAccess = usePhotoAccess();
  const genre = useWatch({ control, name: 'genre' });
  const { field: newFile } = useController({ control, name: 'coverFile' });
  const { field: savedFileId } = useController({ control, name: 'cover_file_id' });
  const url = newFile.value?.uri ?? (savedFileId.value ? savedCoverUrl : null);

  async function pickCover(): Promise<void> {
    const [file] = await runWithPhotoAccess(() => imagePicker.pickImages(1));
    if (file) newFile.onChange(file);
  }

  function removeCover(): void {
    newFile.onChange(null);
    savedFileId.onChange(null);
  }

  return (
    <View className="min-h-[132px] flex-row flex-wrap content-end justify-end gap-x-2 px-2.5 py-1.5">
      <Cover id={shootId} genre={genre} url={url} className="absolute inset-0 rounded-card" />
      {url !== null && <Chip label={t('common.remove')} onPress={removeCover} />}
      <Chip
        icon="image-outline"
        label={t('shoots.editor.changeCover')}
        onPress={() => void pickCover()}
      />
    </View>
  );
}
