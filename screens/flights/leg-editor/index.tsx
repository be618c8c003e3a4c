import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { DayField } from '@/components/fields/DayField';
import { MoreFields } from '@/components/fields/MoreFields';
import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/ui/Callout';
import { SideBySide } from '@/components/ui/SideBySide';
import { factNames, factsOf } from '@/data/flights/facts';
import { likelyDirection } from '@/data/flights/legs';
import { directions } from '@/data/flights/records';
import { directionNames, legName } from '@/data/flights/words';
import { addDays, type Day, daysBetween } from '@/data/time/day';
import { formatDay } from '@/data/time/words';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { FormPage } from '../../shared/FormPage';
import { LegGone } from '../LegGone';
import { LegCard } from '../parts/LegCard';
import { TravellersField } from '../parts/TravellersField';
import { StatusFields } from './StatusFields';
import { RouteFields } from './RouteFields';
import { useLegForm } from './useLegForm';

const directionChoices = directions.map((value) => ({ value, label: directionNames[value] }));

export function LegEditorScreen(screen: ScreenProps<'LegEditor'>): ReactElement {
  const { legId, rebooking } = screen.route.params;
  const { trip, records } = useTrip();
  const { form, opened, reported } = useLegForm(screen);
  const { field, values } = form;
  if (legId && !opened) return <LegGone />;

  function chooseDate(date: Day): void {
    if (!opened && !rebooking && values.direction === likelyDirection(values.date, trip))
      field('direction').onChange(likelyDirection(date, trip));
    if (values.arrDay)
      field('arrDay').onChange(addDays(values.arrDay, daysBetween(values.date, date)));
    field('date').onChange(date);
  }

  const flight = (
    <SideBySide>
      <TextField
        {...field('number')}
        label="Flight number"
        placeholder="BA 553"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!opened}
      />
      <DayField {...field('date')} label="Day it leaves" onChange={chooseDate} />
    </SideBySide>
  );

  const direction = (
    <ChoiceChips {...field('direction')} label="Journey" options={directionChoices} />
  );
  const route = <RouteFields form={form} reported={reported} />;
  const status = <StatusFields form={form} reported={reported} />;
  const hasFactError = factNames.some((name) => field(name).error);

  if (opened) {
    return (
      <FormPage
        eyebrow={formatDay(opened.date)}
        title={`Edit ${legName(opened)}`}
        detail="Times are local to each airport."
        form={form}
        submitLabel="Save flight"
      >
        <LegCard leg={opened} detail={directionNames[opened.direction]} />
        {flight}
        {status}
        <MoreFields
          detail="Airports, scheduled times, terminals, journey"
          forceOpen={hasFactError || !factsOf(opened).origin}
        >
          {route}
          {direction}
        </MoreFields>
      </FormPage>
    );
  }

  return (
    <FormPage eyebrow={trip.name} title="New flight" form={form} submitLabel="Save flight">
      {flight}
      {!rebooking && direction}
      {!rebooking && (
        <TravellersField {...field('memberIds')} label="Who is on it" records={records} />
      )}
      <Callout
        icon={Plane}
        title="The number and day are enough"
        detail="If the flight can be looked up, its airports and times are filled in and kept up to date."
      />
      <MoreFields
        label="Airports, times and status"
        detail="For a flight that cannot be looked up"
        forceOpen={hasFactError}
      >
        {route}
        {status}
      </MoreFields>
    </FormPage>
  );
}
