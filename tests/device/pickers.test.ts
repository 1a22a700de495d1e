import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { documentPicker } from '@/lib/device/document-picker';
import { imagePicker } from '@/lib/device/image-picker';

const mockResize = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async () => ({ uri: 'file:///converted.jpg' }),
      }),
    }),
  },
}));

function mockPickedImage(fileName: string, mimeType: string) {
  const asset = { uri: 'file:///original', width: 3024, height: 4032, fileName, mimeType };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test('HEIC photo is picked unchanged as a document', async () => {
  mockPickedImage('IMG_5195.HEIC', 'image/heic');

  const [file] = await imagePicker.pickOriginalImages(1);

  expect(file).toMatchObject({ name: 'IMG_5195.HEIC', formPart: { uri: 'file:///original' } });
});

test('WebP photo is picked as a JPEG document', async () => {
  mockPickedImage('Recce.webp', 'image/webp');

  const [file] = await imagePicker.pickOriginalImages(1);

  expect(file).toMatchObject({ name: 'Recce.jpg', formPart: { uri: 'file:///converted.jpg' } });
});

test('public image is scaled down along its longer edge', async () => {
  mockPickedImage('IMG_5195.HEIC', 'image/heic');

  await imagePicker.pickImages(1);

  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
});

test.each([
  ['limited', true],
  ['none', false],
])('photo access %s allows picking: %s', async (accessPrivileges, expected) => {
  jest
    .mocked(requestMediaLibraryPermissionsAsync)
    .mockResolvedValue({ granted: false, accessPrivileges });

  expect(await imagePicker.requestAccess()).toBe(expected);
});

test('cancelled document picker resolves to no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocuments()).toEqual([]);
});
