import type { Option } from '../sheets/OptionSheet';
import type { FieldWords } from './FieldFrame';

export type ZoneFieldProps = FieldWords & {
  options: readonly Option[];
  value: string | null | undefined;
  onChange: (zone: string) => void;
};

export const NO_ZONE_YET = 'Choose a time zone';
