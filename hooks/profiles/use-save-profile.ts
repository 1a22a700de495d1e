import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useProfileMutation } from '@/hooks/profiles/use-profile-mutation';
import type { OwnProfile, ProfileSetup } from '@/lib/api/generated/api.schemas';
import { setUpProfile, updateProfile } from '@/lib/api/generated/profiles';
import { uploadFile } from '@/lib/api/upload-file';
import type { LocalFile } from '@/lib/device/local-file';
import { type ProfileDraft, writeDraft } from '@/lib/profiles/profile-draft';
import { queryKeys } from '@/lib/query/query-keys';

export function useSetUpProfile(): UseMutationResult<OwnProfile, Error, ProfileSetup> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (setup) => setUpProfile(setup),
    onSuccess: (profile) => queryClient.setQueryData(queryKeys.ownProfile, profile),
  });
}

export function useSaveProfile(): UseMutationResult<unknown, Error, ProfileDraft> {
  const { t } = useTranslation();
  return useProfileMutation(async (draft: ProfileDraft) => {
    const profile = await updateProfile(draft);
    await writeDraft(profile.id, {});
  }, t('profiles.editor.saved'));
}

/** Null removes the photo. */
export function useSaveProfilePhoto(): UseMutationResult<unknown, Error, LocalFile | null> {
  const { t } = useTranslation();
  return useProfileMutation(async (file: LocalFile | null) => {
    const upload = file && (await uploadFile(file, 'image'));
    return updateProfile({ photo_file_id: upload?.id ?? null });
  }, t('profiles.photo.saved'));
}
