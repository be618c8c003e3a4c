import type { ReactElement } from 'react';

import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen(): ReactElement {
  const form = useProfileForm(useGoBack());
  return (
    <FormPage
      title="Your profile"
      detail="Changes reach all your trips. A field left blank erases nothing on them."
      art="track"
      form={form}
      submitLabel="Save profile"
    >
      <ProfileFields form={form} />
    </FormPage>
  );
}
