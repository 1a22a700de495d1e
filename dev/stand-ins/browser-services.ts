import { deriveApiBaseUrl } from '@/dev/api-base-url';
import { BrowserDateTimePicker } from '@/dev/stand-ins/browser-date-time-picker';
import { pickBrowserFiles } from '@/dev/stand-ins/browser-file-picker';
import { toastNotifications } from '@/dev/stand-ins/toast-notifications';
import type { Services } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toast-store';

const TOKEN_KEY = 'tokens';

export const browserServices: Services = {
  apiBaseUrl: deriveApiBaseUrl(location.host),
  createSocket: (url, protocols) => new WebSocket(url, protocols),
  dateTimePicker: { InlinePicker: BrowserDateTimePicker },
  imagePicker: {
    requestAccess: () => Promise.resolve(true),
    pickImages: (maxCount) => pickBrowserFiles('image/*', maxCount > 1),
  },
  localNotifications: toastNotifications,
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
