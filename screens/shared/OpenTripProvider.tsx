import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { type OpenTrip, OpenTripContext } from '@/hooks/useTrip';

type Props = { value: OpenTrip; children: ReactNode };

/** A covered screen keeps its last `value` until it is focused again, so a change renders only the top screen. */
export function OpenTripProvider({ value, children }: Props): ReactElement {
  const isFocused = useIsFocused();
  const [providedValue, setProvidedValue] = useState(value);
  if (isFocused && providedValue !== value) setProvidedValue(value);
  return <OpenTripContext value={providedValue}>{children}</OpenTripContext>;
}
