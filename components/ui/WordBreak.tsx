import type { ReactNode } from 'react';

const ZERO_WIDTH_SPACE = '\u200B';

/** A line break opportunity inside `Words`. */
export const WordBreak = (): ReactNode => ZERO_WIDTH_SPACE;
