import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileToShare } from '../cached-files';
import type { SharePdf } from './types';

const A4 = { short: 595, long: 842 };

// iOS takes no margins from the page's own style.
const margins = { top: 36, right: 36, bottom: 36, left: 36 };

// Android otherwise applies the phone's font scale to the PDF.
const textZoom = 100;

export const sharePdf: SharePdf = async ({ name, html, isWide }) => {
  const [width, height] = isWide ? [A4.long, A4.short] : [A4.short, A4.long];
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom });
  const named = fileToShare(`${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
