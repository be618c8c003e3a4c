import { lowerFirst } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sportArt } from '@/components/art/sportArt';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Headline } from '@/components/ui/Headline';
import { Panel } from '@/components/ui/Panel';
import { RadioRow } from '@/components/ui/RadioRow';
import { SideBySide } from '@/components/ui/SideBySide';
import { Words } from '@/components/ui/Words';
import { whoSeesDetails } from '@/data/clients/words';
import type { Order } from '@/data/frame/commands';
import type { StoredInvitation } from '@/data/joining/invitations';
import { dotted } from '@/data/text/join';
import { formatDayRange } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { askServer } from '@/store/tripRequests';
import { space } from '@/theme';

type Props = { invitation: StoredInvitation; onJoined?: () => void; onLeft?: () => void };

type Reply = Order<'invitation.answer' | 'joinRequest.withdraw'>;

/** An invitation to answer, or a request to join that waits for an organiser. */
export function InvitationCard({
  invitation: { tripId, trip, organiser, organisation, privacy, rows },
  onJoined,
  onLeft,
}: Props): ReactElement {
  const [now, toast] = [useNow(), useToast()];
  const sheets = useSheets<'decline'>();
  const [chosenId, setChosenId] = useState<string>();
  const row = rows.length === 1 ? rows[0] : rows.find(({ id }) => id === chosenId);

  const replying = useAttempt((order: Reply, id) => askServer(tripId, order, id), {
    onDone(_id, order) {
      const isAnswer = order.name === 'invitation.answer';
      if (isAnswer && order.input.rsvp === 'joined') return onJoined?.();
      toast({ message: isAnswer ? 'Invitation declined' : 'Request withdrawn' });
      onLeft?.();
    },
  });
  function answer(rsvp: 'joined' | 'declined'): void {
    sheets.props('decline').onClose();
    if (row) void replying.run({ name: 'invitation.answer', input: { memberId: row.id, rsvp } });
  }

  return (
    <Panel
      variant="navy"
      art={rows.length > 1 ? undefined : sportArt[trip.sport]}
      style={styles.card}
    >
      <Headline
        variant="heading"
        eyebrow={
          rows.length > 0 ? `${organisation || organiser} invites you` : 'Waiting for approval'
        }
        title={trip.name}
        detail={dotted(
          trip.eventName,
          trip.city,
          formatDayRange(trip.startDate, trip.endDate, dayAt(now, trip.timeZone)),
        )}
      />
      {rows.length > 1 && (
        <View>
          <GroupLabel label="Which of these are you?" />
          {rows.map(({ id, name, rsvp }) => (
            <RadioRow
              key={id}
              title={dotted(name, rsvp === 'declined' && 'declined')}
              chosen={id === chosenId}
              onPress={() => setChosenId(id)}
            />
          ))}
        </View>
      )}
      {replying.problem && <Callout tone="alarm" title={replying.problem.message} />}
      {rows.length > 0 ? (
        <SideBySide>
          <ActionButton
            variant="outline"
            label="Decline"
            disabled={row?.rsvp !== 'invited'}
            onPress={() => sheets.open('decline')}
          />
          <ActionButton
            label="Accept"
            disabled={!row}
            busy={replying.busy}
            onPress={() => answer('joined')}
          />
        </SideBySide>
      ) : (
        <ActionButton
          variant="outline"
          label="Withdraw request"
          busy={replying.busy}
          onPress={() => replying.run({ name: 'joinRequest.withdraw', input: {} })}
        />
      )}
      {rows.length > 0 && (
        <Words variant="small">
          Once you accept, {lowerFirst(whoSeesDetails({ privacy, organisation }))}
        </Words>
      )}
      <ConfirmSheet
        {...sheets.props('decline')}
        title={`Decline ${trip.name}?`}
        consequence={`Any room, flights and places held for ${row?.name} are given up.`}
        confirmLabel="Decline"
        onConfirm={() => answer('declined')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
