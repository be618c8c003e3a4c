import { isRefusal, type Refusal } from '@/data/frame/refusal';
import type { ImportAnswers } from '@/data/lists/importing/plan';
import type { Decoding } from '@/data/lists/reading/decodings';
import { rowsUnder } from '@/data/lists/reading/header';
import { guessLayout, type Layout, likeliestSheet } from '@/data/lists/reading/layout';
import type { RowFixes } from '@/data/lists/reading/people';
import type { Sheet } from '@/data/lists/reading/rows';
import type { Source } from '@/data/lists/reading/text';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { homeCountry } from '@/device/region';

/** A list that is being imported, with all that the admin has said about it. */
export type ImportDraft = ImportAnswers & {
  name: string;
  sheets: Sheet[];
  decodings: Decoding[];
  encoding: string;
  sheet: Sheet;
  layout: Layout;
  country: string;
  fixes: RowFixes;
  unticked: number[];
  makesSpace: boolean;
};

export type DraftProps = { draft: ImportDraft; onChange: (change: Partial<ImportDraft>) => void };

type OfOneSheet = Pick<ImportDraft, 'sheet' | 'layout' | 'fixes' | 'identities' | 'unticked'>;

/** What was said of one sheet's rows does not carry to another's. */
export const startingOn = (sheet: Sheet): OfOneSheet => ({
  sheet,
  layout: guessLayout(sheet),
  fixes: {},
  identities: {},
  unticked: [],
});

export async function openDraft(name: string, source: Source): Promise<ImportDraft | Refusal> {
  const { readSheets, listEncodingOptions } = await import('@/data/lists/fileFormats');
  const sheets = readSheets(source);
  if (isRefusal(sheets)) return sheets;
  const decodings = listEncodingOptions(source);
  return {
    ...startingOn(likeliestSheet(sheets)),
    name,
    sheets,
    decodings,
    encoding: decodings[0]?.encoding ?? '',
    country: homeCountry(),
    hotel: '',
    makesHosts: false,
    makesSpace: false,
  };
}

export const describeDraft = ({ name, sheet, layout }: ImportDraft): string =>
  dotted(name, countOf(rowsUnder(layout.header, sheet).length, 'row'));
