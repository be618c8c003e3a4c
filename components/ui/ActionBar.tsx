import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import type { Action } from './ActionButton';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Props = { actions: readonly Required<Action>[]; label?: string };

const MOST_OF_EQUAL_WIDTH = 5;

/** The admin's shortcuts, for a Page's footer. */
export function ActionBar({ actions, label = 'Admin actions' }: Props): ReactElement {
  return (
    <View role="toolbar" aria-label={label} style={styles.bar}>
      {actions.map((action) => (
        <Tappable
          key={action.label}
          label={action.label}
          onPress={() => action.onPress()}
          style={[styles.action, actions.length > MOST_OF_EQUAL_WIDTH && styles.byLabel]}
        >
          <Glyph icon={action.icon} size="large" />
          <Words variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.word}>
            {action.label}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', margin: -space.sm },
  byLabel: { flexBasis: 'auto' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  word: { fontSize: 12, lineHeight: 16 },
});
