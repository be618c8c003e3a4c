import { DeleteAccountScreen } from '@/screens/account/delete-account';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { SettingsScreen } from '@/screens/account/settings';
import { SignInScreen } from '@/screens/account/sign-in';
import { YourDataScreen } from '@/screens/account/YourDataScreen';

import type { ScreenTable } from '../screenTable';

export type AccountRoutes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  EditProfile: undefined;
  Settings: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  SignIn: [SignInScreen, 'signedOut', 'sign-in'],
  ProfileSetup: [ProfileSetupScreen, 'firstRun', 'welcome'],
  EditProfile: [EditProfileScreen, 'signedIn', 'profile'],
  Settings: [SettingsScreen, 'signedIn', 'settings'],
  YourData: [YourDataScreen, 'signedIn', 'your-data'],
  DeleteAccount: [DeleteAccountScreen, 'signedIn', 'delete-account'],
};
