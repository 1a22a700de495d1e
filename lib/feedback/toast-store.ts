import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { create } from 'zustand';

import type { IconName } from '@/constants/theme';
import { convertToApiError } from '@/lib/api/api-error';
import { i18n } from '@/lib/i18n/i18n';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

interface Toast {
  message: string;
  icon: IconName;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showSuccessToast(message: string): void {
  void notificationAsync(NotificationFeedbackType.Success);
  showToast({ message, icon: 'checkmark-circle-outline' });
}

/** Offers Retry when `onRetry` is given and repeating the request can succeed. */
export function showErrorToast(error: unknown, onRetry?: () => void): void {
  const { code, message, isTransient } = convertToApiError(error);
  if (code === 'offline') return showToast({ message, icon: 'cloud-offline-outline' });
  const action =
    onRetry && isTransient ? { label: i18n.t('common.retry'), onPress: onRetry } : undefined;
  showToast({ message, icon: 'alert-circle-outline', action });
}

subscribeToSessionEnd(hideToast);
