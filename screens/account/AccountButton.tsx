import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { Monogram } from '@/components/ui/Monogram';
import { Tappable } from '@/components/ui/Tappable';
import { countOf } from '@/data/text/plural';
import { useAttempt } from '@/hooks/useAttempt';
import { useSheets } from '@/hooks/useSheets';
import { useAppState } from '@/hooks/useStore';
import { signOut } from '@/store/accountRequests';

export function AccountButton(): ReactElement {
  const navigation = useNavigation();
  const account = useAppState(({ session }) => session.account);
  const unsent = useAppState(
    ({ outbox }) => outbox.filter(({ status }) => status !== 'accepted').length,
  );
  const sheets = useSheets<'menu' | 'signOut'>();
  const signingOut = useAttempt(signOut);
  const name = account?.profile?.displayName ?? '';

  return (
    <>
      <Tappable label="Your account" onPress={() => sheets.open('menu')}>
        <Monogram name={name} />
      </Tappable>
      <MenuSheet
        {...sheets.props('menu')}
        title={name}
        actions={[
          {
            icon: UserPen,
            label: 'Edit profile',
            onPress: () => navigation.navigate('EditProfile'),
          },
          {
            icon: LogOut,
            label: 'Sign out',
            detail: account?.email,
            onPress: () => sheets.open('signOut'),
          },
        ]}
      />
      <ConfirmSheet
        {...sheets.props('signOut')}
        title="Sign out?"
        consequence={
          unsent > 0
            ? `You will lose ${countOf(unsent, 'change')} that this phone has not sent yet.`
            : 'Your trips come off this phone until you sign in again, which needs a connection.'
        }
        confirmLabel="Sign out"
        busy={signingOut.busy}
        onConfirm={signingOut.run}
      />
    </>
  );
}
