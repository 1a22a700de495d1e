import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordResetForm } from '@/components/accounts/password-reset-form';
import { ResetCodeForm } from '@/components/accounts/reset-code-form';
import { AuthLayout } from '@/components/auth/auth-layout';
import type { AuthParamList } from '@/lib/navigation/routes';

export function PasswordResetScreen({
  route,
}: NativeStackScreenProps<AuthParamList, 'PasswordReset'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(route.params.email);
  const [step, setStep] = useState<'email' | 'code'>('email');

  return (
    <AuthLayout
      hasBackButton
      title={t(`accounts.reset.${step}.title`)}
      subtitle={t(`accounts.reset.${step}.subtitle`, { email })}
    >
      {step === 'email' ? (
        <ResetCodeForm
          defaultEmail={email}
          onSent={(recipient) => {
            setEmail(recipient);
            setStep('code');
          }}
        />
      ) : (
        <PasswordResetForm email={email} onChangeEmail={() => setStep('email')} />
      )}
    </AuthLayout>
  );
}
