import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { useAppState } from '@/hooks/useStore';
import { CrashGuard } from '@/screens/account/CrashGuard';
import { TripGate } from '@/screens/shared/TripGate';
import type { AppState } from '@/store/store';

import { Coverable, presentation } from './covering';
import { screens } from './routes';
import type { Gate } from './screenTable';
import { useHeldLink } from './useHeldLink';

const { Navigator, Group, Screen } = createNativeStackNavigator();

const screensFor = (wanted: Gate): ReactElement[] =>
  Object.entries(screens).flatMap(([name, [screen, gate]]) =>
    gate === wanted ? <Screen key={name} name={name} component={screen as ComponentType} /> : [],
  );

type LayoutProps = { route: { params?: { tripId?: string } }; children: ReactElement };

const guarded = ({ children }: Pick<LayoutProps, 'children'>): ReactElement => (
  <Coverable>
    <CrashGuard>{children}</CrashGuard>
  </Coverable>
);

// A group's layout takes the place of the navigator's.
const gated = ({ route, children }: LayoutProps, adminsOnly: boolean): ReactElement =>
  guarded({
    children: (
      <TripGate tripId={route.params?.tripId ?? ''} adminsOnly={adminsOnly}>
        {children}
      </TripGate>
    ),
  });

const forMembers = (layout: LayoutProps): ReactElement => gated(layout, false);
const forAdmins = (layout: LayoutProps): ReactElement => gated(layout, true);

const stacks = {
  signedOut: screensFor('signedOut'),
  firstRun: screensFor('firstRun'),
  signedIn: (
    <>
      {screensFor('signedIn')}
      <Group screenLayout={forMembers}>{screensFor('members')}</Group>
      <Group screenLayout={forAdmins}>{screensFor('admins')}</Group>
    </>
  ),
};

function selectStack({ session: { account } }: AppState): keyof typeof stacks {
  if (!account) return 'signedOut';
  return account.profile ? 'signedIn' : 'firstRun';
}

const options = { headerShown: false, presentation } as const;

export function Stacks(): ReactElement {
  const stack = useAppState(selectStack);
  useHeldLink(stack === 'signedIn');
  return (
    <Navigator screenLayout={guarded} screenOptions={options}>
      {stacks[stack]}
    </Navigator>
  );
}
