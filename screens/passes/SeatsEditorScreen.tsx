import { sumBy } from 'es-toolkit';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { Refused } from '@/api/failure';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { Headline } from '@/components/ui/Headline';
import { Panel } from '@/components/ui/Panel';
import { SideBySide } from '@/components/ui/SideBySide';
import { editBetween } from '@/data/frame/edit';
import { titleOf } from '@/data/itinerary/saving';
import { packagesInOrder } from '@/data/packages/packages';
import { allotmentFormOf, allotmentFormSchema } from '@/data/passes/form';
import { passesIn, seatCount } from '@/data/passes/passes';
import { type Admission, admissions, type AllotmentFields } from '@/data/passes/records';
import {
  admissionNames,
  countOfPasses,
  describeAllotment,
  describeRange,
  formatGate,
} from '@/data/passes/words';
import { dotted } from '@/data/text/join';
import { opening } from '@/data/text/opening';
import { countOf } from '@/data/text/plural';
import { useFields } from '@/hooks/useFields';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { ConfirmDelete } from '../shared/ConfirmDelete';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { SeatsGone } from './SeatsGone';

const admissionChoices = admissions.map((value) => ({ value, label: admissionNames[value] }));

const areaWords: Record<Admission, { label: string; placeholder: string }> = {
  seats: { label: 'Stand', placeholder: 'West Stand' },
  suite: { label: 'Suite', placeholder: 'Suite 4' },
  standing: { label: 'Area', placeholder: 'The terrace' },
};

export function SeatsEditorScreen({ route }: ScreenProps<'SeatsEditor'>): ReactElement {
  const { fixtureId: itemId, allotmentId, tier } = route.params;
  const { tripId, records } = useTrip();
  const [goBack, sheets] = [useGoBack(), useSheets<'delete'>()];
  const [opened] = useState(records.allotment[allotmentId ?? '']);

  const form = useFields({
    schema: allotmentFormSchema,
    initial: allotmentFormOf(opened, tier),
    send(typed) {
      if (!opened)
        return queueCommand(tripId, { name: 'allotment.add', input: { itemId, ...typed } });
      const [fields, ...more] = typed.allotments;
      if (!fields || more.length > 0)
        throw new Refused('Keep this to one range, and add the rest as more seats', 'seats');
      return queueCommand(tripId, {
        name: 'allotment.edit',
        input: { id: opened.id, ...editBetween<AllotmentFields>(opened, fields) },
      });
    },
    onDone: goBack,
  });
  if (allotmentId && !opened) return <SeatsGone />;

  const { field, values } = form;
  const { admission } = values;
  const { allotments = [] } = allotmentFormSchema.safeParse(values).data ?? {};
  const packages = packagesInOrder(records).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormPage
      eyebrow={titleOf(records, itemId)}
      title={opened ? 'Edit seats' : 'Add seats'}
      form={form}
      secondAction={
        opened && { icon: Trash, label: 'Delete', onPress: () => sheets.open('delete') }
      }
      submitLabel="Save seats"
    >
      {!opened && (
        <ChoiceChips {...field('admission')} label="What you hold" options={admissionChoices} />
      )}
      {admission === 'seats' ? (
        <TextField
          {...field('seats')}
          label="Seats held"
          placeholder="Block 7B, row 22, seats 1-30"
          hint={opened ? undefined : 'One range to a line. Rows can run on too, as in rows 22-24.'}
          multiline={!opened}
          autoCorrect={false}
        />
      ) : (
        <TextField {...field('places')} label="Places held" icon={Users} inputMode="numeric" />
      )}
      <SideBySide>
        <TextField {...field('area')} {...areaWords[admission]} autoCapitalize="words" />
        <TextField {...field('gate')} label="Gate" icon={DoorOpen} autoCorrect={false} />
      </SideBySide>
      {packages.length > 0 && (
        <ChoiceChips
          {...field('packageId')}
          label="For"
          hint="Seat everyone keeps a package’s seats for its own people."
          options={[...packages, { value: '', label: 'Anyone' }]}
        />
      )}
      {allotments.length > 0 && (
        <Panel variant="navy">
          <Headline
            variant="heading"
            eyebrow={dotted(values.area, formatGate(values.gate.trim()))}
            title={countOf(sumBy(allotments, seatCount), admission === 'seats' ? 'seat' : 'place')}
            detail={
              admission === 'seats' ? opening(dotted(...allotments.map(describeRange))) : undefined
            }
          />
        </Panel>
      )}
      {opened && (
        <ConfirmDelete
          {...sheets.props('delete')}
          name={describeAllotment(opened)}
          consequence={`Takes back ${countOfPasses(passesIn(records, opened).length)}, and forgets the ticket references. This cannot be undone.`}
          order={{ name: 'allotment.delete', input: { id: opened.id } }}
          onConfirm={goBack}
        />
      )}
    </FormPage>
  );
}
