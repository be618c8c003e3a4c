import { groupBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactElement, useMemo, useState } from 'react';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { NothingYet } from '@/components/ui/NothingYet';
import { unreadUrgentNews } from '@/data/desk/checks/updates';
import { type Case, type Concern, concernId, type Remedy } from '@/data/desk/concern';
import { describeUrgency, needsYou } from '@/data/desk/needsYou';
import { refTo, snoozedUntil } from '@/data/desk/stances';
import { unreadNotes } from '@/data/desk/unread';
import { applyChanges, type TripRecords } from '@/data/frame/records';
import { countOf } from '@/data/text/plural';
import { formatMoment } from '@/data/time/words';
import { isOpenCount } from '@/data/updates/timeline';
import { useNow } from '@/hooks/useNow';
import { useQueue } from '@/hooks/useQueue';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

import { PlainPage } from '../../shared/PlainPage';
import { useReadMarkers } from '../../updates/useReadership';
import { SyncLine } from '../SyncLine';
import { useFollow } from '../useFollow';
import { ConcernCard } from './ConcernCard';
import { concernIcons } from './concernIcons';
import { LiveCountCard } from './LiveCountCard';
import { useStances } from './useStances';

export function NeedsYouScreen(): ReactElement {
  const { tripId, trip, me } = useTrip();
  const [now, records, sheets] = [useNow(), useRecordsWithReaders(), useSheets<'menu' | 'cases'>()];
  const [follow, undoable, stancesOn, queue] = [
    useFollow(),
    useUndoable(),
    useStances(),
    useQueue(),
  ];
  const { awake, snoozed } = needsYou(records, me.id, now);
  // Held, so that a sheet cannot change under the admin's thumb.
  const [held, setHeld] = useState<Concern>();
  const [choice, setChoice] = useState<{ label: string; cases: Case[] }>({ label: '', cases: [] });
  const periods = groupBy(awake, (concern) => describeUrgency(concern, trip.timeZone, now));

  function apply(remedy: Remedy): void {
    if ('to' in remedy) return follow(remedy.to);
    if ('order' in remedy) return void undoable(remedy.order, remedy.message, remedy.undoing);
    const [only, another] = remedy.cases;
    if (only && !another) return follow(only.to);
    setChoice(remedy);
    sheets.open('cases');
  }

  function openMenu(concern: Concern): void {
    setHeld(concern);
    sheets.open('menu');
  }

  function renderCard(concern: Concern): ReactElement {
    const [remedy] = concern.remedies;
    const headcount = records.headcount[concern.aboutId ?? ''];
    const card = {
      concern,
      title: concern.title,
      isAlarm: concern.bitesAt <= now,
      isFirst: concern === awake[0],
      fix: { label: remedy.label, onPress: () => apply(remedy) },
      onMore: () => openMenu(concern),
    };
    return headcount && isOpenCount(headcount) ? (
      <LiveCountCard key={concernId(concern)} headcount={headcount} {...card} />
    ) : (
      <ConcernCard key={concernId(concern)} {...card} />
    );
  }

  return (
    <PlainPage eyebrow={trip.name} title="Needs you">
      <SyncLine tripId={tripId} />
      {Object.entries(periods).map(([period, concerns]) => (
        <Fragment key={period}>
          <GroupLabel label={period} note={countOf(concerns.length, 'thing')} />
          {concerns.map(renderCard)}
        </Fragment>
      ))}
      {awake.length === 0 && (
        <NothingYet
          icon={CircleCheck}
          title="Nothing needs you"
          detail="Flights, rooms, passes, counts and the plan are watched for you, with or without a signal."
        />
      )}
      {snoozed.length > 0 && <GroupLabel label="Snoozed" />}
      {snoozed.map((concern) => (
        <Callout
          key={concernId(concern)}
          icon={concernIcons[concern.topic]}
          title={concern.title}
          detail={`Until ${formatMoment(snoozedUntil(records, concern, me.id), trip.timeZone)}`}
          action={{
            label: 'Bring back',
            onPress: () => queue({ name: 'concern.wake', input: refTo(concern) }),
          }}
        />
      ))}
      {held && (
        <MenuSheet
          {...sheets.props('menu')}
          title={held.title}
          actions={[
            ...held.remedies.slice(1).map((remedy) => ({
              icon: concernIcons[held.topic],
              label: remedy.label,
              onPress: () => apply(remedy),
            })),
            ...stancesOn(held),
          ]}
        />
      )}
      <OptionSheet
        {...sheets.props('cases')}
        title={choice.label}
        options={choice.cases.map((each) => ({ ...each, value: each.id }))}
        onChoose={(id) =>
          choice.cases.filter((each) => each.id === id).forEach(({ to }) => follow(to))
        }
      />
    </PlainPage>
  );
}

/** While there is a signal, the list need not wait for the server's next look at who has read what. */
function useRecordsWithReaders(): TripRecords {
  const { records } = useTrip();
  const now = useNow();
  const { value: markers } = useReadMarkers(unreadUrgentNews(records, now).length > 0);
  return useMemo(() => {
    const notes =
      markers && unreadNotes(records, markers, now).filter(({ id }) => records.unread[id]);
    return applyChanges(records, { put: notes });
  }, [records, markers, now]);
}
