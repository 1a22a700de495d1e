import { createContext, use } from 'react';

import type { DateTimePicker } from '@/lib/device/date-time-picker';
import type { DocumentPicker } from '@/lib/device/document-picker';
import type { FileExport } from '@/lib/device/file-export';
import type { FileStorage } from '@/lib/device/file-storage';
import type { ImagePicker } from '@/lib/device/image-picker';
import type { LocalNotifications } from '@/lib/device/local-notifications';
import type { NetworkStatus } from '@/lib/device/network-status';
import type { PdfViewComponent } from '@/lib/device/pdf-view';
import type { Sharing } from '@/lib/device/sharing';
import type { TokenStorage } from '@/lib/device/token-storage';
import type { VideoThumbnails } from '@/lib/device/video-thumbnails';

/** Everything that the entry point hands to the app, and that a test or preview replaces. */
export interface Services {
  apiBaseUrl: string;
  createSocket: (url: string, protocols: string[]) => WebSocket;
  dateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  fileExport: FileExport;
  fileStorage: FileStorage;
  imagePicker: ImagePicker;
  localNotifications: LocalNotifications;
  networkStatus: NetworkStatus;
  PdfView: PdfViewComponent;
  sharing: Sharing;
  tokenStorage: TokenStorage;
  videoThumbnails: VideoThumbnails;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
