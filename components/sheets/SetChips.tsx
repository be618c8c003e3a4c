import { without, xor } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EVERYONE, type Key } from '@/data/frame/keys';
import type { NamedSet } from '@/data/people/audience';
import { dotted } from '@/data/text/join';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

type Props = {
  sets: (NamedSet & { size: number })[];
  audience: Key[];
  onChange: (audience: Key[]) => void;
};

/** Chooses a group by its name, so that the choice follows whoever is in it. */
export function SetChips({ sets, audience, onChange }: Props): ReactNode {
  return (
    sets.length > 0 && (
      <ChipRow label="Groups">
        {sets.map(({ key, name, size }) => (
          <Chip
            key={key}
            role="checkbox"
            icon={audience.includes(key) ? Check : Plus}
            label={dotted(name, String(size))}
            selected={audience.includes(key)}
            onPress={() => onChange(xor(without(audience, EVERYONE), [key]))}
          />
        ))}
      </ChipRow>
    )
  );
}
