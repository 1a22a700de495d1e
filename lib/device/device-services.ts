import { dateTimePicker } from '@/lib/device/date-time-picker';
import { imagePicker } from '@/lib/device/image-picker';
import { createNetworkStatus } from '@/lib/device/network-status';
import type { Services } from '@/lib/device/services';
import { sharing } from '@/lib/device/sharing';
import { tokenStorage } from '@/lib/device/token-storage';
import { videoThumbnails } from '@/lib/device/video-thumbnails';

/** The entry point adds `localNotifications`, because importing notifee throws in Expo Go. */
export function createDeviceServices(apiBaseUrl: string): Omit<Services, 'localNotifications'> {
  return {
    apiBaseUrl,
    createSocket: (url, protocols) => new WebSocket(url, protocols),
    dateTimePicker,
    imagePicker,
    networkStatus: createNetworkStatus(apiBaseUrl),
    sharing,
    tokenStorage,
    videoThumbnails,
  };
}
