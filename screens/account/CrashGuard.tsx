import { useNavigation } from '@react-navigation/native';
import * as Sentry from '@sentry/react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Page } from '@/components/ui/Page';
import { SideBySide } from '@/components/ui/SideBySide';

function Crashed({ resetError }: { resetError: () => void }): ReactElement {
  const navigation = useNavigation();

  return (
    <Page
      header={<HeaderBand eyebrow="Sorry" title="This screen has gone wrong" />}
      footer={
        <SideBySide>
          <ActionButton variant="outline" label="Try again" onPress={resetError} />
          {navigation.canGoBack() && <ActionButton label="Go back" onPress={navigation.goBack} />}
        </SideBySide>
      }
    >
      <Callout
        icon={ShieldCheck}
        title="Your saved changes are safe"
        detail="Any that are waiting on this phone will still be sent."
      />
    </Page>
  );
}

/** Keeps a crash to its own screen. The store lies outside, so the outbox goes on sending. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <Sentry.ErrorBoundary fallback={Crashed}>{children}</Sentry.ErrorBoundary>;
}
