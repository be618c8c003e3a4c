import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { DayField } from '@/components/fields/DayField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { ZoneField } from '@/components/fields/ZoneField';
import { SideBySide } from '@/components/ui/SideBySide';
import { addDays, type Day } from '@/data/time/day';
import { allCountries, otherCountryNames } from '@/data/trips/countries';
import { endFollowing, type TripForm } from '@/data/trips/schema';
import { sportNames, sports } from '@/data/trips/sports';
import { suggestZone, zoneChoices } from '@/data/trips/zones';
import type { Fields } from '@/hooks/useFields';

const sportChoices = sports.map((sport) => ({ value: sport, label: sportNames[sport] }));

const countryChoices = allCountries().map(({ code, name }) => ({
  value: code,
  label: name,
  detail: otherCountryNames[code],
}));

type Props = {
  form: Fields<TripForm>;
  /** The trip's length, where that is known before its dates are. */
  days?: number;
};

export function TripFields({ form: { field, values }, days }: Props): ReactElement {
  function chooseCountry(countryCode: string): void {
    if (countryCode === values.countryCode) return;
    field('countryCode').onChange(countryCode);
    field('timeZone').onChange(suggestZone(countryCode, values.city) ?? '');
  }

  function chooseStart(startDate: Day): void {
    field('startDate').onChange(startDate);
    field('endDate').onChange(
      days ? addDays(startDate, days - 1) : endFollowing(values, startDate),
    );
  }

  function typeCity(city: string): void {
    field('city').onChange(city);
    // A zone that was chosen by hand stays.
    if (values.timeZone === (suggestZone(values.countryCode, values.city) ?? ''))
      field('timeZone').onChange(suggestZone(values.countryCode, city) ?? '');
  }

  return (
    <>
      <TextField
        {...field('name')}
        label="Trip name"
        placeholder="What your group will call it"
        autoCapitalize="words"
      />
      <ChoiceChips {...field('sport')} label="Sport" options={sportChoices} />
      <TextField
        {...field('eventName')}
        label="Event"
        placeholder="The match, race or tournament"
      />
      <TextField
        {...field('city')}
        label="City"
        icon={MapPin}
        placeholder="Where the group stays"
        onChange={typeCity}
        autoCapitalize="words"
      />
      <SelectField
        {...field('countryCode')}
        label="Country"
        icon={Globe}
        placeholder="Choose a country"
        options={countryChoices}
        onChange={chooseCountry}
      />
      {values.countryCode !== '' && (
        <ZoneField
          {...field('timeZone')}
          label="Time zone"
          hint="Everyone sees the itinerary in this time, wherever they are."
          options={zoneChoices(values.countryCode)}
        />
      )}
      <SideBySide>
        <DayField {...field('startDate')} label="Start date" onChange={chooseStart} />
        <DayField {...field('endDate')} label="End date" opensOn={values.startDate || undefined} />
      </SideBySide>
    </>
  );
}
