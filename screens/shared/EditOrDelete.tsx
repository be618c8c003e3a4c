import { upperFirst } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import type { OfflineCommandName, Order } from '@/data/frame/commands';
import type { Sheets } from '@/hooks/useSheets';

import { ConfirmDelete } from './ConfirmDelete';
import { useGoBack } from './useGoBack';

type Props = {
  sheets: Sheets<'menu' | 'delete'>;
  /** Its kind, such as "group". */
  what: string;
  name?: string;
  consequence: string;
  order: Order<OfflineCommandName>;
  onEdit: () => void;
};

/** The menu of a screen about one thing. Deleting it asks first, and leaves the screen. */
export function EditOrDelete({ sheets, what, name, onEdit, ...deletion }: Props): ReactElement {
  return (
    <>
      <MenuSheet
        {...sheets.props('menu')}
        title={name ?? upperFirst(what)}
        actions={[
          { icon: Pencil, label: `Edit ${what}`, onPress: onEdit },
          {
            icon: Trash,
            label: `Delete ${what}`,
            danger: true,
            onPress: () => sheets.open('delete'),
          },
        ]}
      />
      <ConfirmDelete
        {...sheets.props('delete')}
        {...deletion}
        name={name ?? `the ${what}`}
        onConfirm={useGoBack()}
      />
    </>
  );
}
