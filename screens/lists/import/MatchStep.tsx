import { partition } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { type Option, OptionSheet } from '@/components/sheets/OptionSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { StateTag } from '@/components/ui/StateTag';
import { type ListField, listFieldLabels } from '@/data/lists/reading/fields';
import {
  type FilledColumn,
  filledColumns,
  hasNames,
  withColumn,
} from '@/data/lists/reading/layout';
import { hotelsOf } from '@/data/rooms/nights';
import { opening } from '@/data/text/opening';
import { countOf } from '@/data/text/plural';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { NumberCountryField } from '../../people/editor/NumberCountryField';
import { PlainPage } from '../../shared/PlainPage';
import { describeDraft, type DraftProps, startingOn } from './draft';
import { EncodingField } from './EncodingField';
import { useStepBack } from './useStepBack';

type Props = DraftProps & { onBack: () => void; onNext: () => void };

const options: Option<ListField | ''>[] = [
  { value: '', label: 'Not used' },
  ...Object.entries(listFieldLabels).map(([value, label]) => ({
    value: value as ListField,
    label,
  })),
];

export function MatchStep({ draft, onChange, onBack, onNext }: Props): ReactElement {
  useStepBack(onBack);
  const { sheets, sheet, layout } = draft;
  const hotels = hotelsOf(useTrip().records);
  const columns = useMemo(() => filledColumns(sheet, layout), [sheet, layout]);
  const [chosen, setChosen] = useState<FilledColumn>();
  const picker = useSheets<'field'>();
  const [used, unused] = partition(columns, ({ field }) => field !== null);
  const hasColumn = (target: ListField): boolean => used.some(({ field }) => field === target);
  const needsHotel = hasColumn('room') && !hasColumn('hotel');
  const hotelField = {
    label: 'Hotel for these rooms',
    value: draft.hotel,
    onChange: (hotel: string) => onChange({ hotel }),
  };

  const block = (label: string, some: FilledColumn[]): ReactNode =>
    some.length > 0 && (
      <View>
        <GroupLabel label={label} note={countOf(some.length, 'column')} />
        {some.map((column) => (
          <ListRow
            key={column.index}
            title={opening(column.heading)}
            detail={opening(column.first, 40)}
            status={column.field && <StateTag label={listFieldLabels[column.field]} />}
            chevron
            hairline={column !== some.at(-1)}
            onPress={() => {
              setChosen(column);
              picker.open('field');
            }}
          />
        ))}
      </View>
    );

  return (
    <PlainPage
      eyebrow="Import · Step 2 of 3"
      title="Match the columns"
      detail={describeDraft(draft)}
      headerScrolls
      footer={
        <>
          {!hasNames(layout) && (
            <Callout tone="alarm" title="Tap the column that holds the names" />
          )}
          <ActionButton label="Check the changes" disabled={!hasNames(layout)} onPress={onNext} />
        </>
      }
    >
      {sheets.length > 1 && (
        <ChoiceChips
          label="Sheet"
          options={sheets.map(({ name }) => ({ value: name, label: name }))}
          value={sheet.name}
          onChange={(name) =>
            onChange(startingOn(sheets.find((each) => each.name === name) ?? sheet))
          }
        />
      )}
      {draft.decodings.length > 0 && <EncodingField draft={draft} onChange={onChange} />}
      {needsHotel && hotels.length === 0 && (
        <TextField {...hotelField} placeholder="Hotel" maxLength={100} />
      )}
      {needsHotel && hotels.length > 1 && (
        <ChoiceChips
          {...hotelField}
          options={hotels.map(({ name }) => ({ value: name, label: name }))}
        />
      )}
      {block('Matched', used)}
      {block('Not used', unused)}
      {(hasColumn('phone') || hasColumn('emergencyPhone') || hasColumn('emergencyName')) && (
        <NumberCountryField value={draft.country} onChange={(country) => onChange({ country })} />
      )}
      <OptionSheet
        {...picker.props('field')}
        eyebrow="What this column holds"
        title={opening(chosen?.heading ?? '')}
        options={options}
        value={chosen?.field ?? ''}
        onChoose={(field) =>
          chosen && onChange({ layout: withColumn(layout, chosen.index, field || null) })
        }
      />
    </PlainPage>
  );
}
