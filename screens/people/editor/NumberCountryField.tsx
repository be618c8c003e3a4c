import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/max';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { allCountries, otherCountryNames } from '@/data/trips/countries';
import type { FieldProps } from '@/hooks/useFields';

const options = allCountries().flatMap(({ code, name }) =>
  isSupportedCountry(code)
    ? {
        value: code,
        label: `${name} (+${getCountryCallingCode(code)})`,
        detail: otherCountryNames[code],
      }
    : [],
);

export function NumberCountryField(field: FieldProps<string>): ReactElement {
  return (
    <SelectField
      {...field}
      label="Country for numbers"
      icon={Globe}
      placeholder="Choose a country"
      hint="For a number that has no country code."
      options={options}
    />
  );
}
