import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/theme';

import { ButtonFace, type ButtonLook } from './ButtonFace';
import { Glyph } from './Glyph';
import { ColumnWidthContext } from './SideBySide';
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
  const columnWidth = useContext(ColumnWidthContext);
  const isNarrow = columnWidth === 'narrow';
  const columnStyle = columnWidth !== null && styles.fillColumn;
  const tone = disabled ? 'quiet' : 'text';
  return (
    <Tappable
      label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={columnStyle}
    >
      <ButtonFace
        look={variant}
        disabled={disabled}
        style={[styles.face, columnStyle, !compact && styles.full, isNarrow && styles.narrow]}
      >
        {busy ? <Spinner /> : icon && !isNarrow && <Glyph icon={icon} tone={tone} />}
        <Words
          variant="strong"
          tone={tone}
          centred
          style={[styles.label, (compact || isNarrow) && styles.compactLabel]}
        >
          {label}
        </Words>
      </ButtonFace>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Keeps adjacent buttons the same height when one label wraps.
  fillColumn: { flexGrow: 1 },
  face: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  full: { minHeight: size.control },
  narrow: { paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
