import { type ReactElement, useState } from 'react';

import { PickerField } from '@/components/fields/PickerField';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { Airport } from '@/data/flights/records';
import { airportWords } from '@/data/flights/words';
import type { FieldProps } from '@/hooks/useFields';

type Props = FieldProps<Airport | null> & { label: string; reported: Airport | null };

type Airports = typeof import('@/data/flights/airports');

/** Fetches the list of airports when it is first opened. */
export function AirportField({ label, reported, value, error, onChange }: Props): ReactElement {
  const [airports, setAirports] = useState<Airports>();
  const [state, setState] = useState<'shut' | 'open' | 'failed'>('shut');
  const isLoading = state === 'open' && !airports;

  function open(): void {
    setState('open');
    import('@/data/flights/airports').then(setAirports, () => setState('failed'));
  }

  return (
    <PickerField
      label={label}
      placeholder={reported ? airportWords(reported) : 'Airport or city'}
      value={value && airportWords(value)}
      hint={isLoading ? 'Loading the airports…' : undefined}
      error={state === 'failed' ? 'The airports could not be loaded. Tap to try again' : error}
      onPress={open}
      onClear={() => onChange(null)}
    >
      {airports && (
        <OptionSheet
          visible={state === 'open'}
          title={label}
          options={airports.airportChoices()}
          value={value?.code}
          onChoose={(code) => onChange(airports.airportWithCode(code))}
          onClose={() => setState('shut')}
        />
      )}
    </PickerField>
  );
}
