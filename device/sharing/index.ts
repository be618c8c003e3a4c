import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileToShare } from '../cached-files';
import type { ShareFile, ShareText } from './types';

export const shareText: ShareText = async (message) => {
  await Share.share({ message });
  return 'shared';
};

export const shareFile: ShareFile = async ({ name, mimeType, ...content }) => {
  const file = fileToShare(name);
  file.create({ overwrite: true });
  file.write('text' in content ? content.text : content.bytes);
  await shareAsync(file.uri, { mimeType });
};
