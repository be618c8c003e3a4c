import { omitBy } from 'es-toolkit';
import Coins from 'lucide-react-native/icons/coins';
import Gem from 'lucide-react-native/icons/gem';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { NothingYet } from '@/components/ui/NothingYet';
import { Panel } from '@/components/ui/Panel';
import { currencies, currencyNames, moneyAsTyped } from '@/data/clients/money';
import { registerTermsOf } from '@/data/clients/register';
import { termsFormSchema } from '@/data/clients/schema';
import { editBetween } from '@/data/frame/edit';
import { packageLists } from '@/data/packages/packages';
import { countOfPeople } from '@/data/text/plural';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { askAfterOutbox } from '@/store/tripRequests';

import { FormPage } from '../../shared/FormPage';
import { useGoBack } from '../../shared/useGoBack';
import { MoneyField } from '../MoneyField';

const options = currencies.map((value) => ({ value, label: `${currencyNames[value]} (${value})` }));

export function RegisterTermsScreen({ navigation }: ScreenProps<'RegisterTerms'>): ReactElement {
  const { tripId, records } = useTrip();
  const [[before, packages]] = useState([registerTermsOf(records), packageLists(records)] as const);
  const form = useFields({
    schema: termsFormSchema,
    initial: {
      ...Object.fromEntries(packages.map(({ id }) => [id, moneyAsTyped(before.prices[id])])),
      currency: before.currency,
      limit: moneyAsTyped(before.limit),
    },
    send({ prices, ...terms }, id) {
      const input = {
        ...editBetween<typeof terms>(before, terms).to,
        prices: omitBy(
          prices,
          (price, packageId) => price === before.prices[packageId],
        ) as typeof prices,
      };
      return askAfterOutbox(tripId, { name: 'register.setTerms', input }, id);
    },
    onDone: useGoBack(),
  });

  return (
    <FormPage
      eyebrow="Hospitality register"
      title="Values and limit"
      detail="Only organisers see these."
      form={form}
      submitLabel="Save values"
    >
      <SelectField
        {...form.field('currency')}
        label="Currency"
        icon={Coins}
        options={options}
        hint="Changing it converts nothing, and approvals must be given again."
      />
      <MoneyField
        {...form.field('limit')}
        label="Limit for a guest"
        icon={Scale}
        placeholder="No limit"
        hint="Companions count towards it. Anyone over it needs approval."
      />
      <Panel>
        <GroupLabel label="Packages" note="Value of one place" />
        {packages.map(({ id, name, people }) => (
          <MoneyField
            key={id}
            {...form.field(id)}
            label={name}
            icon={Gem}
            placeholder="No value"
            hint={countOfPeople(people.length)}
          />
        ))}
        {packages.length === 0 && (
          <NothingYet
            icon={Gem}
            title="No packages yet"
            detail="A guest’s value comes from their package."
            action={{
              label: 'Add packages',
              onPress: () => navigation.replace('Packages', { tripId }),
            }}
          />
        )}
      </Panel>
    </FormPage>
  );
}
