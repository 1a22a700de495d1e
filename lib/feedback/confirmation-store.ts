import { create } from 'zustand';

import { i18n } from '@/lib/i18n/i18n';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

interface Confirmation {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmationStore.setState({ confirmation });
}

export function dismissConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}

export function confirmDiscard(onConfirm: () => void): void {
  requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
    onConfirm,
  });
}

subscribeToSessionEnd(dismissConfirmation);
