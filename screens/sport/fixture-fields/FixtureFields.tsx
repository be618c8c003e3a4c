import Backpack from 'lucide-react-native/icons/backpack';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { MoreFields } from '@/components/fields/MoreFields';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { TimeField } from '@/components/fields/TimeField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { ADMINS } from '@/data/frame/keys';
import type { ItemForm } from '@/data/itinerary/form';
import { listAudienceMembers } from '@/data/people/audience';
import { byName } from '@/data/people/members';
import { fixtureDetailsSchema } from '@/data/sport/fixtures/details';
import { gatesLeadOf, gatesTime } from '@/data/sport/fixtures/gates';
import { fixtureWords } from '@/data/trips/sports';
import type { Fields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';

const names = fixtureDetailsSchema.keyof().options;

export function FixtureFields({
  form: { field, values },
}: {
  form: Fields<ItemForm>;
}): ReactElement {
  const { trip, records } = useTrip();
  const [gates, organisers, start] = [
    field('gatesLead'),
    field('organiserIds'),
    values.startAt.time,
  ];

  return (
    <MoreFields
      label={`${fixtureWords(trip.sport, values).day} details`}
      detail="Competition, gates, bags and ID, afterwards"
      forceOpen={names.some((name) => field(name).error)}
    >
      <TextField
        {...field('competition')}
        label="Competition"
        icon={Trophy}
        autoCapitalize="words"
      />
      <TextField {...field('lineUp')} label="Teams or session" hint="If the title does not say." />
      {start !== '' && (
        <TimeField
          label="Gates open"
          hint="They keep this gap if the start moves."
          value={gates.value === null ? '' : gatesTime(start, gates.value)}
          error={gates.error}
          suggested={start}
          onChange={(time) => gates.onChange(gatesLeadOf(start, time))}
          onClear={() => gates.onChange(null)}
        />
      )}
      <TextField {...field('bagRule')} label="Bags" icon={Backpack} placeholder="Bags up to A4" />
      <ToggleRow {...field('needsId')} label="The venue asks for photo ID" />
      <TextField
        {...field('bring')}
        label="What else to bring"
        autoCapitalize="none"
        placeholder="a raincoat, ear plugs"
      />
      <TextField {...field('afterPoint')} label="Where to meet afterwards" icon={MapPin} />
      <SelectField
        label="Organiser to call"
        icon={Phone}
        placeholder="The trip’s owner"
        options={byName(listAudienceMembers([ADMINS], records)).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={organisers.value[0]}
        onChange={(id) => organisers.onChange([id])}
        onClear={() => organisers.onChange([])}
      />
    </MoreFields>
  );
}
