import type { ReactElement } from 'react';

import type { SourceFlight } from '@/functions/src/providers/flights';

import { flightKey } from '../flightAnswers';
import { FlightForm } from './FlightForm';
import { SourcePanel } from './SourcePanel';

export function FlightsPanel(): ReactElement {
  return (
    <SourcePanel<SourceFlight[]> name="flights" title="Flight source">
      {(answers, setAnswer) => {
        function replace(old: SourceFlight, ...flights: SourceFlight[]): void {
          const others = answers[flightKey(old)]?.filter(
            ({ depIata }) => (depIata ?? null) !== (old.depIata ?? null),
          );
          const sectors = [...(others ?? []), ...flights];
          setAnswer(flightKey(old), sectors.length > 0 ? sectors : null);
        }
        return (
          <div className="trays">
            <FlightForm onSet={(flight) => replace(flight, flight)} />
            {Object.values(answers)
              .flat()
              .map((flight) => (
                <FlightForm
                  key={JSON.stringify(flight)}
                  flight={flight}
                  onSet={(changed) => replace(flight, changed)}
                  onForget={() => replace(flight)}
                />
              ))}
          </div>
        );
      }}
    </SourcePanel>
  );
}
