import type { ReactElement } from 'react';

import { Words } from '../ui/Words';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { TypingBox, type TypingBoxProps } from './TypingBox';

export type TextFieldProps = FieldWords &
  TypingBoxProps & {
    /** Shows how many characters are left. Unlike `maxLength`, it never cuts a paste short. */
    limit?: number;
  };

export function TextField({ error, hint, limit, ...box }: TextFieldProps): ReactElement {
  const left = limit === undefined ? undefined : limit - box.value.length;
  const count = left !== undefined && (
    <Words variant="quiet" tone={left < 0 ? 'alarm' : 'quiet'}>
      {left < 0 ? `${-left} too many` : `${left} left`}
    </Words>
  );
  return (
    <FieldFrame label={box.label} error={error} hint={hint} note={count}>
      <TypingBox invalid={Boolean(error)} {...box} />
    </FieldFrame>
  );
}
