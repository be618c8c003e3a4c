import { Directory, File, Paths } from 'expo-file-system';

const SHARED = 'Shared';
/** Where expo-document-picker copies what is picked. */
const PICKED = 'DocumentPicker';

/** It outlasts the share sheet, since the app that takes it may read it later. */
export function fileToShare(name: string): File {
  const folder = new Directory(Paths.cache, SHARED);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export async function eraseCachedFiles(): Promise<void> {
  for (const name of [SHARED, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
