import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/fields/ToggleRow';
import type { ComparedList } from '@/data/lists/importing/plan';
import type { ImportReview } from '@/data/lists/importing/review';
import { berthName, sizeOf } from '@/data/lists/importing/space';
import { whoTheyAre } from '@/data/people/removal';
import { listed, listedBriefly } from '@/data/text/join';

import type { DraftProps } from './draft';

type Props = DraftProps & { review: ComparedList & ImportReview };

/** What a file may ask for, but only an admin can grant. */
export function Consents({ review: { tooSmall, notStaff }, draft, onChange }: Props): ReactElement {
  return (
    <>
      {tooSmall.length > 0 && (
        <ToggleRow
          label="Make space for them"
          detail={listedBriefly(
            tooSmall.map(
              ({ berth, size }) => `${berthName(berth)} from ${sizeOf(berth)} to ${size}`,
            ),
          )}
          value={draft.makesSpace}
          onChange={(makesSpace) => onChange({ makesSpace })}
        />
      )}
      {notStaff.length > 0 && (
        <ToggleRow
          label={`Let ${whoTheyAre(notStaff)} host`}
          detail={`${listed(notStaff.map(({ name }) => name))} will be staff, and see their own guests’ details.`}
          value={draft.makesHosts}
          onChange={(makesHosts) => onChange({ makesHosts })}
        />
      )}
    </>
  );
}
