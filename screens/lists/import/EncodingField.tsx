import { pick } from 'es-toolkit';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { isRefusal } from '@/data/frame/refusal';

import { type DraftProps, openDraft } from './draft';

export function EncodingField({ draft, onChange }: DraftProps): ReactElement {
  async function selectEncoding(encoding: string): Promise<void> {
    const decoding = draft.decodings.find((option) => option.encoding === encoding);
    const reparsed = decoding && (await openDraft(draft.name, decoding.text));
    if (reparsed && !isRefusal(reparsed)) {
      onChange({ encoding, ...pick(reparsed, ['sheets', 'sheet', 'layout']) });
    }
  }

  return (
    <SelectField
      label="Check the accents"
      icon={Languages}
      placeholder="Choose a spelling"
      hint="If these words are misspelt, tap to choose the right spelling."
      options={draft.decodings.map(({ encoding, label, sample }) => ({
        value: encoding,
        label: sample,
        detail: label,
      }))}
      value={draft.encoding}
      onChange={selectEncoding}
    />
  );
}
