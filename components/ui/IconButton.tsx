import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ButtonFace } from './ButtonFace';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

const variants = {
  plain: { look: 'quiet', glyph: 'large' },
  outline: { look: 'outline', glyph: 'medium' },
  lime: { look: 'lime', glyph: 'medium' },
} as const;

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: Props): ReactElement {
  const { look, glyph } = variants[variant];
  return (
    <Tappable label={label} disabled={disabled} onPress={() => onPress()}>
      <ButtonFace look={look} disabled={disabled}>
        <Glyph icon={icon} size={glyph} tone={disabled ? 'quiet' : 'text'} />
      </ButtonFace>
    </Tappable>
  );
}
