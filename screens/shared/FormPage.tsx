import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { ArtName } from '@/components/art/drawings';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Action } from '@/components/ui/ActionButton';
import type { HeadlineWords } from '@/components/ui/Headline';
import type { FormStatus } from '@/hooks/useFields';

import { FormFooter } from './FormFooter';
import { PlainPage } from './PlainPage';

type Props = HeadlineWords & {
  art?: ArtName;
  form: FormStatus;
  submitLabel: string;
  secondAction?: Action;
  /** Stays in view beside the button, but does not stop it. */
  warning?: ReactNode;
  scroll?: boolean;
  children: ReactNode;
};

/** A form with its button under the thumb, which asks before it lets go of what was typed. */
export function FormPage({
  form,
  submitLabel,
  secondAction,
  warning,
  children,
  ...words
}: Props): ReactElement {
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
    <PlainPage
      {...words}
      headerScrolls
      footer={
        <>
          {warning}
          <FormFooter form={form} label={submitLabel} second={secondAction} />
        </>
      }
    >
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
