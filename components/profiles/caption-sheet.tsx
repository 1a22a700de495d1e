import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/form/text-field';
import { Sheet } from '@/components/ui/sheet';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useUpdatePhoto } from '@/hooks/profiles/use-gallery-mutations';
import type { GalleryPhotoDetail } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { captionFormSchema } from '@/lib/profiles/caption-form';

export function CaptionSheet({
  photo,
  onClose,
}: {
  photo: GalleryPhotoDetail;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(captionFormSchema),
    defaultValues: { caption: photo.caption ?? '' },
  });
  const { mutateAsync: updatePhoto } = useUpdatePhoto(photo.id);
  const submitForm = useFormSubmit(form, (values) => updatePhoto(values).then(onClose));

  return (
    <Sheet
      title={t('profiles.gallery.editCaption')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <View className="h-36 overflow-hidden rounded-card bg-surface-muted">
        <Image accessibilityLabel="" source={photo.url} style={StyleSheet.absoluteFill} />
      </View>
      <TextField
        control={form.control}
        name="caption"
        label={t('profiles.gallery.caption')}
        placeholder={t('profiles.gallery.captionPlaceholder')}
        maxLength={limits.GalleryPhotoUpdate.caption.max}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common.save')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
