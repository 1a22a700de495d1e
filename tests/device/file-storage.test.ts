import { Directory, File, Paths } from 'expo-file-system';

import { createFileStorage } from '@/lib/device/file-storage';

const NAME = 'Plan d’accès #2 100%.pdf';

function downloadFile() {
  return createFileStorage().downloadFile({
    url: 'http://localhost/documents/1/original',
    key: 'document-1',
    name: NAME,
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

afterEach(() => createFileStorage().deleteFile('document-1'));

test('downloaded file is listed under its name after a restart', async () => {
  const file = await downloadFile();

  expect(file.name).toBe(NAME);
  expect(createFileStorage().listFiles()).toEqual([file]);
});

test('deleted file leaves the disk', async () => {
  const file = await downloadFile();

  createFileStorage().deleteFile(file.key);

  expect(new File(file.uri).exists).toBe(false);
});

test('interrupted download leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, destination: File) => {
    destination.create();
    throw new Error('unexpected end of stream');
  });

  await expect(downloadFile()).rejects.toThrow('unexpected end of stream');

  expect(new Directory(Paths.cache, 'partial-downloads').list()).toEqual([]);
  expect(createFileStorage().listFiles()).toEqual([]);
});

test.each([
  ['iOS', 'Unable to download a file: response has status 401'],
  ['Android', 'Unable to download a file: response has status: 401'],
])('HTTP status is read from the error message of %s', async (_, message) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error(message));

  await expect(downloadFile()).rejects.toMatchObject({ status: 401 });
});
