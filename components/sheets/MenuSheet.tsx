import { groupBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Action } from '../ui/ActionButton';
import { FactRow } from '../ui/FactRow';
import { GroupLabel } from '../ui/GroupLabel';
import { Sheet, type SheetBasics } from './Sheet';

export type MenuAction = Required<Action> & {
  detail?: string;
  danger?: boolean;
  /** The heading under which the action is listed. */
  section?: string;
};

type Props = SheetBasics & { actions: readonly MenuAction[] };

/**
 * A choice hides the menu first, then calls `onClose` and the action, because iOS cannot present
 * another sheet while this one is leaving.
 */
export function MenuSheet({ actions, visible, ...sheet }: Props): ReactElement {
  const [chosen, setChosen] = useState<MenuAction>();
  const actionsBySection = groupBy(actions, ({ section }) => section ?? '');

  function runChosen(): void {
    if (!chosen) return;
    setChosen(undefined);
    sheet.onClose();
    chosen.onPress();
  }

  return (
    <Sheet {...sheet} visible={visible && !chosen} onGone={runChosen}>
      {Object.entries(actionsBySection).map(([section, sectionActions]) => (
        <View key={section}>
          {section !== '' && <GroupLabel label={section} />}
          {sectionActions.map((action, index) => (
            <FactRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              detail={action.detail}
              tone={action.danger ? 'alarm' : 'text'}
              chevron={false}
              hairline={index < sectionActions.length - 1}
              onPress={() => setChosen(action)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
