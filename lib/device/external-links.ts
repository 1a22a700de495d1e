import { Linking, Platform } from 'react-native';

import { showToast } from '@/lib/feedback/toast-store';
import { i18n } from '@/lib/i18n/i18n';

/** Calls openURL directly, because canOpenURL is false for tel: on Android 11 and later. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: i18n.t('common.errors.noHandlerApp'), icon: 'alert-circle-outline' }),
  );
}

export function dialPhone(phone: string): void {
  openExternalUrl(`tel:${phone.replace(/[^\d+]/g, '')}`);
}

export function composeMail(email: string): void {
  openExternalUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
}

export function openMap(location: string): void {
  const query = encodeURIComponent(location);
  openExternalUrl(Platform.OS === 'android' ? `geo:0,0?q=${query}` : `maps://?q=${query}`);
}
