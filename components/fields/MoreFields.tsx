import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Glyph } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';

type Props = {
  label?: string;
  /** What is inside: "Address, dress code, notes". */
  detail?: string;
  /** Set while a field inside has an error. It stays open once the error is put right. */
  forceOpen?: boolean;
  children: ReactNode;
};

export function MoreFields({
  label = 'More',
  detail,
  forceOpen = false,
  children,
}: Props): ReactElement {
  const [open, setOpen] = useState(forceOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <View style={styles.fields}>
      <ListRow
        title={label}
        detail={detail}
        aria-expanded={open}
        mark={<Glyph icon={open ? ChevronUp : ChevronDown} tone="quiet" />}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
