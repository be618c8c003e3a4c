import { newId } from './samples';

export const NO_PHONE = [];
export const OWNER = ['owner'];
export const ORGANISERS = [...OWNER, 'coadmin'];
export const MEMBERS = [...ORGANISERS, 'traveller'];
export const ANYONE = [...MEMBERS, 'removed', 'stranger'];

/** Well formed, though it names nothing. */
export const someId = newId();
