import type { ReactElement } from 'react';

import { type Action, ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { SideBySide } from '@/components/ui/SideBySide';
import { Words } from '@/components/ui/Words';
import type { FormStatus } from '@/hooks/useFields';

type Props = { form: FormStatus; label: string; second?: Action };

export function FormFooter({ form, label, second }: Props): ReactElement {
  return (
    <>
      {form.problem ? <Callout tone="alarm" title={form.problem} /> : null}
      {form.hasFieldErrors && (
        <Words variant="label" tone="alarm" centred>
          Something above needs another look
        </Words>
      )}
      <SideBySide>
        {second && <ActionButton variant="outline" {...second} />}
        <ActionButton label={label} busy={form.busy} onPress={form.submit} />
      </SideBySide>
    </>
  );
}
