import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickFile } from './types';

export const pickFile: PickFile = async (type) => {
  const [picked] = (await getDocumentAsync({ type })).assets ?? [];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, bytes: () => file.bytes() };
};
