import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/theme';

import { ButtonFace, type ButtonLook } from './ButtonFace';
import { Glyph } from './Glyph';
import { NarrowColumnContext } from './SideBySide';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** Something a person can do, for the parts that draw their own button. */
export type Action = { label: string; icon?: LucideIcon; onPress: () => void };

type Props = Action & {
  variant?: ButtonLook;
  /** For a button inside a row or a card. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, such as "Give Dev a pass". */
  spokenLabel?: string;
};

export function ActionButton({
  label,
  icon,
  onPress,
  variant = 'lime',
  compact,
  busy,
  disabled,
  spokenLabel = label,
}: Props): ReactElement {
  const isNarrow = useContext(NarrowColumnContext);
  return (
    <Tappable
      label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
    >
      <ButtonFace look={variant} dimmed={disabled} style={[styles.face, !compact && styles.full]}>
        {busy ? <Spinner /> : icon && !isNarrow && <Glyph icon={icon} />}
        <Words variant="strong" centred style={[styles.label, compact && styles.compactLabel]}>
          {label}
        </Words>
      </ButtonFace>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  face: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  full: { minHeight: size.control },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
