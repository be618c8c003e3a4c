import { z } from 'zod';

const OPERATION_ID_LENGTH = 20;

export const operationIdSchema = z.hex().lowercase().length(OPERATION_ID_LENGTH);

/** Record ids grow from operation ids, so none can be an object's built-in property or a path. */
export const recordIdSchema = z.string().regex(/^[0-9a-f][0-9a-f-]{0,63}$/);

export const operationIdFrom = (uuid: string): string =>
  uuid.replaceAll('-', '').slice(-OPERATION_ID_LENGTH);

/** Gives the same ids, in the same order, on the phone and on the server. */
export function idsFrom(operationId: string): () => string {
  let made = 0;
  return () => (made++ === 0 ? operationId : `${operationId}-${made}`);
}
