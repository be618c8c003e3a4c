import { compact, uniq } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SelectField } from '@/components/fields/SelectField';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { OptionRow } from '@/components/ui/OptionRow';
import { describeLapses } from '@/data/experiences/words';
import { applyChanges } from '@/data/frame/records';
import { isRefusal } from '@/data/frame/refusal';
import { givePackages, toPackage } from '@/data/packages/giving';
import { packageLists } from '@/data/packages/packages';
import { formatNameOrCount } from '@/data/people/memberNames';
import { filterParticipantIds } from '@/data/people/participants';
import { dotted } from '@/data/text/join';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

import type { PlacingSheetProps } from '../groups/PutInGroupSheet';
import { usePackageMoves } from './usePackageMoves';

/** Gives, upgrades or takes away a package, after saying what that would cost anyone. */
export function GivePackageSheet({
  visible,
  memberIds,
  onClose,
  onDone,
}: PlacingSheetProps): ReactElement {
  const { records } = useTrip();
  const [now, move] = [useNow(), usePackageMoves()];
  const [chosenId, setChosenId] = useState<string | null>();
  const [partnerId, setPartnerId] = useState('');
  const ids = filterParticipantIds(records, memberIds);
  const held = uniq(ids.map((id) => records.holding[id]?.packageId ?? null));
  const heldId = held.length === 1 ? held[0] : undefined;
  const packageId = chosenId === undefined ? heldId : chosenId;

  // One person can take a package that has none left by swapping with someone who has it.
  const full = packageLists(records).find(
    ({ id, people, bought }) =>
      ids.length === 1 && id === packageId && id !== heldId && people.length === bought,
  );
  const partner = full?.people.find(({ id }) => id === partnerId);
  const moves =
    packageId === undefined
      ? []
      : [...toPackage(packageId, ids), ...toPackage(heldId ?? null, compact([partner?.id]))];
  const changes = givePackages(records, moves);
  const refusal = isRefusal(changes) ? changes.refusal : undefined;
  const warning = isRefusal(changes)
    ? refusal
    : describeLapses(applyChanges(records, changes), now);

  const options = [
    ...packageLists(records).map(({ id, name, people, bought }) => ({
      id,
      name,
      detail: dotted(
        `${people.length} of ${bought} given`,
        people.length === bought && 'None left',
      ),
    })),
    { id: null, name: 'No package', detail: undefined },
  ];

  function close(): void {
    setChosenId(undefined);
    setPartnerId('');
    onClose();
  }

  async function save(): Promise<void> {
    close();
    if (await move(moves)) onDone?.();
  }

  return (
    <Sheet
      visible={visible}
      eyebrow={formatNameOrCount(records, ids)}
      title="Choose a package"
      onClose={close}
      footer={
        <>
          {warning && <Callout tone="alarm" title={warning} />}
          <ActionButton
            label="Save package"
            disabled={packageId === heldId || refusal !== undefined}
            onPress={save}
          />
        </>
      }
    >
      <View role="radiogroup">
        {options.map(({ id, name, detail }) => (
          <OptionRow
            key={id}
            selected={id === packageId}
            title={name}
            detail={detail}
            hairline={id !== null}
            onPress={() => setChosenId(id)}
          />
        ))}
      </View>
      {full && (
        <SelectField
          label="Swap with"
          icon={ArrowLeftRight}
          options={full.people.map(({ id, name }) => ({ value: id, label: name }))}
          value={partner?.id}
          onChange={setPartnerId}
        />
      )}
    </Sheet>
  );
}
