import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Monogram } from '@/components/ui/Monogram';
import { Tappable } from '@/components/ui/Tappable';
import { useAppState } from '@/hooks/useStore';

export function AccountButton(): ReactElement {
  const navigation = useNavigation();
  const name = useAppState(({ session }) => session.account?.profile?.displayName ?? '');

  return (
    <Tappable label="Settings" onPress={() => navigation.navigate('Settings')}>
      <Monogram name={name} />
    </Tappable>
  );
}
