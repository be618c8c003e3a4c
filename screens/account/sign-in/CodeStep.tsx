import { type ReactElement, useEffect, useState } from 'react';

import { CodeField } from '@/components/fields/CodeField';
import { ActionButton } from '@/components/ui/ActionButton';
import { SideBySide } from '@/components/ui/SideBySide';
import { Headline } from '@/components/ui/Headline';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@/data/account/signIn';
import { interceptBackButton } from '@/device/back-button';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { requestSignInCode, signIn } from '@/store/accountRequests';

type Props = { email: string; onChangeAddress: () => void };

export function CodeStep({ email, onChangeAddress }: Props): ReactElement {
  const toast = useToast();
  const [code, setCode] = useState('');
  const signingIn = useAttempt((typed: string) => signIn({ email, code: typed }), {
    onProblem: ({ isRefusal }) => setCode((typed) => (isRefusal ? '' : typed)),
  });
  const resending = useAttempt(() => requestSignInCode({ email }), {
    onDone: () => toast({ message: 'A new code is on its way' }),
  });

  // SignIn is the only route in its stack, so Android's default Back action would exit the app.
  useEffect(() => interceptBackButton(onChangeAddress), [onChangeAddress]);

  function type(typed: string): void {
    setCode(typed);
    signingIn.clear();
    resending.clear();
  }

  function resend(): void {
    type('');
    void resending.run();
  }

  return (
    <>
      <Headline
        variant="heading"
        title="Check your e-mail"
        detail={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_MINUTES} minutes.`}
      />
      <CodeField
        label="Sign-in code"
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        error={(signingIn.problem ?? resending.problem)?.message}
        autoFocus
        onChange={type}
        onComplete={signingIn.run}
      />
      <ActionButton label="Sign in" busy={signingIn.busy} onPress={() => signingIn.run(code)} />
      <SideBySide>
        <ActionButton variant="quiet" compact label="Change e-mail" onPress={onChangeAddress} />
        <ActionButton
          variant="quiet"
          compact
          label="Send a new code"
          busy={resending.busy}
          onPress={resend}
        />
      </SideBySide>
    </>
  );
}
