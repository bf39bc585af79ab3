import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { announceSystemSheet } from './system-sheets';

// Besides what file systems forbid: expo-file-system does not escape `[`, `]` and `^`, which Android rejects in a URI.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%[\]^]/g;

const downloadDirectory = new Directory(Paths.cache, 'downloads');

/** Opens the system share sheet, from which the file can be viewed, saved, printed or sent. */
export async function saveFile(fileName: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const file = new File(downloadDirectory, fileName.replace(UNSAFE_CHARACTERS, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  announceSystemSheet();
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export function deleteSavedFiles(): void {
  if (downloadDirectory.exists) downloadDirectory.delete();
}
