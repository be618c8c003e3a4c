import Gem from 'lucide-react-native/icons/gem';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { SideBySide } from '@/components/ui/SideBySide';
import type { OfflineCommandName, Order } from '@/data/frame/commands';
import { editBetween } from '@/data/frame/edit';
import type { PackageFields } from '@/data/packages/records';
import { MAX_INCLUDES_LENGTH, packageFormSchema } from '@/data/packages/schema';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { PackageCard } from './PackageCard';
import { PackageGone } from './PackageGone';

export function PackageEditorScreen({ route }: ScreenProps<'PackageEditor'>): ReactElement {
  const { packageId } = route.params;
  const { tripId, trip, records } = useTrip();
  const [opened] = useState(records.package[packageId ?? '']);
  const orderFor = (fields: PackageFields): Order<OfflineCommandName> =>
    opened
      ? {
          name: 'package.edit',
          input: { id: opened.id, ...editBetween<PackageFields>(opened, fields) },
        }
      : { name: 'package.add', input: fields };
  const form = useFields({
    schema: packageFormSchema,
    initial: {
      name: opened?.name ?? '',
      bought: String(opened?.bought ?? ''),
      includes: opened?.includes ?? '',
    },
    send: (fields) => queueCommand(tripId, orderFor(fields)),
    onDone: useGoBack(),
  });
  if (packageId && !opened) return <PackageGone />;

  return (
    <FormPage
      eyebrow={trip.name}
      title={opened ? 'Edit package' : 'New package'}
      form={form}
      submitLabel="Save package"
    >
      <SideBySide>
        <TextField
          {...form.field('name')}
          label="Name"
          icon={Gem}
          placeholder="Platinum"
          autoCapitalize="words"
          autoFocus={!opened}
        />
        <TextField
          {...form.field('bought')}
          label="Number bought"
          icon={Users}
          inputMode="numeric"
        />
      </SideBySide>
      <TextField
        {...form.field('includes')}
        label="What it includes"
        hint="One thing to a line."
        multiline
        limit={MAX_INCLUDES_LENGTH}
      />
      {form.values.name.trim() !== '' && (
        <PackageCard held={form.values} eyebrow="What its people see" />
      )}
    </FormPage>
  );
}
