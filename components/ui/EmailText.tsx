import type { ReactElement } from 'react';

import { WordBreak } from './WordBreak';

/** Content for `Words`. A long `address` wraps before its "@" instead of mid-word. */
export function EmailText({ address }: { address: string }): ReactElement {
  const atIndex = address.lastIndexOf('@');
  return (
    <>
      {address.slice(0, atIndex)}
      <WordBreak />
      {address.slice(atIndex)}
    </>
  );
}
