import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { brand, corner, size, space, Surface, themedStyles } from '@/theme';

import { EdgeSpace } from '../ui/EdgeSpace';
import { Headline, type HeadlineWords } from '../ui/Headline';
import { KeyboardClear } from '../ui/KeyboardClear';
import { TopLine } from '../ui/TopLine';
import { Grabber } from './Grabber';
import { useSheetMotion } from './useSheetMotion';

export type SheetPanelProps = HeadlineWords & {
  visible: boolean;
  onClose: () => void;
  /** Turn off for a body that is its own list. The sheet is then full height, with no gutters. */
  scroll?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
};

function LivePanel({
  eyebrow,
  title,
  detail,
  onClose,
  scroll = true,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { slide, dragHandlers } = useSheetMotion(onClose);
  return (
    <KeyboardClear style={styles.scrim}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <EdgeSpace edge="top" atLeast={space.lg} />
      <Animated.View style={[styles.column, !scroll && styles.fill, slide]}>
        <Surface name="page" onAccessibilityEscape={onClose} style={styles.panel}>
          <View style={styles.head} {...dragHandlers}>
            <Grabber />
            <TopLine action={{ icon: X, label: 'Close', onPress: onClose }}>
              <Headline variant="heading" eyebrow={eyebrow} title={title} detail={detail} />
            </TopLine>
          </View>
          {scroll ? (
            <ScrollView
              focusable
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footer, !scroll && styles.listFooter]}>{footer}</View>
          ) : null}
          <EdgeSpace edge="bottom" atLeast={space.sm} />
        </Surface>
      </Animated.View>
    </KeyboardClear>
  );
}

/** Keeps its last words while it fades, since what it described has often gone by then. */
export const SheetPanel = memo(LivePanel, (_shown, next) => !next.visible);

const useStyles = themedStyles((palette) => ({
  scrim: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: brand.scrim },
  column: { flexShrink: 1, width: '100%', maxWidth: size.column, marginTop: space.md },
  fill: { flex: 1 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  head: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  listFooter: { borderTopWidth: 1, borderTopColor: palette.hairline },
}));
