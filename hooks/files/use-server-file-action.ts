import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/lib/device/services';
import type { ServerFile } from '@/lib/files/download-file';
import { createExportKey } from '@/lib/offline/file-keys';
import { saveFile } from '@/lib/offline/saved-files';

/** Downloads a file that the server generates, and hands it to `action` of FileExport. */
export function useServerFileAction(
  action: 'shareFile' | 'openFile',
): UseMutationResult<void, Error, ServerFile> {
  const services = useServices();
  return useMutation({
    mutationFn: async (serverFile) => {
      const file = await saveFile(services, { ...serverFile, key: createExportKey() });
      await services.fileExport[action](file, serverFile.mime);
    },
  });
}
