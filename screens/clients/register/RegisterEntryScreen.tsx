import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';

import { CardHead } from '@/components/cards/CardHead';
import { TextField } from '@/components/fields/TextField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import { type ApprovalCause, type RegisterLine, registerLineOf } from '@/data/clients/register';
import { grantSchema } from '@/data/clients/schema';
import { describeGrant } from '@/data/clients/words';
import { dotted } from '@/data/text/join';
import { useFields } from '@/hooks/useFields';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { askAfterOutbox } from '@/store/tripRequests';

import { DeadEnd } from '../../shared/DeadEnd';
import { FormPage } from '../../shared/FormPage';
import { PlainPage } from '../../shared/PlainPage';
import { useGoBack } from '../../shared/useGoBack';
import { ValuePanel } from './ValuePanel';

export function RegisterEntryScreen({ route }: ScreenProps<'RegisterEntry'>): ReactElement {
  const line = registerLineOf(useTrip().records, route.params.memberId);
  return line ? (
    <EntryPage line={line} />
  ) : (
    <DeadEnd title="Not on the register" detail="It lists only guests who are coming." />
  );
}

const explanations: Record<ApprovalCause, string> = {
  'public official': 'A public official needs approval, whatever the value.',
  'over the limit': 'This is over the trip’s limit.',
  'value has risen': 'The value has risen since it was approved.',
  substitute: 'They replace a guest who was approved, and approvals do not pass on.',
};

function EntryPage({ line }: { line: RegisterLine }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, me, canEdit } = useTrip();
  const [goBack, toast] = [useGoBack(), useToast()];
  const {
    member: { id: memberId, name },
    affiliation,
    value,
    owed,
    grants,
  } = line;
  const form = useFields({
    schema: grantSchema,
    initial: { approver: me.name, reason: '' },
    send: (grant, id) =>
      askAfterOutbox(
        tripId,
        { name: 'register.approve', input: { ...grant, memberId, value } },
        id,
      ),
    onDone() {
      goBack();
      toast({ message: `Approved ${name}` });
    },
  });
  const words = {
    eyebrow: 'Hospitality register',
    title: name,
    detail: dotted(affiliation.jobTitle, affiliation.company),
  };
  const edit = {
    label: 'Change value',
    onPress: () => navigate('AffiliationEditor', { tripId, memberId }),
  };

  const facts = (
    <>
      <ValuePanel line={line} />
      {grants.map((grant) => (
        <Panel key={grant.at}>
          <CardHead
            eyebrow="Approved by"
            title={grant.approver}
            detail={describeGrant(grant, records)}
          />
          <Words selectable>{grant.reason}</Words>
        </Panel>
      ))}
    </>
  );

  if (!owed || !canEdit) {
    return (
      <PlainPage {...words} footer={canEdit && <ActionButton variant="outline" {...edit} />}>
        {facts}
      </PlainPage>
    );
  }
  return (
    <FormPage {...words} form={form} submitLabel="Record approval" secondAction={edit}>
      <Callout
        tone="alarm"
        icon={Ticket}
        title="No pass until approved"
        detail={explanations[owed]}
      />
      {facts}
      <TextField
        {...form.field('approver')}
        label="Approved by"
        icon={BadgeCheck}
        autoCapitalize="words"
      />
      <TextField
        {...form.field('reason')}
        label="Why"
        multiline
        placeholder="The business reason, or a reference"
      />
    </FormPage>
  );
}
