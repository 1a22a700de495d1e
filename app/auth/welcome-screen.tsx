import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { EmailField, PasswordField } from '@/components/auth/credential-fields';
import { PendingInviteNotice } from '@/components/auth/pending-invite-notice';
import { Button } from '@/components/ui/button';
import { LinkButton } from '@/components/ui/link-button';
import { useSignIn } from '@/hooks/auth/use-authentication';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { signInFormSchema } from '@/lib/auth/credential-forms';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmit(form, useSignIn().mutateAsync);

  return (
    <AuthLayout title={t('auth.welcomeTitle')} subtitle={t('auth.welcomeSubtitle')}>
      <PendingInviteNotice />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <LinkButton
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        className="-my-3 self-end"
      />
      <Button
        label={t('auth.signIn')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        label={t('auth.register')}
        onPress={() => navigation.navigate('Registration', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}
