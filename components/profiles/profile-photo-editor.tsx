import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { usePhotoAccess } from '@/hooks/files/use-photo-access';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { useSaveProfilePhoto } from '@/hooks/profiles/use-save-profile';
import { useServices } from '@/lib/device/services';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';

/** Saves at once, because a draft holds only text. */
export function ProfilePhotoEditor() {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const pickWithAccess = usePhotoAccess();
  const profile = useOwnProfile();
  const { mutate: savePhoto, isPending } = useSaveProfilePhoto();
  const hasPhoto = profile.photo_url !== null;

  async function pickPhoto(): Promise<void> {
    const [file] = await pickWithAccess(() => imagePicker.pickImages(1));
    if (file) savePhoto(file);
  }

  function requestRemoval(): void {
    requestConfirmation({
      title: t('profiles.photo.removeTitle'),
      message: t('profiles.photo.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: () => savePhoto(null),
    });
  }

  return (
    <View className="flex-row items-center gap-2">
      <Avatar user={profile} size={76} />
      <Button
        isCompact
        variant="secondary"
        icon="camera-outline"
        label={t(hasPhoto ? 'profiles.photo.change' : 'profiles.photo.add')}
        isLoading={isPending}
        onPress={() => void pickPhoto()}
        className="ml-2 shrink"
      />
      {hasPhoto && !isPending && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('profiles.photo.remove')}
          onPress={requestRemoval}
        />
      )}
    </View>
  );
}
