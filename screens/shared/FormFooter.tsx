import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Words } from '@/components/ui/Words';
import type { FormStatus } from '@/hooks/useFields';

export function FormFooter({ form, label }: { form: FormStatus; label: string }): ReactElement {
  return (
    <>
      {form.problem ? <Callout tone="alarm" title={form.problem} /> : null}
      {form.hasFieldErrors && (
        <Words variant="label" tone="alarm" centred>
          Something above needs another look
        </Words>
      )}
      <ActionButton label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
