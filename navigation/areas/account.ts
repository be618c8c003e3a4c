import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { SignInScreen } from '@/screens/account/sign-in';

import type { ScreenTable } from '../screenTable';

export type AccountRoutes = { SignIn: undefined; ProfileSetup: undefined; EditProfile: undefined };

export const accountScreens: ScreenTable<AccountRoutes> = {
  SignIn: [SignInScreen, 'signedOut', 'sign-in'],
  ProfileSetup: [ProfileSetupScreen, 'firstRun', 'welcome'],
  EditProfile: [EditProfileScreen, 'signedIn', 'profile'],
};
