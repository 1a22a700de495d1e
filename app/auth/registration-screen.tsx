import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { EmailField, PasswordField } from '@/components/auth/credential-fields';
import { PendingInviteNotice } from '@/components/auth/pending-invite-notice';
import { PolicyLinks } from '@/components/auth/policy-links';
import { Button } from '@/components/ui/button';
import { useRegistration } from '@/hooks/auth/use-authentication';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { registrationFormSchema } from '@/lib/auth/credential-forms';
import type { AuthParamList } from '@/lib/navigation/routes';

export function RegistrationScreen({
  route,
}: NativeStackScreenProps<AuthParamList, 'Registration'>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(registrationFormSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submitForm = useFormSubmit(form, useRegistration().mutateAsync);

  return (
    <AuthLayout
      hasBackButton
      title={t('auth.registrationTitle')}
      subtitle={t('auth.registrationSubtitle')}
    >
      <PendingInviteNotice />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('auth.submitRegistration')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
        className="mt-2"
      />
      <PolicyLinks />
    </AuthLayout>
  );
}
