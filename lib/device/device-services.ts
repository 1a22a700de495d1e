import { dateTimePicker } from '@/lib/device/date-time-picker';
import { documentPicker } from '@/lib/device/document-picker';
import { fileExport } from '@/lib/device/file-export';
import { createFileStorage } from '@/lib/device/file-storage';
import { imagePicker } from '@/lib/device/image-picker';
import { createNetworkStatus } from '@/lib/device/network-status';
import { PdfView } from '@/lib/device/pdf-view';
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
    documentPicker,
    fileExport,
    fileStorage: createFileStorage(),
    imagePicker,
    networkStatus: createNetworkStatus(apiBaseUrl),
    PdfView,
    sharing,
    tokenStorage,
    videoThumbnails,
  };
}
