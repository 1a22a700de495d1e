import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SavedFile } from '@/lib/device/saved-file';

/** Hands a saved file to other apps. */
export interface FileExport {
  shareFile: (file: SavedFile, mime: string) => Promise<void>;
  /** Opens the app that handles `mime`. Without one, and always on iOS, opens the share sheet. */
  openFile: (file: SavedFile, mime: string) => Promise<void>;
  /** Copies the file to a directory that the user picks. Resolves to false if they cancel. */
  copyToDirectory: (file: SavedFile, mime: string) => Promise<boolean>;
}

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile({ uri, name }: SavedFile, mime: string): Promise<void> {
  return shareAsync(uri, { mimeType: mime, dialogTitle: name });
}

async function openFile(file: SavedFile, mime: string): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(file, mime);
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(file.uri).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareFile(file, mime));
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/cancel/i.test(String(error))) return null;
    throw error;
  }
}

function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = directory.list().map(({ name }) => name);
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.includes(candidate); copyNumber += 1) {
    candidate = fileName.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

async function copyToDirectory({ uri, name }: SavedFile, mime: string): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  const content = await new File(uri).bytes();
  // Android's document provider numbers a duplicate name itself.
  const unusedName = Platform.OS === 'android' ? name : findUnusedName(directory, name);
  directory.createFile(unusedName, mime).write(content);
  return true;
}

export const fileExport: FileExport = { shareFile, openFile, copyToDirectory };
