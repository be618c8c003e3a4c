import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Description } from '@/data/frame/command';

import { Panel } from '../ui/Panel';
import { Words } from '../ui/Words';

/** What a user entered that is not on the trip, where they can read and copy it. */
export function TypedLines({ typed }: Pick<Description, 'typed'>): ReactElement | null {
  if (typed.length === 0) return null;
  return (
    <Panel variant="well">
      <Words variant="capitals">What you entered</Words>
      {typed.map(({ label, text }) => (
        <View key={label}>
          <Words variant="quiet">{label}</Words>
          <Words selectable>{text || 'Left blank'}</Words>
        </View>
      ))}
    </Panel>
  );
}
