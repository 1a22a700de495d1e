import type { LocalFile } from '@/lib/device/local-file';

export function pickBrowserFiles(accept: string, multiple: boolean): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
          formPart: file,
        })),
      );
    input.click();
  });
}
