import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailVerificationNotice } from '@/components/accounts/email-verification-notice';
import { RoleField } from '@/components/crew/role-field';
import { InviteCard } from '@/components/invites/invite-card';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { Notice } from '@/components/ui/notice';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useJoinShoot } from '@/hooks/invites/use-invite';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import type { InvitePreview } from '@/lib/api/generated/api.schemas';
import { joinFormSchema } from '@/lib/invites/invite-forms';

interface JoinFormProps {
  token: string;
  invite: InvitePreview;
  onJoined: () => void;
}

export function JoinForm({ token, invite, onJoined }: JoinFormProps) {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const form = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { role_label: profile.trades[0] ?? '', phone: '' },
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, useJoinShoot(token).mutateAsync);

  return (
    <FormScreen
      title={t('invites.accept.title')}
      control={control}
      submitLabel={t('invites.accept.join')}
      onSubmit={submitForm}
      onSaved={onJoined}
    >
      <InviteCard invite={invite} />
      <RoleField
        control={control}
        name="role_label"
        label={t('invites.accept.role')}
        suggestedRoles={profile.trades}
      />
      {profile.phone === null && (
        <TextField
          control={control}
          name="phone"
          label={t('invites.accept.phone')}
          hint={t('invites.accept.phoneHint')}
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="done"
        />
      )}
      <Notice tone="neutral" icon="lock-closed-outline" message={t('invites.accept.privacy')} />
      <EmailVerificationNotice />
    </FormScreen>
  );
}
