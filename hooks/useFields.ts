import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';

import { type Send, useAttempt } from './useAttempt';

export type FieldProps<Value> = { value: Value; onChange: (value: Value) => void; error?: string };

/** What a form's frame needs to know, whatever its fields are. */
export type FormStatus = {
  submit: () => void;
  busy: boolean;
  /** What went wrong with the form as a whole. */
  problem: string | undefined;
  hasFieldErrors: boolean;
  isDirty: boolean;
  wasSent: () => boolean;
};

export type Fields<Values> = FormStatus & {
  values: Values;
  field<Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]>;
};

type Options<Values, Input, Result> = {
  schema: z.ZodType<Input, Values>;
  initial: Values;
  send: Send<Input, Result>;
  onDone?: (result: Result, input: Input) => void;
};

/** A form that keeps what was typed through any error, and shows each error at its field. */
export function useFields<Values extends FieldValues, Input, Result>({
  schema,
  initial,
  send,
  onDone,
}: Options<Values, Input, Result>): Fields<Values> {
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isDirty, isSubmitted } = form.formState;
  const wasSent = useRef(false);

  const attempt = useAttempt(send, {
    onDone(result, input) {
      wasSent.current = true;
      onDone?.(result, input);
    },
  });
  const { field: refusedField = '', message: refusal } = attempt.problem ?? {};

  return {
    values,
    field: (name) => ({
      value: values[name],
      error: name === refusedField ? refusal : (errors[name]?.message as string | undefined),
      onChange(value) {
        const path = name as string as Path<Values>;
        form.setValue(path, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
        attempt.clear();
        // The whole form, since mending one field can mend another, as with two dates.
        if (isSubmitted) void form.trigger();
      },
    }),
    submit: () => void form.handleSubmit(attempt.run)(),
    busy: attempt.busy,
    problem: refusedField in values ? undefined : refusal,
    hasFieldErrors: Object.keys(errors).length > 0 || refusedField in values,
    isDirty,
    wasSent: () => wasSent.current,
  };
}
