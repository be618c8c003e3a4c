import Bell from 'lucide-react-native/icons/bell';
import Bug from 'lucide-react-native/icons/bug';
import Download from 'lucide-react-native/icons/download';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Luggage from 'lucide-react-native/icons/luggage';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import { WHEN_PINGS_GO } from '@/data/map/pings';
import { shareFile } from '@/device/sharing';
import { useAttempt } from '@/hooks/useAttempt';
import { request } from '@/store/request';
import type { Thunk } from '@/store/store';
import { space } from '@/theme';

import { PlainPage } from '../shared/PlainPage';

const holdings = [
  {
    icon: User,
    title: 'Your profile',
    what: 'Name, e-mail, mobile number and diet.',
    who: 'The people on your trips',
    howLong: 'Until you delete your account',
  },
  {
    icon: ShieldPlus,
    title: 'Emergency contact',
    what: 'Their name and number, and any notes that an organiser keeps about you.',
    who: 'Only the organisers of your trips',
    howLong: 'On a trip, until you leave it or it is deleted',
  },
  {
    icon: Luggage,
    title: 'Your trips',
    what: 'Your groups, plans, room and flights, your headcount answers, and which updates you have read.',
    who: 'The organisers. Other travellers see your room, and the groups and flights that you share',
    howLong: 'Until you leave the trip or it is deleted',
  },
  {
    icon: LocateFixed,
    title: 'Your location',
    what: `Only the latest, and only if you choose. ${WHEN_PINGS_GO}`,
    who: 'People on the trip who share theirs, for 24 hours',
    howLong: 'Until you stop sharing, leave, or the trip ends',
  },
  {
    icon: Bell,
    title: 'Messages to you',
    what: 'A copy of each push and e-mail, and this phone’s address for pushes.',
    who: 'Only the services that deliver them',
    howLong: 'Messages for 7 days, the address until you sign out',
  },
  {
    icon: Bug,
    title: 'Crash reports',
    what: 'Where the app failed, and on what kind of phone. No names, contact details, codes or locations.',
    who: 'Our developers, through Sentry',
    howLong: 'Up to 90 days',
  },
];

const download = (): Thunk<Promise<void>> =>
  request(async (backend) => {
    const text = await backend.exportAccount();
    await shareFile({ name: 'awayside-my-data.json', mimeType: 'application/json', text });
  });

export function YourDataScreen(): ReactElement {
  const { run, busy, problem } = useAttempt(download);

  return (
    <PlainPage
      title="Your data"
      detail="What is held, who sees it and for how long."
      footer={
        <>
          {problem && <Callout tone="alarm" title={problem.message} />}
          <ActionButton icon={Download} label="Download my data" busy={busy} onPress={run} />
        </>
      }
    >
      {holdings.map(({ icon, title, what, who, howLong }) => (
        <Panel key={title} rows>
          <FactRow icon={icon} title={title} detail={what} />
          <View style={styles.terms}>
            <Term label="Seen by" text={who} />
            <Term label="Kept" text={howLong} />
          </View>
        </Panel>
      ))}
    </PlainPage>
  );
}

function Term({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View style={styles.term}>
      <Words variant="capitals">{label}</Words>
      <Words variant="quiet" tone="text">
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', gap: space.md, paddingVertical: 10 },
  term: { flex: 1, gap: 2 },
});
