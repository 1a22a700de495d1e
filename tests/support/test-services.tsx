import { TextInput } from 'react-native';

import type { DateTimePickerOptions } from '@/lib/device/date-time-picker';
import type { Services } from '@/lib/device/services';
import { parseWallClock } from '@/lib/format/wall-clock';
import { TOKENS } from '@/tests/support/fixtures/auth';
import { createMemoryFileStorage } from '@/tests/support/memory-file-storage';
import { API_BASE_URL } from '@/tests/support/mock-server';

function InlinePicker({ mode, onChange }: DateTimePickerOptions) {
  return (
    <TextInput aria-label="picker" onChangeText={(text) => onChange(parseWallClock(text, mode))} />
  );
}

/** Signed in, online, with every permission granted. */
export function createTestServices() {
  return {
    apiBaseUrl: API_BASE_URL,
    createSocket: jest.fn().mockImplementation(() => ({ send: jest.fn(), close: jest.fn() })),
    dateTimePicker: { InlinePicker },
    documentPicker: { pickDocuments: jest.fn().mockResolvedValue([]) },
    fileExport: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      openFile: jest.fn().mockResolvedValue(undefined),
      copyToDirectory: jest.fn().mockResolvedValue(true),
    },
    fileStorage: createMemoryFileStorage(),
    imagePicker: {
      requestAccess: jest.fn().mockResolvedValue(true),
      pickImages: jest.fn().mockResolvedValue([]),
      pickOriginalImages: jest.fn().mockResolvedValue([]),
    },
    localNotifications: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      displayNotification: jest.fn().mockResolvedValue(undefined),
      clearNotifications: jest.fn().mockResolvedValue(undefined),
      subscribeToPresses: jest.fn().mockReturnValue(jest.fn()),
    },
    networkStatus: { subscribe: jest.fn().mockReturnValue(jest.fn()) },
    PdfView: null as Services['PdfView'],
    sharing: { shareText: jest.fn().mockResolvedValue(undefined) },
    tokenStorage: {
      readTokens: jest.fn().mockResolvedValue(JSON.stringify(TOKENS)),
      writeTokens: jest.fn().mockResolvedValue(undefined),
      deleteTokens: jest.fn().mockResolvedValue(undefined),
    },
    videoThumbnails: { createThumbnail: jest.fn().mockResolvedValue('file:///frame.jpg') },
  } satisfies Services;
}
