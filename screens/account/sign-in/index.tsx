import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBand } from '@/components/ui/HeaderBand';
import { Page } from '@/components/ui/Page';
import { codeRequestSchema } from '@/data/account/signIn';
import { useFields } from '@/hooks/useFields';
import { requestSignInCode } from '@/store/accountRequests';
import { space } from '@/theme';

import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const form = useFields({
    schema: codeRequestSchema,
    initial: { email: '' },
    send: requestSignInCode,
    onDone: (_, { email }) => setSentTo(email),
  });

  return (
    <Page
      headerScrolls
      statusBarSurface="band"
      header={
        <HeaderBand
          form="poster"
          eyebrow="Awayside"
          title={'The whole group,\nthere for kick-off.'}
          detail="Your itinerary, people and updates in one place."
        />
      }
    >
      <View style={styles.step}>
        {sentTo === undefined ? (
          <AddressStep form={form} onHaveCode={setSentTo} />
        ) : (
          <CodeStep email={sentTo} onChangeAddress={() => setSentTo(undefined)} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.md, paddingTop: space.md },
});
