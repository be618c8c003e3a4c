import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, space, themedStyles } from '@/theme';

import { type Action, ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { Words } from './Words';

type Props = {
  icon?: LucideIcon;
  title: string;
  /** What to do next. */
  detail: string;
  action?: Action;
};

export function NothingYet({ icon, title, detail, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {icon && (
        <View style={styles.disc}>
          <Glyph icon={icon} size="large" />
        </View>
      )}
      <View style={styles.words}>
        <Words variant="rowTitle" centred>
          {title}
        </Words>
        <Words variant="quiet" centred>
          {detail}
        </Words>
      </View>
      {action && <ActionButton variant="outline" compact {...action} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: `${palette.quiet}66`,
  },
  disc: { padding: space.md, borderRadius: corner.round, backgroundColor: palette.well },
  words: { alignSelf: 'stretch', gap: space.xs },
}));
