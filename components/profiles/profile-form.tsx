import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profiles/profile-fields';
import { ProfilePhotoEditor } from '@/components/profiles/profile-photo-editor';
import { Badge } from '@/components/ui/badge';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { Notice } from '@/components/ui/notice';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useProfileForm } from '@/hooks/profiles/use-profile-form';
import { useSaveProfile } from '@/hooks/profiles/use-save-profile';
import { confirmDiscard } from '@/lib/feedback/confirmation-store';
import { isDraftEmpty, type ProfileDraft } from '@/lib/profiles/profile-draft';

interface ProfileFormProps {
  storedDraft: ProfileDraft;
  isReelFocused?: boolean;
}

export function ProfileForm({ storedDraft, isReelFocused }: ProfileFormProps) {
  const { t } = useTranslation();
  const { form, draft, discardDraft } = useProfileForm(storedDraft);
  const [isDraftRestored, setIsDraftRestored] = useState(!isDraftEmpty(storedDraft));
  const { mutateAsync: saveProfile } = useSaveProfile();
  const submitForm = useFormSubmit(form, () => saveProfile(draft));

  function requestDiscard(): void {
    confirmDiscard(() => {
      discardDraft();
      setIsDraftRestored(false);
    });
  }

  return (
    <FormScreen
      hasDraft
      title={t('profiles.editor.title')}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      headerActions={
        !isDraftEmpty(draft) && <Badge icon="checkmark" label={t('profiles.editor.draftKept')} />
      }
    >
      {isDraftRestored && (
        <Notice
          icon="create-outline"
          message={t('profiles.editor.draftRestored')}
          action={{ label: t('profiles.editor.discardDraft'), onPress: requestDiscard }}
        />
      )}
      <ProfilePhotoEditor />
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <TextField
        control={form.control}
        name="demo_reel_url"
        label={t('profiles.reel.title')}
        hint={t('profiles.reel.hint')}
        placeholder={t('profiles.reel.placeholder')}
        autoFocus={isReelFocused}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
