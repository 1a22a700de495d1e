import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { createFormPart, type LocalFile } from '@/lib/device/local-file';

export interface ImagePicker {
  /** Resolves to true for full or limited access to the photo library. */
  requestAccess: () => Promise<boolean>;
  /** Resolves to scaled-down JPEG copies; empty if the user cancels. */
  pickImages: (maxCount: number) => Promise<LocalFile[]>;
}

const MAX_EDGE_PIXELS = 1600;

/** iOS can return HEIC, WebP or TIFF unconverted, so every image is re-encoded. */
async function convertToJpeg({
  uri,
  width,
  height,
  fileName,
}: ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return {
    uri: jpeg.uri,
    name: fileName ?? null,
    sizeBytes: null,
    formPart: createFormPart(jpeg.uri),
  };
}

export const imagePicker: ImagePicker = {
  requestAccess: async () => {
    const { granted, accessPrivileges } = await requestMediaLibraryPermissionsAsync();
    return granted || accessPrivileges === 'limited';
  },
  pickImages: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    const files = [];
    // Sequential conversion keeps one decoded original in memory at a time.
    for (const asset of assets ?? []) files.push(await convertToJpeg(asset));
    return files;
  },
};
