import type { Profile } from '@/data/account/profile';
import { profileFormValues, profileSchema } from '@/data/account/profileForm';
import { homeCountry } from '@/device/region';
import { type Fields, useFields } from '@/hooks/useFields';
import { useAppState } from '@/hooks/useStore';
import { saveProfile } from '@/store/accountRequests';

export function useProfileForm(onDone?: () => void): Fields<Profile> {
  const profile = useAppState(({ session }) => session.account?.profile);
  return useFields({
    schema: profileSchema(homeCountry()),
    initial: profileFormValues(profile),
    send: saveProfile,
    onDone,
  });
}
