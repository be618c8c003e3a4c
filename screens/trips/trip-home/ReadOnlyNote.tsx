import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { opening } from '@/data/text/opening';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { viewedAs } from '@/store/viewAsSlice';

const LONGEST_NAME = 20;

/** Stands where the admin's bar would, and says why nothing can be changed. */
export function ReadOnlyNote({ onRestore }: { onRestore: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { me, isViewingAs } = useTrip();
  return isViewingAs ? (
    <Callout
      icon={Eye}
      title={`Viewing as ${opening(me.name, LONGEST_NAME)}`}
      action={{ label: 'Stop viewing', onPress: () => dispatch(viewedAs(null)) }}
    />
  ) : (
    <Callout
      icon={Archive}
      title="This trip is archived"
      detail="It can be read, but not changed."
      action={me.role === 'owner' ? { label: 'Restore', onPress: onRestore } : undefined}
    />
  );
}
