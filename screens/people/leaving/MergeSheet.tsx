import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { MemberTag } from '@/components/cards/MemberTag';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { SideBySide } from '@/components/ui/SideBySide';
import { Words } from '@/components/ui/Words';
import type { InputOf } from '@/data/frame/commands';
import { inMergeOrder } from '@/data/people/duplicates';
import { detailsOf } from '@/data/people/person';
import { displayPhone } from '@/data/people/phone';
import type { Member } from '@/data/people/records';
import { describeRoom } from '@/data/rooms/words';
import { useAttempt } from '@/hooks/useAttempt';
import type { SheetState } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { askAfterOutbox } from '@/store/tripRequests';

type Props = SheetState & {
  pair: Member[];
  onKeepBoth?: () => void;
  onDone?: (keptId: string) => void;
};

export function MergeSheet({ pair, onKeepBoth, onDone, ...sheet }: Props): ReactElement {
  const { tripId, records } = useTrip();
  const toast = useToast();
  const rows = inMergeOrder(pair);
  const [memberId = '', otherId = ''] = rows.map(({ id }) => id);
  const merge = useAttempt(
    (input: InputOf<'member.merge'>, id) =>
      askAfterOutbox(tripId, { name: 'member.merge', input }, id),
    {
      onDone() {
        sheet.onClose();
        toast({ message: 'Merged into one person' });
        onDone?.(memberId);
      },
    },
  );

  function keepBoth(): void {
    sheet.onClose();
    onKeepBoth?.();
  }

  return (
    <Sheet
      {...sheet}
      title="Are these the same person?"
      onGone={merge.clear}
      footer={
        <SideBySide>
          <ActionButton
            variant="outline"
            label="Keep both"
            disabled={merge.busy}
            onPress={keepBoth}
          />
          <ActionButton
            label="Merge"
            busy={merge.busy}
            onPress={() => merge.run({ memberId, otherId })}
          />
        </SideBySide>
      }
    >
      <Panel rows>
        {rows.map((member) => {
          const { email, phoneE164 } = detailsOf(records, member);
          return (
            <ListRow
              key={member.id}

              title={member.name}
              detail={compact([
                email,
                displayPhone(phoneE164),
                describeRoom(records, member.id),
              ]).join('\n')}
              status={<MemberTag member={member} />}
              hairline={member.id === memberId}
            />
          );
        })}
      </Panel>
      <Words>
        The first stays, and takes over the room, groups, flights and items of the second, with any
        details that it lacks. This cannot be undone.
      </Words>
      {merge.problem && <Callout tone="alarm" title={merge.problem.message} />}
    </Sheet>
  );
}
