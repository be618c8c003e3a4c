import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { ButtonFace } from '../ui/ButtonFace';
import { Glyph } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';

type Props = { fieldLabel: string; onPress: () => void };

export function ClearButton({ fieldLabel, onPress }: Props): ReactElement {
  return (
    <Tappable label={`Clear ${fieldLabel.toLowerCase()}`} onPress={() => onPress()}>
      <ButtonFace look="quiet">
        <Glyph icon={X} tone="quiet" />
      </ButtonFace>
    </Tappable>
  );
}
