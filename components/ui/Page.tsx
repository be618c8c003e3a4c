import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { space, Surface, themedStyles, usePalette } from '@/theme';

import { EdgeSpace } from './EdgeSpace';
import { KeyboardClear } from './KeyboardClear';
import { RevealingScroll } from './RevealingScroll';

type Props = {
  /** A TitleBar or a HeaderBand. Each makes its own room for the status bar. */
  header?: ReactNode;
  /** Lets a tall header scroll away, so that a form keeps room above the keyboard. */
  headerScrolls?: boolean;
  /** What lies behind the status bar once the header has scrolled from there. */
  statusBarSurface?: 'page' | 'band';
  /** Stays in view between the header and the body, as a SegmentBar should. */
  pinned?: ReactNode;
  /** Turn off for a body that is its own list. It then fills the page, with no gutters. */
  scroll?: boolean;
  /** Buttons or an ActionBar, under the thumb and above the keyboard. */
  footer?: ReactNode;
  surface?: 'page' | 'band';
  children?: ReactNode;
};

export function Page({
  header = <EdgeSpace edge="top" />,
  headerScrolls,
  pinned,
  scroll = true,
  footer,
  surface = 'page',
  statusBarSurface = surface,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { isDark } = usePalette(surface);
  const [isScrolled, setScrolled] = useState(false);
  // A list's search needs all the room above the keyboard, so its footer stays down.
  const Frame = scroll ? KeyboardClear : View;
  return (
    <Surface name={surface} style={styles.fill}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Frame style={styles.fill}>
        {!(scroll && headerScrolls) && header}
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        {scroll ? (
          <RevealingScroll
            bounces={!headerScrolls}
            onScrolled={headerScrolls ? setScrolled : undefined}
          >
            {headerScrolls && header}
            <View style={styles.body}>{children}</View>
          </RevealingScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        <EdgeSpace edge="bottom" />
      </Frame>
      {isScrolled && (
        <Surface name={statusBarSurface} style={styles.statusBar}>
          <EdgeSpace edge="top" />
        </Surface>
      )}
    </Surface>
  );
}

const block = { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md };

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  pinned: { ...block, paddingBottom: space.xs },
  body: { ...block, flexGrow: 1, paddingBottom: space.lg },
  footer: {
    ...block,
    gap: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
