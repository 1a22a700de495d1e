import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { LocalFile } from '@/lib/device/local-file';
import { useServices } from '@/lib/device/services';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { showToast } from '@/lib/feedback/toast-store';

type PickFiles = () => Promise<LocalFile[]>;

/** Returns a function that runs `pickFiles` if photo access is granted, or explains how to grant it. */
export function usePhotoAccess(): (pickFiles: PickFiles) => Promise<LocalFile[]> {
  const { t } = useTranslation();
  const { imagePicker } = useServices();

  return async (pickFiles) => {
    if (!(await imagePicker.requestAccess())) {
      requestConfirmation({
        title: t('common.photoAccess.title'),
        message: t('common.photoAccess.message'),
        confirmLabel: t('common.openSettings'),
        onConfirm: () => void Linking.openSettings(),
      });
      return [];
    }
    return pickFiles().catch(() => {
      showToast({ message: t('common.errors.unreadablePhoto'), icon: 'alert-circle-outline' });
      return [];
    });
  };
}
