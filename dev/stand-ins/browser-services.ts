import { deriveApiBaseUrl } from '@/dev/api-base-url';
import { BrowserDateTimePicker } from '@/dev/stand-ins/browser-date-time-picker';
import { pickBrowserFiles } from '@/dev/stand-ins/browser-file-picker';
import { browserFileExport, browserFileStorage } from '@/dev/stand-ins/browser-files';
import { toastNotifications } from '@/dev/stand-ins/toast-notifications';
import { DOCUMENT_MIMES } from '@/lib/device/local-file';
import type { Services } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toast-store';

const TOKEN_KEY = 'tokens';
const DENY_PERMISSIONS_KEY = 'deny-permissions';

const readPermission = () => Promise.resolve(localStorage.getItem(DENY_PERMISSIONS_KEY) === null);
const pickImages = (maxCount: number) => pickBrowserFiles('image/*', maxCount > 1);

export const browserServices: Services = {
  apiBaseUrl: deriveApiBaseUrl(location.host),
  createSocket: (url, protocols) => new WebSocket(url, protocols),
  dateTimePicker: { InlinePicker: BrowserDateTimePicker },
  documentPicker: { pickDocuments: () => pickBrowserFiles(DOCUMENT_MIMES.join(), true) },
  fileExport: browserFileExport,
  fileStorage: browserFileStorage,
  imagePicker: {
    requestAccess: readPermission,
    pickImages,
    pickOriginalImages: pickImages,
  },
  localNotifications: {
    ...toastNotifications,
    hasPermission: readPermission,
    requestPermission: readPermission,
  },
  networkStatus: {
    subscribe: (listener) => {
      const reportStatus = () => listener(navigator.onLine);
      const controller = new AbortController();
      addEventListener('online', reportStatus, controller);
      addEventListener('offline', reportStatus, controller);
      reportStatus();
      return () => controller.abort();
    },
  },
  PdfView: null,
  sharing: {
    shareText: (message) => {
      showToast({ message, icon: 'share-outline' });
      return Promise.resolve();
    },
  },
  tokenStorage: {
    readTokens: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    writeTokens: (tokens) => Promise.resolve(localStorage.setItem(TOKEN_KEY, tokens)),
    deleteTokens: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  },
  videoThumbnails: {
    createThumbnail: () =>
      Promise.reject(new Error('The browser preview cannot decode video frames')),
  },
};
