import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import { shareFile } from '@/device/sharing';
import { useAttempt } from '@/hooks/useAttempt';
import { request } from '@/store/request';
import type { Thunk } from '@/store/store';
import { space } from '@/theme';

import { PlainPage } from '../shared/PlainPage';
import { holdings } from './holdings';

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
      <Words variant="quiet">
        The download leaves out organisers’ notes and ticks, and the hospitality register. Ask an
        organiser for those.
      </Words>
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
