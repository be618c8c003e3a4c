import Phone from 'lucide-react-native/icons/phone';
import Salad from 'lucide-react-native/icons/salad';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/fields/TextField';
import { Headline } from '@/components/ui/Headline';
import type { Profile } from '@/data/account/profile';
import { phoneHint } from '@/data/people/phone';
import { homeCountry } from '@/device/region';
import type { Fields } from '@/hooks/useFields';
import { space } from '@/theme';

export function ProfileFields({ form: { field } }: { form: Fields<Profile> }): ReactElement {
  return (
    <>
      <TextField
        {...field('displayName')}
        label="Your name"
        icon={User}
        placeholder="As your group knows you"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        {...field('phoneE164')}
        label="Mobile number"
        icon={Phone}
        hint={phoneHint(homeCountry())}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        {...field('dietary')}
        label="Dietary notes"
        icon={Salad}
        placeholder="Allergies, vegetarian, halal…"
      />
      <View style={styles.divide}>
        <Headline
          variant="heading"
          title="In an emergency"
          detail="Only the organisers of your trips see this."
        />
      </View>
      <TextField
        {...field('emergencyName')}
        label="Who to call"
        icon={ShieldPlus}
        placeholder="Their name"
        autoComplete="off"
        autoCapitalize="words"
      />
      <TextField
        {...field('emergencyPhoneE164')}
        label="Their number"
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}

const styles = StyleSheet.create({ divide: { paddingTop: space.md } });
