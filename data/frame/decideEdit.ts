import { z } from 'zod';

import { overruledNotices } from '../notices/overruled';
import type { Subject } from '../notices/subjects';
import type { Context } from './command';
import { type Edit, type EditMarks, mergeEdit } from './edit';
import { recordIdSchema } from './ids';
import type { Changes, TripRecords } from './records';

/** The input of an edit to a record whose fields have this schema. */
export const editSchema = <Shape extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>,
): z.ZodType<Edit<z.output<z.ZodObject<Shape>>> & { id: string }> =>
  z.object({ id: recordIdSchema, from: fields.partial(), to: fields.partial() }) as never;

/** A record with an edit laid on it, and the notices for whoever lost a conflict over it. */
export function decideEdit<
  Fields extends object,
  R extends Subject & Fields & { edits: EditMarks<Fields> },
>(
  records: TripRecords,
  record: R,
  edit: Edit<Fields>,
  context: Context,
  together: (keyof Fields)[] = [],
): { edited: R; notices: Changes } {
  const merged = mergeEdit<Fields>(
    record,
    edit,
    { at: context.madeAt, by: context.actor.id },
    together,
  );
  return {
    edited: { ...record, ...merged.values, edits: merged.edits },
    notices: overruledNotices(records, { kind: record.kind, id: record.id }, merged, context),
  };
}
