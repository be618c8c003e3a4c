import { compact, range } from 'es-toolkit';
import { z } from 'zod';

import { isRefusal, type Refusal, refuse } from '../frame/refusal';
import { opening } from '../text/opening';
import { nameKey } from '../text/sameName';
import { optionalText } from '../text/schemas';
import { normalizeText } from '../text/search';
import { type RoomFields, roomTypes } from './records';
import { MAX_ROOMS_AT_ONCE, roomFieldsSchema, TOO_MANY_AT_ONCE, usualCapacity } from './schema';

type RoomShape = Omit<RoomFields, 'number'>;

const TYPE_WORD =
  /(?:^|\s)(single|double|twin|triple|famil(?:y|ie)|suite|room)(s?(?: rooms?)?)(?=$|[\s:])/i;

const ONE_NUMBER = /^[a-z]{0,4}\d{1,6}(\.\d{2,3})?[a-z]?$/i;

/** 401-420, B1-B12 or 401 403. Leading zeros are kept. */
function numbersIn(text: string): string[] | Refusal {
  const [, prefix = '', first, otherPrefix, last] =
    /^([a-z]*)(\d{1,6}) ?(?:-|–|—|to) ?([a-z]*)(\d{1,6})$/i.exec(text) ?? [];
  if (!first || !last || (otherPrefix && nameKey(otherPrefix) !== nameKey(prefix))) {
    return text.split(' ').every((number) => ONE_NUMBER.test(number))
      ? text.split(' ')
      : refuse(`“${opening(text)}” is not clear. Try 20 twins, or 401-420.`);
  }
  if (Number(last) < Number(first)) return refuse(`Put the lower number first in ${text}`);
  if (Number(last) - Number(first) >= MAX_ROOMS_AT_ONCE) return refuse(TOO_MANY_AT_ONCE);
  return range(Number(first), Number(last) + 1).map(
    (number) => prefix + String(number).padStart(first.length, '0'),
  );
}

function roomsIn(part: string, usual: RoomShape): RoomFields[] | Refusal {
  const bare = part.replace(/^rooms? /i, '');
  const [, word, plural] = TYPE_WORD.exec(bare) ?? [];
  const type =
    roomTypes.find((each) => word && each.startsWith(normalizeText(word).slice(0, 4))) ??
    usual.type;
  const shape = type === usual.type ? usual : { type, capacity: usualCapacity[type] };
  const rest = bare.replace(TYPE_WORD, '').replace(':', '').trim();

  // "120 twins" and "20 twin" are counts, but "412 twin" and "Suite 9" are one room each.
  const [, count, times] = /^([1-9]\d*|0) ?([x×])?$/i.exec(rest) ?? [];
  if (count && part.startsWith(count) && (times || plural || (word && count.length < 3))) {
    if (count === '0') return refuse('Add at least one room');
    if (Number(count) > MAX_ROOMS_AT_ONCE) return refuse(TOO_MANY_AT_ONCE);
    return range(Number(count)).map(() => ({ ...shape, number: '' }));
  }
  const numbers = numbersIn(rest || part);
  return isRefusal(numbers) ? numbers : numbers.map((number) => ({ ...shape, number }));
}

/** Reads "20 twins, 401-420, 501 suite". A part that names no type gets the usual one. */
export function readRooms(text: string, usual: RoomShape): RoomFields[] | Refusal {
  const parts = compact(
    text.split(/[,;\n+&]|\band\b/i).map((part) => part.trim().replace(/\s+/g, ' ')),
  );
  if (parts.length === 0) return refuse('Say which rooms, such as 20 twins or 401-420');
  const rooms: RoomFields[] = [];
  for (const part of parts) {
    const more = roomsIn(part, usual);
    if (isRefusal(more)) return more;
    if (rooms.push(...more) > MAX_ROOMS_AT_ONCE) return refuse(TOO_MANY_AT_ONCE);
  }
  return rooms;
}

export const bulkRoomsSchema = roomFieldsSchema
  .omit({ number: true })
  .extend({ number: optionalText(5000) })
  .transform(({ number, ...usual }, context) => {
    const rooms = readRooms(number, usual);
    if (!isRefusal(rooms)) return rooms;
    context.addIssue({ code: 'custom', path: ['number'], message: rooms.refusal });
    return z.NEVER;
  });
