import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { SideBySide } from '@/components/ui/SideBySide';
import { Spinner } from '@/components/ui/Spinner';
import { Words } from '@/components/ui/Words';
import type { Imprint } from '@/data/lists/records';
import type { LineChange } from '@/data/lists/sent/changes';
import { imprintOf } from '@/data/lists/sent/imprint';
import type { TripList } from '@/data/lists/tables/table';
import { dotted } from '@/data/text/join';
import { useQueue } from '@/hooks/useQueue';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { type ListFormat, shareList } from './shareList';

type Props = SheetState & { list: TripList; changes?: LineChange[] };

const formats = [
  { format: 'xlsx', icon: FileSpreadsheet, title: 'Excel', detail: 'To sort and work on' },
  { format: 'pdf', icon: FileText, title: 'PDF', detail: 'To read or print' },
  { format: 'csv', icon: Rows3, title: 'CSV', detail: 'To load into another system' },
] as const;

/** A share sheet never says whether the file went, so the admin is asked. */
export function SendSheet({ list, changes, ...sheet }: Props): ReactElement {
  const { records, canEdit } = useTrip();
  const queue = useQueue();
  const [working, setWorking] = useState<ListFormat>();
  const [hasFailed, setFailed] = useState(false);
  const [shared, setShared] = useState<Imprint>();

  async function share(format: ListFormat): Promise<void> {
    setWorking(format);
    setFailed(false);
    await shareList(records, list, format, changes).then(
      () => (canEdit ? setShared(imprintOf(list.table(), records)) : sheet.onClose()),
      () => setFailed(true),
    );
    setWorking(undefined);
  }

  function remember(imprint: Imprint): void {
    sheet.onClose();
    void queue({ name: 'list.markSent', input: { ...imprint, id: list.id } });
  }

  return (
    <Sheet
      {...sheet}
      eyebrow={dotted(list.title, changes && 'Just the changes')}
      title={shared ? 'Has it gone?' : 'Send as'}
      onGone={() => setShared(undefined)}
      footer={
        shared && (
          <SideBySide>
            <ActionButton variant="outline" label="Not yet" onPress={sheet.onClose} />
            <ActionButton label="Mark as sent" onPress={() => remember(shared)} />
          </SideBySide>
        )
      }
    >
      {shared ? (
        <Words>Mark it as sent, and every organiser will see what changes from now on.</Words>
      ) : (
        <View>
          {formats.map(({ format, ...row }) => (
            <FactRow
              key={format}
              {...row}
              status={working === format && <Spinner />}
              disabled={working !== undefined}
              hairline={format !== 'csv'}
              onPress={() => share(format)}
            />
          ))}
        </View>
      )}
      {hasFailed && (
        <Callout tone="alarm" title="This device could not share the file. Try again." />
      )}
    </Sheet>
  );
}
