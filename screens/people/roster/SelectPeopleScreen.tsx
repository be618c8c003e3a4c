import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/fields/ToggleRow';
import { CheckRow } from '@/components/ui/CheckRow';
import { Monogram } from '@/components/ui/Monogram';
import { membersAmong } from '@/data/people/members';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PlainPage } from '../../shared/PlainPage';
import { useTicks } from '../useTicks';
import { RosterList } from './RosterList';
import { RosterSearch } from './RosterSearch';
import { SelectionBar } from './SelectionBar';
import { useRoster } from './useRoster';

export function SelectPeopleScreen({
  route: { params },
}: ScreenProps<'SelectPeople'>): ReactElement {
  const { records } = useTrip();
  const view = useRoster(params);
  const { ids, isTicked, tick } = useTicks(compact([params.memberId]));
  const members = membersAmong(records, ids);
  const shownIds = view.rows.map(({ member }) => member.id);

  return (
    <PlainPage
      scroll={false}
      eyebrow="People"
      title={members.length === 0 ? 'Select people' : `${members.length} selected`}
      footer={<SelectionBar members={members} onDone={() => tick(ids, false)} />}
    >
      <RosterList
        view={view}
        header={
          <>
            <RosterSearch view={view} />
            {shownIds.length > 0 && (
              <ToggleRow
                label={`Select all ${shownIds.length}`}
                value={shownIds.every(isTicked)}
                onChange={(on) => tick(shownIds, on)}
              />
            )}
          </>
        }
        renderRow={(row) => (
          <CheckRow
            {...view.wordsOf(row)}
            leading={<Monogram name={row.member.name} />}
            checked={isTicked(row.member.id)}
            onChange={(on) => tick([row.member.id], on)}
          />
        )}
      />
    </PlainPage>
  );
}
