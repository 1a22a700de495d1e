import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { useServices } from '@/lib/device/services';

export function useNotificationPermission(): {
  isGranted: boolean;
  enableNotifications: () => Promise<void>;
} {
  const { localNotifications } = useServices();
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    const readPermission = () => void localNotifications.hasPermission().then(setIsGranted);
    readPermission();
    // The user can change the permission in Settings while the app is in the background.
    return focusManager.subscribe(readPermission);
  }, [localNotifications]);

  async function enableNotifications(): Promise<void> {
    // After a refusal the system no longer shows its prompt.
    if (await localNotifications.requestPermission()) setIsGranted(true);
    else await Linking.openSettings();
  }

  return { isGranted, enableNotifications };
}
