// Android reports a HEIC file as either of the last two.
export const DOCUMENT_MIMES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
];

/** A file on the phone, ready for upload. */
export interface LocalFile {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
  formPart: Blob;
}

/** React Native's FormData takes this descriptor in place of a Blob. Android requires `type`. */
export function createFormPart(uri: string): Blob {
  // The server ignores both: it detects the type, and receives the name in a separate field.
  return { uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob;
}
