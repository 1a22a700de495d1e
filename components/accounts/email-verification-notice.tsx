import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailVerificationSheet } from '@/components/accounts/email-verification-sheet';
import { Notice } from '@/components/ui/notice';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';

/** Asks for verification, with its reason. Renders nothing once the email is verified. */
export function EmailVerificationNotice() {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (profile.is_email_verified) return null;

  return (
    <>
      <Notice
        icon="mail-unread-outline"
        message={t('accounts.verification.reason')}
        action={{ label: t('accounts.verification.start'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <EmailVerificationSheet email={profile.email} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
