import { z } from 'zod';

import { displayPhone, phoneSchema } from '../people/phone';
import { optionalText, requiredText } from '../text/schemas';
import type { Profile } from './profile';

/** Numbers typed without a country code are read in `homeCountry`. */
export const profileSchema = (homeCountry: string): z.ZodType<Profile, Profile> =>
  z.object({
    displayName: requiredText(80, 'Enter your name'),
    phoneE164: phoneSchema(homeCountry),
    dietary: optionalText(500),
    emergencyName: optionalText(80),
    emergencyPhoneE164: phoneSchema(homeCountry),
  });

export const profileFormValues = (profile: Profile | null | undefined): Profile => ({
  displayName: profile?.displayName ?? '',
  phoneE164: displayPhone(profile?.phoneE164 ?? ''),
  dietary: profile?.dietary ?? '',
  emergencyName: profile?.emergencyName ?? '',
  emergencyPhoneE164: displayPhone(profile?.emergencyPhoneE164 ?? ''),
});
