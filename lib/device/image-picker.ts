import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { createFormPart, DOCUMENT_MIMES, type LocalFile } from '@/lib/device/local-file';

export interface ImagePicker {
  /** Resolves to true for full or limited access to the photo library. */
  requestAccess: () => Promise<boolean>;
  /** Resolves to scaled-down JPEG copies; empty if the user cancels. */
  pickImages: (maxCount: number) => Promise<LocalFile[]>;
  /** Resolves to the unchanged files. Only a format that the server refuses becomes a JPEG. */
  pickOriginalImages: (maxCount: number) => Promise<LocalFile[]>;
}

const MAX_EDGE_PIXELS = 1600;

/** The library also holds formats that the server refuses, such as WebP and TIFF. */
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
  // Otherwise the native bitmaps stay in memory until the next garbage collection.
  context.release();
  image.release();
  return {
    uri: jpeg.uri,
    name: fileName?.replace(/\.\w+$/, '.jpg') ?? null,
    sizeBytes: null,
    formPart: createFormPart(jpeg.uri),
  };
}

async function convertIfUnsupported(asset: ImagePickerAsset): Promise<LocalFile> {
  const { uri, fileName, fileSize, mimeType } = asset;
  if (mimeType && !DOCUMENT_MIMES.includes(mimeType)) return convertToJpeg(asset);
  return {
    uri,
    name: fileName ?? null,
    sizeBytes: fileSize ?? null,
    formPart: createFormPart(uri),
  };
}

async function pickFromLibrary(
  maxCount: number,
  convertAsset: (asset: ImagePickerAsset) => Promise<LocalFile>,
): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    // With any other values the picker re-encodes the image.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const files = [];
  // Sequential conversion keeps one decoded original in memory at a time.
  for (const asset of assets ?? []) files.push(await convertAsset(asset));
  return files;
}

export const imagePicker: ImagePicker = {
  requestAccess: async () => {
    const { granted, accessPrivileges } = await requestMediaLibraryPermissionsAsync();
    return granted || accessPrivileges === 'limited';
  },
  pickImages: (maxCount) => pickFromLibrary(maxCount, convertToJpeg),
  pickOriginalImages: (maxCount) => pickFromLibrary(maxCount, convertIfUnsupported),
};
