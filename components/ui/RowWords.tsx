import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme';

import { Words } from './Words';

export type RowWordsProps = {
  title: string | ReactElement;
  /** What needs a person, in red before the detail: "No room". */
  alert?: string;
  detail?: string;
  tone?: Tone;
  /** For something that is cancelled. */
  struck?: boolean;
  children?: ReactNode;
};

/** The title and quiet line that fill the middle of a row. */
export function RowWords({
  title,
  alert,
  detail,
  tone,
  struck,
  children,
}: RowWordsProps): ReactElement {
  return (
    <View style={styles.words}>
      <Words variant="rowTitle" tone={tone} struck={struck}>
        {title}
      </Words>
      {alert || detail ? (
        <Words variant="quiet">
          {alert ? (
            <Words variant="quiet" tone="alarm">
              {alert}
            </Words>
          ) : null}
          {alert && detail ? ` · ${detail}` : detail}
        </Words>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
