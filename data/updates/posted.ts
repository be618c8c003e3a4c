import type { Context } from '../frame/command';
import type { Posted } from './records';

export const postedBy = ({ actor, now, seq, newId }: Context): Posted => ({
  id: newId(),
  createdBy: actor.id,
  createdAt: now,
  position: seq,
});
