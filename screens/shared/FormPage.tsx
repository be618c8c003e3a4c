import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { HeadlineWords } from '@/components/ui/Headline';
import type { FormStatus } from '@/hooks/useFields';

import { FormFooter } from './FormFooter';
import { PlainPage } from './PlainPage';

type Props = HeadlineWords & { form: FormStatus; submitLabel: string; children: ReactNode };

/** A form with its button under the thumb, which asks before it lets go of what was typed. */
export function FormPage({ form, submitLabel, children, ...words }: Props): ReactElement {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();

  usePreventRemove(form.isDirty, ({ data: { action } }) =>
    form.wasSent() ? navigation.dispatch(action) : setHeldBack(action),
  );

  function discard(): void {
    setHeldBack(undefined);
    if (heldBack) navigation.dispatch(heldBack);
  }

  return (
    <PlainPage {...words} headerScrolls footer={<FormFooter form={form} label={submitLabel} />}>
      {children}
      <ConfirmSheet
        visible={heldBack !== undefined}
        title="Discard what you entered?"
        consequence="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discard}
        onClose={() => setHeldBack(undefined)}
      />
    </PlainPage>
  );
}
