import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { TextField } from '@/components/fields/TextField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Headline } from '@/components/ui/Headline';
import { Words } from '@/components/ui/Words';
import { type CodeRequest, emailSchema } from '@/data/account/signIn';
import type { Fields } from '@/hooks/useFields';

type Props = { form: Fields<CodeRequest>; onHaveCode: (email: string) => void };

export function AddressStep({ form, onHaveCode }: Props): ReactElement {
  const email = form.field('email');
  const { data: address } = emailSchema.safeParse(email.value);
  return (
    <>
      <Headline variant="heading" title="Sign in" />
      <TextField
        {...email}
        error={email.error ?? form.problem}
        label="E-mail"
        icon={Mail}
        placeholder="you@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <ActionButton label="Send me a code" busy={form.busy} onPress={form.submit} />
      <Words variant="quiet" centred>
        No password. Use the address on your booking.
      </Words>
      {address && (
        <ActionButton
          variant="quiet"
          compact
          label="I already have a code"
          onPress={() => onHaveCode(address)}
        />
      )}
    </>
  );
}
