import { compact, range } from 'es-toolkit';

import { isRefusal, type Refusal, refuse } from '../frame/refusal';
import { opening } from '../text/opening';
import type { SeatRange } from './records';
import { MAX_ALLOTMENTS, TOO_MANY_SEATS } from './schema';

const LINE =
  /^(?:(?:block|section|sector) ([^,]{1,20}?),? )?(?:rows? ([^,]{1,20}?),? )?seats? (.+)$/i;
const THROUGH = / ?[-–—] ?| to /i;

const unclear = (text: string): Refusal =>
  refuse(`“${opening(text)}” is not clear. Try Block 7B, row 22, seats 1-30.`);

/** 22, 22-24 or A-C. */
function rowsIn(text: string): string[] | undefined {
  const [from = '', to, ...more] = text.toUpperCase().split(THROUGH);
  if (to === undefined) return /[ &+/]/.test(from) ? undefined : [from];
  if (more.length > 0) return undefined;
  if (/^\d{1,3} \d{1,3}$/.test(`${from} ${to}`))
    return range(Number(from), Number(to) + 1).map(String);
  return /^[A-Z] [A-Z]$/.test(`${from} ${to}`)
    ? range(from.charCodeAt(0), to.charCodeAt(0) + 1).map((code) => String.fromCharCode(code))
    : undefined;
}

function rangesIn(line: string): SeatRange[] | Refusal {
  const [, block = '', rowText = '', seatText] = LINE.exec(line) ?? [];
  const rows = rowsIn(rowText);
  if (!seatText || !rows?.length) return unclear(line);

  const ranges: SeatRange[] = [];
  for (const part of seatText.split(/, | and /i)) {
    const ends = part.split(THROUGH);
    if (ends.length > 2 || !ends.every((end) => /^0*[1-9]\d{0,4}$/.test(end))) return unclear(line);
    const [first = 0, last = first] = ends.map(Number);
    if (last < first) return refuse(`Put the lower number first in ${part}`);
    ranges.push(...rows.map((row) => ({ block, row, first, last })));
    if (ranges.length > MAX_ALLOTMENTS) return refuse(TOO_MANY_SEATS);
  }
  return ranges;
}

/** Reads lines such as "Block 7B, rows 22-24, seats 1-10, 15-20". */
export function readSeatRanges(text: string): SeatRange[] | Refusal {
  const lines = compact(
    text
      .split(/[\n;]/)
      .map((line) => line.replace(/\s+/g, ' ').replace(/ ?, ?/g, ', ').trim().replace(/[.,]$/, '')),
  );
  if (lines.length === 0) return refuse('Say which seats, such as Block 7B, row 22, seats 1-30');
  const read = lines.map(rangesIn);
  return read.find(isRefusal) ?? read.flatMap((ranges) => (isRefusal(ranges) ? [] : ranges));
}
