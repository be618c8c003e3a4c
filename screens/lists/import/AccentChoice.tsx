import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import { RadioRow } from '@/components/ui/RadioRow';
import { isRefusal } from '@/data/frame/refusal';
import type { Spelling } from '@/data/lists/reading/text';

import { type DraftProps, openDraft } from './draft';

export function AccentChoice({ draft, onChange }: DraftProps): ReactElement {
  async function choose(spelling: Spelling): Promise<void> {
    const again = await openDraft(draft.name, spelling.text);
    if (!isRefusal(again)) onChange({ spelling, ...pick(again, ['sheets', 'sheet', 'layout']) });
  }

  return (
    <>
      <GroupLabel label="Check the accents" note="Which is spelt right?" />
      <Panel variant="well" rows>
        {draft.spellings.map((spelling) => (
          <RadioRow
            key={spelling.encoding}
            title={spelling.sample}
            chosen={spelling === draft.spelling}
            hairline={spelling !== draft.spellings.at(-1)}
            onPress={() => choose(spelling)}
          />
        ))}
      </Panel>
    </>
  );
}
