import type { SignedInUser } from './signIn';

/** What a user says about themselves. A field left blank is an empty string. */
export type Profile = {
  displayName: string;
  phoneE164: string;
  dietary: string;
  emergencyName: string;
  emergencyPhoneE164: string;
};

export type Person = SignedInUser & Profile;
