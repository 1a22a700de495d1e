import { setApiBaseUrl } from '@/lib/api/client';
import { DownloadStatusError } from '@/lib/device/saved-file';
import { createExportKey } from '@/lib/offline/file-keys';
import { connectSavedFiles, saveFile } from '@/lib/offline/saved-files';
import { endSession, storeTokens } from '@/lib/session/session-store';
import { TOKENS } from '@/tests/support/fixtures/auth';
import { createMemoryFileStorage } from '@/tests/support/memory-file-storage';
import { API_BASE_URL, mockRefusal, mockRoute } from '@/tests/support/mock-server';

let fileStorage: ReturnType<typeof createMemoryFileStorage>;
let disconnect: () => void;

beforeEach(() => {
  setApiBaseUrl(API_BASE_URL);
  storeTokens(TOKENS);
  fileStorage = createMemoryFileStorage();
  disconnect = connectSavedFiles(fileStorage);
});

afterEach(() => disconnect());

function savePermit(overrides = {}) {
  const request = { key: 'permit', path: '/permit', fileName: 'Permit', mime: 'application/pdf' };
  return saveFile({ apiBaseUrl: API_BASE_URL, fileStorage }, { ...request, ...overrides });
}

test('concurrent and later requests for a key share one download', async () => {
  await Promise.all([savePermit(), savePermit()]);
  await savePermit();

  expect(fileStorage.downloadFile).toHaveBeenCalledTimes(1);
});

test('401 is retried with a refreshed token', async () => {
  mockRoute('post', '/auth/refresh', { ...TOKENS, access_token: 'access-2' });
  fileStorage.downloadFile.mockRejectedValueOnce(new DownloadStatusError(401));

  await savePermit();

  expect(fileStorage.downloadFile.mock.lastCall[0].headers.Authorization).toBe('Bearer access-2');
});

test('401 is not retried as another account', async () => {
  mockRefusal('get', '/permit', 404);
  fileStorage.downloadFile.mockImplementationOnce(async () => {
    storeTokens({ ...TOKENS, account_id: 'user-luc' });
    throw new DownloadStatusError(401);
  });

  await expect(savePermit()).rejects.toThrow();

  expect(fileStorage.downloadFile).toHaveBeenCalledTimes(1);
});

test("refusal rejects with the server's message", async () => {
  mockRefusal('get', '/permit', 404, { message: 'This document was deleted.' });
  fileStorage.downloadFile.mockRejectedValue(new DownloadStatusError(404));

  await expect(savePermit()).rejects.toThrow('This document was deleted.');
});

test('failure on a full disk names the cause', async () => {
  fileStorage.downloadFile.mockRejectedValue(new Error('ENOSPC'));
  fileStorage.getAvailableBytes.mockReturnValue(0);

  await expect(savePermit()).rejects.toThrow('out of storage');
});

test('stalled download times out', async () => {
  jest.useFakeTimers();
  fileStorage.downloadFile.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const result = savePermit();

  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('response of an unexpected size is not kept', async () => {
  await expect(savePermit({ expectedSizeBytes: 1 })).rejects.toMatchObject({ code: 'network' });

  expect(fileStorage.listFiles()).toEqual([]);
});

test('download that finishes after sign-out is not kept', async () => {
  const result = savePermit();

  endSession();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(fileStorage.listFiles()).toEqual([]);
});

test('export is deleted at the next launch', async () => {
  await savePermit({ key: createExportKey() });
  disconnect();

  disconnect = connectSavedFiles(fileStorage);

  expect(fileStorage.listFiles()).toEqual([]);
});
