import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOwnProfileQuery } from '@/hooks/profiles/use-own-profile';
import { setAccountLanguage } from '@/lib/api/generated/accounts';
import { getAppLanguage, i18n } from '@/lib/i18n/i18n';

/** Keeps cached server text, and the account's language that mail uses, in the app's language. */
export function useLanguageSync(): void {
  const queryClient = useQueryClient();
  const { data: profile, dataUpdatedAt } = useOwnProfileQuery();
  const accountLanguage = profile?.language;

  useEffect(() => {
    const invalidateCache = () => void queryClient.invalidateQueries();
    i18n.on('languageChanged', invalidateCache);
    return () => i18n.off('languageChanged', invalidateCache);
  }, [queryClient]);

  // Runs after every fetch of the profile, so a failure needs neither a toast nor its own retry.
  useEffect(() => {
    const language = getAppLanguage();
    if (accountLanguage && accountLanguage !== language) {
      setAccountLanguage({ language }).catch(() => undefined);
    }
  }, [accountLanguage, dataUpdatedAt]);
}
