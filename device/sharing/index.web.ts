import { copyText } from '../clipboard';
import type { ShareText } from './types';

/** Many browsers have no share sheet. */
export const shareText: ShareText = async (text) => {
  await copyText(text);
  return 'copied';
};
