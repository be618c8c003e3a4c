import type { ReactNode } from 'react';

/** A browser would copy a zero-width space along with the selected text. */
export const WordBreak = (): ReactNode => <wbr />;
