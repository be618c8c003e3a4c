import FileLock from 'lucide-react-native/icons/file-lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { type Choice, ChoiceChips } from '@/components/fields/ChoiceChips';
import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import type { AppearanceChoice } from '@/data/account/appearance';
import { locationPermission } from '@/device/location';
import { useAppearance } from '@/hooks/useAppearance';
import { usePermission } from '@/hooks/usePermission';
import { useSheets } from '@/hooks/useSheets';
import { useAppDispatch } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { accountLearned } from '@/store/sessionSlice';

import { PlainPage } from '../../shared/PlainPage';
import { LocationChoices } from './LocationChoices';
import { NotificationChoices } from './NotificationChoices';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';

const appearances: Choice<AppearanceChoice>[] = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const sheets = useSheets<'signOut'>();
  const location = usePermission(locationPermission);

  return (
    <PlainPage title="Settings">
      <ProfileCard onPress={() => navigation.navigate('EditProfile')} />
      <ChoiceChips
        label="Appearance"
        options={appearances}
        value={useAppearance()}
        onChange={(appearance) => dispatch(accountLearned({ appearance }))}
      />
      <LocationChoices permission={location} />
      <NotificationChoices />
      <GroupLabel label="Account" />
      <Panel rows>
        <FactRow
          icon={FileLock}
          title="Your data"
          detail="What is held, who sees it, and a copy"
          onPress={() => navigation.navigate('YourData')}
        />
        <FactRow
          icon={LogOut}
          title="Sign out"
          chevron={false}
          onPress={() => sheets.open('signOut')}
        />
        <FactRow
          icon={Trash}
          title="Delete account"
          tone="alarm"
          hairline={false}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Panel>
      <SignOutSheet {...sheets.props('signOut')} />
    </PlainPage>
  );
}
