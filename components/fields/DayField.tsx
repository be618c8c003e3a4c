import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { type Day, dayFromLocalDate, dayToLocalDate } from '@/data/time/day';
import { formatDay } from '@/data/time/words';
import { PICKER_LOCALE, space } from '@/theme';

import { Sheet } from '../sheets/Sheet';
import { ColumnWidthContext } from '../ui/SideBySide';
import { type PickerBasics, PickerField } from './PickerField';

type Props = PickerBasics & {
  value: Day | '' | null | undefined;
  onChange: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
  /** An empty field opens on this day's month. */
  opensOn?: Day;
};

const asDate = (day: Props['value']): Date | undefined => (day ? dayToLocalDate(day) : undefined);

export function DayField({
  value,
  onChange,
  earliest,
  latest,
  opensOn = earliest,
  ...field
}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  // A narrow column fits the weekday or the year. With both bounds set, the year is implied.
  const shortPattern = earliest && latest ? 'weekday' : 'withYear';
  const pattern = useContext(ColumnWidthContext) === 'narrow' ? shortPattern : 'weekdayAndYear';

  function choose({ date }: { date: Date | undefined }): void {
    if (date) onChange(dayFromLocalDate(date));
    setOpen(false);
  }

  return (
    <PickerField
      icon={CalendarIcon}
      chevron={false}
      {...field}
      value={value && formatDay(value, pattern)}
      onPress={() => setOpen(true)}
    >
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <View style={styles.sixWeeks}>
          <Calendar
            mode="single"
            locale={PICKER_LOCALE}
            startWeekOnMonday
            date={asDate(value)}
            startDate={asDate(value || opensOn)}
            validRange={{ startDate: asDate(earliest), endDate: asDate(latest) }}
            onChange={choose}
          />
        </View>
      </Sheet>
    </PickerField>
  );
}

const styles = StyleSheet.create({ sixWeeks: { height: 436, marginHorizontal: -space.gutter } });
