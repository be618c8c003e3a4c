import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import { formatMoney, type Money } from '@/data/clients/money';
import {
  companionValue,
  packagePrice,
  type RegisterLine,
  registerTermsOf,
} from '@/data/clients/register';
import { describeLimit } from '@/data/clients/words';
import { describePackage } from '@/data/packages/words';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

/** How a guest's value is made up. */
export function ValuePanel({ line }: { line: RegisterLine }): ReactElement {
  const { records } = useTrip();
  const terms = registerTermsOf(records);
  const { member, companions, affiliation, value } = line;
  const figure = (amount: Money): string => formatMoney(amount, terms.currency);

  return (
    <Panel variant="well" rows>
      {[member, ...companions].map(({ id, name }) => (
        <ListRow
          key={id}
          title={name}
          detail={describePackage(records, id) || 'No package'}
          status={
            <Words struck={affiliation.ownValue !== null}>
              {figure(id === member.id ? packagePrice(records, id) : companionValue(records, id))}
            </Words>
          }
        />
      ))}
      <ListRow
        title={affiliation.ownValue === null ? 'Value' : 'Value, overridden'}
        detail={dotted(describeLimit(terms), affiliation.costCentre)}
        status={<Words variant="heading">{figure(value)}</Words>}
        hairline={false}
      />
    </Panel>
  );
}
