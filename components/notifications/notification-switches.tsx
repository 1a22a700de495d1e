import { useTranslation } from 'react-i18next';

import { EmailVerificationNotice } from '@/components/accounts/email-verification-notice';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { SwitchRow } from '@/components/ui/switch-row';
import { NOTIFICATION_ICONS } from '@/constants/notification-types';
import { useSaveNotificationPrefs } from '@/hooks/notifications/use-notification-prefs';
import { type NotificationPreferences, NotificationType } from '@/lib/api/generated/api.schemas';

export function NotificationSwitches({ prefs }: { prefs: NotificationPreferences }) {
  const { t } = useTranslation();
  const { mutate: savePrefs } = useSaveNotificationPrefs();

  function setTypeEnabled(type: NotificationType, isEnabled: boolean): void {
    const otherTypes = prefs.disabled_types.filter((otherType) => otherType !== type);
    savePrefs({ ...prefs, disabled_types: isEnabled ? otherTypes : [...otherTypes, type] });
  }

  return (
    <>
      <RowGroup>
        {Object.values(NotificationType).map((type) => (
          <SwitchRow
            key={type}
            leading={<IconTile {...NOTIFICATION_ICONS[type]} />}
            title={t(`notifications.prefs.${type}.title`)}
            subtitle={t(`notifications.prefs.${type}.description`)}
            value={!prefs.disabled_types.includes(type)}
            onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="mail-outline" tone="neutral" />}
          title={t('notifications.prefs.mail.title')}
          subtitle={t('notifications.prefs.mail.description')}
          value={prefs.is_mail_enabled}
          onChange={(isEnabled) => savePrefs({ ...prefs, is_mail_enabled: isEnabled })}
        />
      </RowGroup>
      {prefs.is_mail_enabled && <EmailVerificationNotice />}
    </>
  );
}
