import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';
import { useAppDispatch, useAppState } from '@/hooks/useStore';
import { signOut } from '@/store/accountRequests';
import { selectIsStuck, tryAgainNow } from '@/store/sync/connection';
import { tasks } from '@/store/sync/syncSlice';

import { FormFooter } from '../shared/FormFooter';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isNewcomer = useAppState(({ session }) => session.account?.profile === null);
  const isStuck = useAppState((state) => selectIsStuck(state, tasks.profile));
  const form = useProfileForm();
  const wayOut = (
    <ActionButton variant="quiet" compact label="Sign out" onPress={() => dispatch(signOut())} />
  );

  // Until the server has answered, an empty form could write over a profile that exists.
  if (!isNewcomer) {
    return (
      <Page header={<TitleBar title="Signing you in" trailing={isStuck && wayOut} />}>
        {isStuck ? (
          <LoadFailed title="Your account did not load" onRetry={() => dispatch(tryAgainNow())} />
        ) : (
          <LoadingRows label="Loading your account" />
        )}
      </Page>
    );
  }

  return (
    <Page
      headerScrolls
      statusBarSurface="band"
      header={
        <HeaderBand
          eyebrow="Welcome"
          title="About you"
          detail="Only your name is needed. The people on your trips see it, with your number, e-mail and diet."
          trailing={wayOut}
        />
      }
      footer={<FormFooter form={form} label="Save and continue" />}
    >
      <ProfileFields form={form} />
    </Page>
  );
}
