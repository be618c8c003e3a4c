import { compact, sortBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { Words } from '@/components/ui/Words';
import type { JoinRequest } from '@/data/joining/records';
import { displayPhone } from '@/data/people/phone';
import { whoTheyAre } from '@/data/people/removal';
import { dotted } from '@/data/text/join';
import { formatAge } from '@/data/time/words';
import { useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { askServer } from '@/store/tripRequests';

import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { PlainPage } from '../../shared/PlainPage';

export function JoinRequestsScreen(): ReactElement {
  const { tripId, trip, records } = useTrip();
  const [now, toast] = [useNow(), useToast()];
  const [refusing, setRefusing] = useState<JoinRequest>();
  const requests = sortBy(Object.values(records.joinRequest), ['askedAt']);
  const approving = useAttempt(
    (some: JoinRequest[], id) =>
      askServer(
        tripId,
        { name: 'joinRequest.approve', input: { uids: some.map(({ uid }) => uid) } },
        id,
      ),
    { onDone: (_id, some) => toast({ message: `Approved ${whoTheyAre(some)}` }) },
  );

  return (
    <PlainPage
      scroll={false}
      eyebrow={trip.name}
      title="Requests to join"
      detail="They have the code, but their address is not on the roster."
      pinned={approving.problem && <Callout tone="alarm" title={approving.problem.message} />}
      footer={
        requests.length > 1 && (
          <ActionButton
            label={`Approve all ${requests.length}`}
            busy={approving.busy}
            onPress={() => approving.run(requests)}
          />
        )
      }
    >
      <LongList
        rows={requests}
        keyOf={({ id }) => id}
        renderRow={(request) => (
          <ListRow
            title={request.name}
            detail={request.email}
            trailing={
              <>
                <IconButton
                  variant="outline"
                  icon={X}
                  label={`Turn down ${request.name}`}
                  onPress={() => setRefusing(request)}
                />
                <IconButton
                  variant="lime"
                  icon={Check}
                  label={`Approve ${request.name}`}
                  disabled={approving.busy}
                  onPress={() => approving.run([request])}
                />
              </>
            }
          >
            <Words variant="quiet">
              {dotted(displayPhone(request.phoneE164), formatAge(request.askedAt, now))}
            </Words>
          </ListRow>
        )}
        empty={
          <NothingYet
            icon={UserCheck}
            title="Nobody is waiting"
            detail="People who enter the code appear here for you to approve."
          />
        }
      />
      <ConfirmCommand
        visible={refusing !== undefined}
        onClose={() => setRefusing(undefined)}
        title={`Turn down ${refusing?.name}?`}
        consequence="They are told by e-mail, and cannot ask again with this code."
        confirmLabel="Turn down"
        order={{ name: 'joinRequest.turnDown', input: { uids: compact([refusing?.uid]) } }}
      />
    </PlainPage>
  );
}
