import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileExport } from '@/lib/device/file-export';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn().mockResolvedValue({}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MIME = 'application/pdf';

function createSavedFile() {
  const file = new File(Paths.document, 'Day 3.pdf');
  file.create({ overwrite: true });
  file.write('%PDF');
  return { key: 'day-3', name: file.name, uri: file.uri, sizeBytes: file.size, savedAt: 0 };
}

function mockPickedDirectory(name: string) {
  const directory = new Directory(Paths.cache, name);
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

test('file opens in the share sheet if no app handles its type', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));
  const file = createSavedFile();

  await fileExport.openFile(file, MIME);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: MIME }));
});

test('file is copied to the picked directory', async () => {
  const directory = mockPickedDirectory('empty');

  await fileExport.copyToDirectory(createSavedFile(), MIME);

  expect(new File(directory, 'Day 3.pdf').textSync()).toBe('%PDF');
});

test('cancelling the directory picker is not an error', async () => {
  const cancellation = new Error('The file picker was cancelled by the user');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(cancellation);

  expect(await fileExport.copyToDirectory(createSavedFile(), MIME)).toBe(false);
});

if (Platform.OS === 'android') {
  test('viewer app receives a content URI with read permission', async () => {
    const file = createSavedFile();

    await fileExport.openFile(file, MIME);

    const expectedParams = { data: new File(file.uri).contentUri, type: MIME, flags: 1 };
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', expectedParams);
  });
} else {
  test('second copy in a directory gets a numbered name', async () => {
    const directory = mockPickedDirectory('occupied');
    await fileExport.copyToDirectory(createSavedFile(), MIME);

    await fileExport.copyToDirectory(createSavedFile(), MIME);

    expect(directory.list().map(({ name }) => name)).toContain('Day 3 (2).pdf');
  });
}
