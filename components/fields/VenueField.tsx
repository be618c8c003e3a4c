import type { ReactElement } from 'react';

import type { Venue } from '@/data/map/place';

import type { FieldWords } from './FieldFrame';
import { TextField } from './TextField';

type Props = FieldWords & {
  countryCode: string;
  /** The trip's other venues. Repeats are offered once. */
  used: Venue[];
  value: Venue;
  onChange: (venue: Venue) => void;
};

export function VenueField({ label, error, value, onChange }: Props): ReactElement {
  return (
    <TextField
      label={label}
      error={error}
      value={value.name}
      onChange={(name) => onChange({ ...value, name })}
    />
  );
}
