import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { RevealContext } from '../ui/RevealingScroll';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Words } from '../ui/Words';

export type FieldWords = { label: string; error?: string; hint?: string };

type Props = FieldWords & {
  /** A few words at the right, under the control. */
  note?: ReactNode;
  children: ReactNode;
};

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, note, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useAnnouncement(error);
  useEffect(() => {
    if (error && frame.current) reveal(frame.current);
  }, [error, reveal]);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      {/* The control carries the label for screen readers. */}
      <Words aria-hidden variant="capitals">
        {label}
      </Words>
      {children}
      {error || hint || note ? (
        <View style={styles.below}>
          <Words
            role={error ? 'alert' : undefined}
            variant="quiet"
            tone={error ? 'alarm' : 'quiet'}
            style={styles.message}
          >
            {error || hint}
          </Words>
          {note}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: 2 },
  below: { flexDirection: 'row', gap: space.md },
  message: { flex: 1 },
});
