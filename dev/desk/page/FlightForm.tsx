import type { ReactElement } from 'react';

import { normaliseFlightNumber } from '@/data/flights/number';
import { type FlightStatus, flightStatuses } from '@/data/flights/records';
import type { SourceFlight } from '@/functions/src/providers/flights';

import { delayed, flightKey, minutesLate } from '../flightAnswers';

type Props = {
  flight?: SourceFlight;
  onSet: (flight: SourceFlight) => void;
  onForget?: () => void;
};

const inUtc = (time?: string | null): string =>
  time ? new Date(time).toISOString().slice(0, 16) : '';

export function FlightForm({ flight, onSet, onForget }: Props): ReactElement {
  const title = flight ? flightKey(flight) : 'Another flight';

  function submit(form: FormData): void {
    const text = (name: string): string => String(form.get(name) ?? '').trim();
    const time = (name: string): string | null => (text(name) ? `${text(name)}:00Z` : null);
    const answer: SourceFlight = {
      flightIata: normaliseFlightNumber(text('Number')) ?? text('Number'),
      date: text('Date'),
      ...flight,
      status: text('Status') as FlightStatus,
      operatedBy: text('Flown as') || null,
      depIata: text('From').toUpperCase() || null,
      arrIata: text('To').toUpperCase() || null,
      schedDep: time('Leaves, UTC'),
      schedArr: time('Lands, UTC'),
    };
    onSet(delayed(answer, Number(text('Minutes late'))));
  }

  const field = (name: string, value?: string | number | null, type = 'text'): ReactElement => (
    <label className="quiet">
      {name}
      <input
        name={name}
        type={type}
        defaultValue={value ?? ''}
        required={['Number', 'Date'].includes(name)}
      />
    </label>
  );

  return (
    <article>
      <h3>{title}</h3>
      <form className="fields" aria-label={title} action={submit}>
        {!flight && field('Number')}
        {!flight && field('Date', '', 'date')}
        <label className="quiet">
          Status
          <select name="Status" defaultValue={flight?.status ?? 'scheduled'}>
            {flightStatuses.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
        {field('Minutes late', flight && minutesLate(flight), 'number')}
        <details>
          <summary>
            {flight?.depIata ? `${flight.depIata} to ${flight.arrIata}` : 'Airports and times'}
          </summary>
          {field('From', flight?.depIata)}
          {field('To', flight?.arrIata)}
          {field('Leaves, UTC', inUtc(flight?.schedDep), 'datetime-local')}
          {field('Lands, UTC', inUtc(flight?.schedArr), 'datetime-local')}
          {field('Flown as', flight?.operatedBy)}
        </details>
        <button>Set answer</button>
        {onForget && (
          <button type="button" onClick={onForget}>
            Forget
          </button>
        )}
      </form>
    </article>
  );
}
