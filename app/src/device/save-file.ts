import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const downloadDirectory = new Directory(Paths.cache, 'downloads');

/** Opens the system share sheet, from which the file can be viewed, saved, printed or sent. */
export async function saveFile(fileName: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const file = new File(downloadDirectory, fileName.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export function deleteSavedFiles(): void {
  if (downloadDirectory.exists) downloadDirectory.delete();
}
