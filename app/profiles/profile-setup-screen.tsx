import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profiles/profile-fields';
import { FormScreen } from '@/components/ui/form/form-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useSetUpProfile } from '@/hooks/profiles/use-save-profile';
import { profileSetupFormSchema } from '@/lib/profiles/profile-form';
import { signOut } from '@/lib/session/sign-out';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(profileSetupFormSchema),
    defaultValues: { display_name: '', trades: [], city: '', region: '', bio: '' },
  });
  const submitForm = useFormSubmit(form, useSetUpProfile().mutateAsync);

  return (
    <FormScreen
      title={t('profiles.setup.title')}
      control={form.control}
      submitLabel={t('profiles.setup.submit')}
      onSubmit={submitForm}
      headerActions={
        <IconButton icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} />
      }
    >
      <Notice icon="sparkles-outline" message={t('profiles.setup.introduction')} />
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
    </FormScreen>
  );
}
