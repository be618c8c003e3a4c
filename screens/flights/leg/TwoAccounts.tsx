import { intersection, isEqual, pick } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { knownNames } from '@/data/flights/facts';
import type { FlightFacts, Leg } from '@/data/flights/records';
import { describeLegFields, lastHeardAt, lastTypedAt } from '@/data/flights/words';
import type { Instant } from '@/data/time/instant';
import { formatAge } from '@/data/time/words';

type Props = { leg: Leg; now: Instant; checkedAt?: Instant };

/** What was typed beside what the source said, wherever the two differ. */
export function TwoAccounts({ leg, now, checkedAt }: Props): ReactElement | null {
  const { typed, report } = leg;
  if (!report) return null;
  const disputed = intersection(knownNames(typed), knownNames(report.sector)).filter(
    (name) => !isEqual(typed[name], report.sector[name]),
  );
  if (disputed.length === 0) return null;

  const wordsOf = (facts: FlightFacts): string =>
    describeLegFields(pick(facts, disputed), leg)
      .map(({ label, text }) => `${label}: ${text}`)
      .join('\n');

  return (
    <Panel rows>
      <FactRow
        icon={RadioTower}
        title={`Reported ${formatAge(lastHeardAt(report, checkedAt), now)}`}
        detail={wordsOf(report.sector)}
      />
      <FactRow
        icon={Pencil}
        title={`Typed ${formatAge(lastTypedAt(leg), now)}`}
        detail={wordsOf(typed)}
        hairline={false}
      />
    </Panel>
  );
}
