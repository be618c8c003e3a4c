import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sportArt } from '@/components/art/sportArt';
import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/ui/Callout';
import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import { isRefusal, type Refusal, refuse } from '@/data/frame/refusal';
import { refuseFileSize } from '@/data/lists/reading/limits';
import { pickFile } from '@/device/files';
import { useTrip } from '@/hooks/useTrip';

import { FormPage } from '../../shared/FormPage';
import { describeDraft, type ImportDraft, openDraft } from './draft';

type Props = {
  /** The list that was open before the admin came back to this step. */
  draft: ImportDraft | undefined;
  pasted: string;
  onPaste: (text: string) => void;
  onOpen: (draft: ImportDraft) => void;
};

async function openFile(): Promise<ImportDraft | Refusal | undefined> {
  // Mail and cloud apps label a .csv or a .vcf in too many ways to list.
  const file = await pickFile(['*/*']);
  return file && (refuseFileSize(file.size) ?? openDraft(file.name, await file.bytes()));
}

export function ChooseStep({ draft, pasted, onPaste, onOpen }: Props): ReactElement {
  const { trip } = useTrip();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const hasPasted = pasted.trim() !== '';

  async function open(reading: ReturnType<typeof openFile>): Promise<void> {
    setBusy(true);
    setProblem(undefined);
    const opened = await reading.catch(() => refuse('That could not be opened. Try again.'));
    setBusy(false);
    if (opened && isRefusal(opened)) setProblem(opened.refusal);
    else if (opened) onOpen(opened);
  }

  return (
    <FormPage
      eyebrow="Import · Step 1 of 3"
      title="Choose a list"
      detail="Nothing is saved until you have checked it."
      submitLabel={hasPasted ? 'Use these rows' : 'Choose a file'}
      secondAction={
        hasPasted
          ? { icon: FileUp, label: 'Choose a file', onPress: () => open(openFile()) }
          : undefined
      }
      form={{
        busy,
        problem,
        submit: () => open(hasPasted ? openDraft('Pasted rows', pasted) : openFile()),
        isDirty: hasPasted || Object.keys({ ...draft?.fixes, ...draft?.identities }).length > 0,
        hasFieldErrors: false,
        wasSent: () => false,
      }}
    >
      <Panel variant="navy" art={sportArt[trip.sport]}>
        <Glyph icon={FileSpreadsheet} tone="accent" size="large" />
        <Words variant="heading">Any guest list, as it is</Words>
        <Words variant="quiet" style={styles.clearOfArt}>
          From Excel, Google Contacts, Outlook, Eventbrite or a hotel.
        </Words>
        <Words variant="capitals" tone="accent">
          xlsx · csv · vcf
        </Words>
      </Panel>
      {draft && (
        <Callout
          title="Carry on with this list"
          detail={describeDraft(draft)}
          onPress={() => onOpen(draft)}
        />
      )}
      <TextField
        label="Or paste rows"
        hint="Copy them from a spreadsheet, with their headings."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChange={onPaste}
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({ clearOfArt: { maxWidth: '65%' } });
