import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'shared');

/** The receiving app may read a file after the sheet closes, so files go at the next launch. */
export function removeSharedFiles() {
  if (folder().exists) folder().delete();
}

export async function shareFile(name: string, mimeType: string, text: string) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
