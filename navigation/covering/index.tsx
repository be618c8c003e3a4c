import { Fragment } from 'react';

export const presentation = 'card';

/** A phone's stack keeps a covered screen laid out by itself. */
export const Coverable = Fragment;
