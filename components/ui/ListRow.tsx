import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { space, themedStyles, useLargeText } from '@/theme';

import { Glyph } from './Glyph';
import { RowWords, type RowWordsProps } from './RowWords';
import { Tappable, type TappableProps } from './Tappable';

export type ListRowProps = RowWordsProps &
  Pick<
    TappableProps,
    'label' | 'role' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'onLongPress'
  > & {
    leading?: ReactNode;
    /** A tag or figure at the right, pressed and read as part of the row. */
    status?: ReactNode;
    /** Buttons at the right, kept outside the row's own button. */
    trailing?: ReactNode;
    /** A small icon at the row's end, such as a tick, in place of the chevron. */
    mark?: ReactNode;
    chevron?: boolean;
    hairline?: boolean;
    onPress?: () => void;
  };

export function ListRow({
  title,
  alert,
  detail,
  tone,
  struck,
  children,
  leading,
  status,
  trailing,
  mark,
  onPress,
  chevron = Boolean(onPress && !status && !trailing),
  hairline = true,
  ...control
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const content = (
    <>
      {leading}
      <RowWords title={title} alert={alert} detail={detail} tone={tone} struck={struck}>
        {largeText && status ? <View style={styles.statusBelow}>{status}</View> : null}
        {children}
      </RowWords>
      {!largeText && status}
      {mark ?? (chevron && <Glyph icon={ChevronRight} tone="quiet" />)}
    </>
  );
  const mainStyle = [styles.main, largeText && styles.mainWithLargeText];
  return (
    <View style={[styles.row, largeText && styles.wrappingRow, hairline && styles.hairline]}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={mainStyle} {...control}>
          {content}
        </Tappable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {largeText && trailing ? <View style={styles.trailingGroup}>{trailing}</View> : trailing}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hairline: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  // With large text, buttons that would squeeze the words wrap onto a line of their own.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  mainWithLargeText: { minWidth: '66%' },
  trailingGroup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  statusBelow: { alignItems: 'flex-start' },
}));
