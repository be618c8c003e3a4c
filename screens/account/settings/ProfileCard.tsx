import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmailText } from '@/components/ui/EmailText';
import { FactRow } from '@/components/ui/FactRow';
import { Monogram } from '@/components/ui/Monogram';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import { displayPhone } from '@/data/people/phone';
import { useAppState } from '@/hooks/useStore';
import { space } from '@/theme';

export function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const account = useAppState(({ session }) => session.account);
  const { displayName = '', phoneE164 = '' } = account?.profile ?? {};

  return (
    <Panel variant="navy" art="track" label="Edit profile" onPress={onPress}>
      <View style={styles.line}>
        <Monogram name={displayName} size="large" />
        <View style={styles.words}>
          <Words variant="heading">{displayName}</Words>
          <Words variant="quiet">
            {account?.email ? <EmailText address={account.email} /> : null}
          </Words>
          {phoneE164 ? <Words variant="quiet">{displayPhone(phoneE164)}</Words> : null}
        </View>
      </View>
      <View style={styles.edit}>
        <FactRow icon={Pencil} title="Edit profile" chevron hairline={false} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  edit: { marginBottom: -space.md },
});
