import { Directory, Paths } from 'expo-file-system';

/** What the picker or the manipulator returns: a file, or a bitmap in memory. */
export type PhotoCopy = { uri?: string; release?: () => void };

// Where expo-image-picker and expo-image-manipulator write, on both iOS and Android.
const FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** Empties the folders whole, which also takes the files of a failed step or of a killed app. */
export function removePhotoCopies(copies: PhotoCopy[] = []) {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  for (const copy of copies) copy.release?.();
}
