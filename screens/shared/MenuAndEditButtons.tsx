import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { ButtonLook } from '@/components/ui/ButtonFace';
import { SideBySide } from '@/components/ui/SideBySide';

type Props = {
  menuLabel?: string;
  editLabel?: string;
  editVariant?: ButtonLook;
  onOpenMenu: () => void;
  onEdit: () => void;
};

/** An admin's footer on the screen of one item, flight or person. */
export function MenuAndEditButtons({
  menuLabel = 'Actions',
  editLabel = 'Edit',
  editVariant,
  onOpenMenu,
  onEdit,
}: Props): ReactElement {
  return (
    <SideBySide>
      <ActionButton variant="outline" icon={Ellipsis} label={menuLabel} onPress={onOpenMenu} />
      <ActionButton variant={editVariant} icon={Pencil} label={editLabel} onPress={onEdit} />
    </SideBySide>
  );
}
