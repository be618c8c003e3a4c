import { difference } from 'es-toolkit';
import BookUser from 'lucide-react-native/icons/book-user';
import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';

import { MoreFields } from '@/components/fields/MoreFields';
import { Callout } from '@/components/ui/Callout';
import { QuietLine } from '@/components/ui/QuietLine';
import type { PersonDetails } from '@/data/people/details';
import { ownFields } from '@/data/people/person';
import { getPersonNameKey } from '@/data/people/personNameKey';
import { describeReplacement } from '@/data/people/removal';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { FormPage } from '../../shared/FormPage';
import { PersonGone } from '../PersonGone';
import { DetailField } from './DetailField';
import { NumberCountryField } from './NumberCountryField';
import { usePersonForm } from './usePersonForm';

type Name = keyof PersonDetails;

const MAIN: Name[] = ['name', 'email', 'phoneE164'];
const REST: Name[] = ['dietary', 'emergencyName', 'emergencyPhoneE164', 'notes'];

export function PersonEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'PersonEditor'>): ReactElement {
  const { tripId, records } = useTrip();
  // As they were on opening, so that what was typed outlasts their removal by someone else.
  const [[member, leaver]] = useState(() =>
    [params.memberId, params.replacesId].map((id = '') => records.member[id]),
  );
  const form = usePersonForm(member, leaver);
  const takenNames = useMemo(
    () => new Set(Object.values(records.member).map(({ name }) => getPersonNameKey(name))),
    [records.member],
  );

  if ((params.memberId || params.replacesId) && !member && !leaver) return <PersonGone />;

  const locked = member ? ownFields(records, member) : [];
  const fields = (names: Name[]): ReactElement[] =>
    difference(names, locked).map((name) => (
      <DetailField key={name} name={name} {...form.field(name)} />
    ));
  const isNamesake =
    !member && !form.busy && !form.wasSent() && takenNames.has(getPersonNameKey(form.values.name));
  const words = member
    ? { eyebrow: 'Edit details', title: member.name, submitLabel: 'Save details' }
    : leaver
      ? {
          title: `Replace ${leaver.name}`,
          detail: describeReplacement(records, leaver),
          submitLabel: 'Replace',
        }
      : {
          title: 'Add a person',
          detail: 'They need not have the app.',
          submitLabel: 'Save person',
        };

  return (
    <FormPage
      {...words}
      form={form}
      warning={
        isNamesake && (
          <QuietLine icon={Users} label="Someone with this name is already on the roster" />
        )
      }
    >
      {!member && !leaver && (
        <>
          <Callout
            icon={BookUser}
            title="Add from contacts"
            detail="Pick several at once."
            onPress={() => navigation.replace('AddContacts', { tripId })}
          />
          <Callout
            icon={FileUp}
            title="Import a guest list"
            onPress={() => navigation.replace('ImportList', { tripId })}
          />
        </>
      )}
      {locked.length > 0 && (
        <Callout
          icon={Lock}
          title="Their profile comes first"
          detail="You can fill in what it leaves blank. Only they can change the rest."
        />
      )}
      {fields(MAIN)}
      {!(locked.includes('phoneE164') && locked.includes('emergencyPhoneE164')) && (
        <NumberCountryField {...form.field('country')} />
      )}
      {member ? (
        fields(REST)
      ) : (
        <MoreFields
          detail="Diet, emergency contact, notes"
          forceOpen={REST.some((name) => form.field(name).error)}
        >
          {fields(REST)}
        </MoreFields>
      )}
    </FormPage>
  );
}
