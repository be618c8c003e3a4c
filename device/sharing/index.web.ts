import { copyText } from '../clipboard';
import type { ShareFile, ShareText } from './types';

/** Many browsers have no share sheet. */
export const shareText: ShareText = async (text) => {
  await copyText(text);
  return 'copied';
};

export const shareFile: ShareFile = async ({ name, mimeType, ...content }) => {
  const href = URL.createObjectURL(
    new Blob(['text' in content ? content.text : content.bytes], { type: mimeType }),
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
};
