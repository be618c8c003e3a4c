import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Salad from 'lucide-react-native/icons/salad';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import type { PersonDetails } from '@/data/people/details';
import type { FieldProps } from '@/hooks/useFields';

// Autofill is off throughout, since it would offer the admin's own details.
const looks = {
  name: { label: 'Name', icon: User, placeholder: 'First and last name', autoCapitalize: 'words' },
  email: {
    label: 'E-mail',
    icon: Mail,
    placeholder: 'name@company.com',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    hint: 'Whoever signs in with this address can take this place.',
  },
  phoneE164: { label: 'Mobile number', icon: Phone, inputMode: 'tel' },
  dietary: { label: 'Dietary notes', icon: Salad, placeholder: 'Allergies, vegetarian, halal…' },
  emergencyName: {
    label: 'Emergency contact',
    icon: ShieldPlus,
    placeholder: 'Who to call',
    autoCapitalize: 'words',
  },
  emergencyPhoneE164: { label: 'Emergency number', icon: Phone, inputMode: 'tel' },
  notes: { label: 'Notes', multiline: true, hint: 'Only organisers see these.' },
} satisfies Record<keyof PersonDetails, Partial<TextFieldProps>>;

export function DetailField({
  name,
  ...field
}: FieldProps<string> & { name: keyof PersonDetails }): ReactElement {
  return <TextField autoComplete="off" {...looks[name]} {...field} />;
}
