import { compact, uniq } from 'es-toolkit';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Sheet, type SheetBasics } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import { whoToCall } from '@/data/parties/parties';
import { displayPhone } from '@/data/people/phone';
import type { Member } from '@/data/people/records';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { describeMissingAccount } from '@/data/updates/recipients';
import { composeText } from '@/device/texting';
import { useTrip } from '@/hooks/useTrip';

type Props = SheetBasics & { people: Member[]; text: string; children: ReactNode };

/** A ready-written text, for each of some people or for all of them at once. */
export function TextSheet({ people, text, children, ...sheet }: Props): ReactElement {
  const { records } = useTrip();
  const phoneFor = (member: Member): string | undefined =>
    records.contact[whoToCall(records, member).id]?.phoneE164;
  const [hasFailed, setFailed] = useState(false);
  const phones = uniq(compact(people.map(phoneFor)));
  const compose = (to: string[]): void => void composeText(to, text).catch(() => setFailed(true));

  function renderRow(member: Member): ReactElement {
    const phone = phoneFor(member);
    return (
      <ListRow
        leading={<Monogram name={member.name} />}
        title={member.name}
        alert={phone ? undefined : 'No phone number'}
        detail={dotted(phone && displayPhone(phone), describeMissingAccount(records, member))}
        trailing={
          phone ? (
            <IconButton
              variant="outline"
              icon={MessageSquare}
              label={`Text ${member.name}`}
              onPress={() => compose([phone])}
            />
          ) : undefined
        }
      />
    );
  }

  const footer = phones.length > 0 && (
    <>
      {hasFailed && <Callout tone="alarm" title="This device cannot send texts" />}
      {phones.length > 1 && (
        <Words variant="quiet" centred>
          In one text to all, they may see each other’s numbers.
        </Words>
      )}
      <ActionButton
        icon={MessageSquare}
        label={`Text ${countOf(phones.length, 'number')}`}
        onPress={() => compose(phones)}
      />
    </>
  );

  return (
    <Sheet {...sheet} scroll={false} footer={footer}>
      <LongList
        rows={people}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={
          <>
            {children}
            <Panel>
              <Words variant="capitals">Ready to text</Words>
              <Words selectable>{text}</Words>
            </Panel>
          </>
        }
      />
    </Sheet>
  );
}
