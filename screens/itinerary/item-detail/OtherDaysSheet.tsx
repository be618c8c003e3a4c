import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { CheckRow } from '@/components/ui/CheckRow';
import { isRefusal } from '@/data/frame/refusal';
import { timesOn } from '@/data/itinerary/moving';
import type { Item, ItemTimes } from '@/data/itinerary/records';
import { checkTimes, plannableDays } from '@/data/itinerary/times';
import { type Day, eachDay } from '@/data/time/day';
import type { MomentChoice } from '@/data/time/momentChoice';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { placeInTrip } from '@/data/trips/status';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ClashWarning } from '../ClashWarning';

export type DaysChoice = { days: Day[]; times: ItemTimes[]; pass: MomentChoice['pass'] };

type Props = SheetState & {
  item: Item;
  title: string;
  confirmLabel: string;
  many?: boolean;
  onConfirm: (choice: DaysChoice) => void;
};

const passes = [
  { value: 'first', label: 'The first' },
  { value: 'second', label: 'The second' },
] as const;

/** Chooses other days for an item, and shows what would stand in its way on them. */
export function OtherDaysSheet({
  item,
  confirmLabel,
  many,
  onConfirm,
  ...sheet
}: Props): ReactElement {
  const { trip } = useTrip();
  const [days, setDays] = useState<Day[]>([]);
  const [pass, setPass] = useState<DaysChoice['pass']>(null);
  const { first, last } = plannableDays(trip);
  const offered = eachDay(first, last).filter((day) => day !== dayAt(item.startAt, trip.timeZone));

  const outcomes = days.map((day) => timesOn(day, item, trip.timeZone, pass));
  const times = outcomes.flatMap((outcome) => (isRefusal(outcome) ? [] : outcome));
  const fault =
    outcomes.find(isRefusal) ?? times.map((each) => checkTimes(trip, each)).find(Boolean);
  const isAskingPass = fault?.field === 'pass';

  function forget(): void {
    setDays([]);
    setPass(null);
  }

  function confirm(): void {
    sheet.onClose();
    forget();
    onConfirm({ days, times, pass });
  }

  return (
    <Sheet
      {...sheet}
      eyebrow={item.title}
      onGone={forget}
      footer={
        <>
          {(isAskingPass || pass !== null) && (
            <ChoiceChips
              label="Which time round?"
              hint={isAskingPass ? fault.refusal : undefined}
              options={passes}
              value={pass}
              onChange={setPass}
            />
          )}
          {fault && !isAskingPass && (
            <Callout tone="alarm" title="It cannot go there" detail={fault.refusal} />
          )}
          {!fault && <ClashWarning items={times.map((each) => ({ ...item, ...each }))} />}
          <ActionButton
            label={confirmLabel}
            disabled={days.length === 0 || fault !== undefined}
            onPress={confirm}
          />
        </>
      }
    >
      <View>
        {offered.map((day) => (
          <CheckRow
            key={day}
            title={formatDay(day)}
            detail={placeInTrip(trip, day)}
            hairline={day !== offered.at(-1)}
            checked={days.includes(day)}
            onChange={() => setDays(many ? xor(days, [day]).sort() : [day])}
          />
        ))}
      </View>
    </Sheet>
  );
}
