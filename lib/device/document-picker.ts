import { getDocumentAsync } from 'expo-document-picker';

import { createFormPart, DOCUMENT_MIMES, type LocalFile } from '@/lib/device/local-file';

export interface DocumentPicker {
  /** Resolves to an empty list if the user cancels. */
  pickDocuments: () => Promise<LocalFile[]>;
}

export const documentPicker: DocumentPicker = {
  pickDocuments: async () => {
    const { assets } = await getDocumentAsync({ type: DOCUMENT_MIMES, multiple: true });
    return (assets ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      sizeBytes: size ?? null,
      formPart: createFormPart(uri),
    }));
  },
};
