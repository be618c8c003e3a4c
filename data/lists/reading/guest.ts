import { compact, findKey, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { affiliationSchema } from '../../clients/schema';
import { normaliseFlightNumber } from '../../flights/number';
import type { Direction } from '../../flights/records';
import { groupFieldsSchema } from '../../groups/schema';
import { packageFieldsSchema } from '../../packages/schema';
import { detailsSchema, type PersonDetails } from '../../people/details';
import type { RoomType } from '../../rooms/records';
import { hotelFieldsSchema, roomFieldsSchema } from '../../rooms/schema';
import { optionalText } from '../../text/schemas';
import { normalizeText } from '../../text/search';
import type { Day } from '../../time/day';
import type { Written } from './written';

/** A person as a list gives them. A blank says nothing, and nor does the reply "invited". */
export type ListedGuest = Omit<PersonDetails, 'notes'> & {
  company: string;
  jobTitle: string;
  rsvp: 'invited' | 'declined';
  groups: string[];
  package: string;
  host: string;
  hotel: string;
  room: string;
  roomType: RoomType | '';
  checkIn: Day | '';
  checkOut: Day | '';
  flights: { number: string; date: Day; direction: Direction }[];
};

const SHORTENED = /^\+?\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;
/** What 4.474E+11 becomes when its cell is shown as a number again. */
const ROUNDED = /^[1-9]\d{5,}0{5}$/;
const MADE_A_DATE =
  /^(\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{4}|\d\d?-[a-z]{3}|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)-\d\d)$/i;
const MOJIBAKE_PATTERNS = [
  // UTF-8 decoded as Windows-1252: "ZoÃ«".
  /[Â-Å][¡-¿€‚ƒ„…†‡ˆ‰‹Œ‘“•–˜™›œŸ]|â€/,
  // Another code page decoded as Windows-1252: "RenŽ", "Wa³êsa".
  /\p{Ll}Ž|\p{L}[Ÿ³¹¿¤†‡ˆ‰‚„]\p{Ll}/u,
  // An HTML entity that SheetJS does not decode: "Zo&euml;".
  /&(#\d+|#x[\da-f]+|[a-z](acute|grave|uml|circ|tilde|cedil|ring|slash|caron|[ez]lig));/i,
];
const DITTO = /^(["“”〃]|''|ditto|(same )?as above)$/i;
const DECLINED =
  /^(n|no|non|nein|nee|false|0|cxl|no show|no,.*)$|declin|cancel|refund|regret|withdr|apolog|unable|(not|can.?t|no longer) (attend|com|go|travel|make)|absent|abgesagt|absage|storn|annul/;

/** Text beside a flight number: "(Heathrow)", "10:05" or "LHR-FCO". */
const FLIGHT_ANNOTATION = /\(\D*\)|\b\d\d?:\d\d\b|\b[A-Z]{3} ?([-–>→/]|to) ?[A-Z]{3}\b/g;

const ROOM_TYPES: Record<RoomType, RegExp> = {
  suite: /suite/,
  family: /famil/,
  single: /single|singol|sgl|einzel|individual|\b(dus|dsu)\b/,
  triple: /tripl|tpl|dreibett/,
  twin: /twin|twn|zweibett/,
  double: /dou?ble|dbl|king|queen|kng|doppel|matrimonial/,
};

export const MAX_FLIGHTS_EACH_WAY = 6;

const cellSchema = z
  .string()
  .refine((text) => !/^#([A-Z/0]+[!?]|#{2,})$/.test(text), 'The cell holds a spreadsheet error.')
  .refine((text) => !/[\ufffd\p{Cc}]/u.test(text), 'A letter was lost when the file was saved.')
  .refine(
    (text) => !MOJIBAKE_PATTERNS.some((pattern) => pattern.test(text)),
    'Its accents are garbled.',
  )
  .refine((text) => !DITTO.test(text), 'It points to another row. Write it out.');

/** Validates with `rule`, and reports any failure as `reason`. */
const overrideErrorMessage = (
  rule: z.ZodType<string, string>,
  reason: string,
): z.ZodType<string, string> =>
  cellSchema.transform((text) => rule.safeParse(text).data).pipe(z.string(reason));

const flightNumbersSchema = cellSchema
  .transform((text) => text.replace(FLIGHT_ANNOTATION, '').split(/[/,;+&]| then /))
  .transform((parts) => parts.filter((part) => part.trim()).map(normaliseFlightNumber))
  .pipe(
    z
      .array(z.string('It is not a flight number, such as BA 553.'))
      .max(MAX_FLIGHTS_EACH_WAY, `Give at most ${MAX_FLIGHTS_EACH_WAY} flights.`),
  );

export function guestSchema(
  homeCountry: string,
  day: z.ZodType<Day | '', string>,
): z.ZodType<ListedGuest, Written> {
  const details = detailsSchema(homeCountry).shape;

  const phone = z
    .string()
    .refine(
      (text) => !SHORTENED.test(text) && !ROUNDED.test(text),
      'A spreadsheet has rounded it, and its last digits are lost.',
    )
    .pipe(
      overrideErrorMessage(
        details.phoneE164,
        'It is not a valid number. One from abroad needs + and its country code.',
      ),
    );

  return z
    .object({
      name: cellSchema
        .min(1, 'This row has no name.')
        .refine((text) => !/^\S+@\S+\.\w+$|^[\d +]+$/.test(text), 'It is not a name.')
        .pipe(details.name),
      email: overrideErrorMessage(
        details.email,
        'It is not one address, such as mira@example.com.',
      ),
      phone,
      company: cellSchema.pipe(affiliationSchema.shape.company),
      jobTitle: cellSchema.pipe(affiliationSchema.shape.jobTitle),
      dietary: cellSchema.pipe(details.dietary),
      emergencyName: cellSchema.pipe(details.emergencyName),
      emergencyPhone: phone,
      rsvp: cellSchema.transform((text) =>
        DECLINED.test(normalizeText(text)) ? 'declined' : 'invited',
      ),
      groups: cellSchema
        .pipe(optionalText(500))
        .transform((text) => uniqBy(compact(text.split(/\s*[;,]\s*/)), normalizeText))
        .pipe(z.array(groupFieldsSchema.shape.name)),
      package: cellSchema.pipe(optionalText(packageFieldsSchema.shape.name.maxLength ?? 0)),
      host: cellSchema.pipe(optionalText(100)),
      hotel: cellSchema.pipe(optionalText(hotelFieldsSchema.shape.name.maxLength ?? 0)),
      roomType: z
        .string()
        .transform(
          (text): RoomType | '' =>
            findKey(ROOM_TYPES, (words) => words.test(normalizeText(text))) ?? '',
        ),
      room: cellSchema
        .pipe(roomFieldsSchema.shape.number)
        .refine(
          (text) => !SHORTENED.test(text) && !MADE_A_DATE.test(text),
          'A spreadsheet has taken it for a date or a number.',
        ),
      checkIn: day,
      checkOut: day,
      flightIn: flightNumbersSchema,
      dateIn: day,
      flightOut: flightNumbersSchema,
      dateOut: day,
    })
    .transform((row, context) => {
      const { phone, emergencyPhone, flightIn, dateIn, flightOut, dateOut, ...guest } = row;
      // To some "flight out" is the way there and "flight in" the way home. The dates tell.
      const there = dateOut && dateOut < dateIn ? 'dateOut' : 'dateIn';
      const dated = (numbers: string[], field: 'dateIn' | 'dateOut'): ListedGuest['flights'] => {
        const date = row[field];
        const direction = field === there ? 'in' : 'home';
        if (date) return numbers.map((number) => ({ number, date, direction }));
        if (numbers.length > 0) {
          const message = `${numbers.join(' / ')} has no date.`;
          context.addIssue({ code: 'custom', path: [field], message });
        }
        return [];
      };
      return {
        ...guest,
        phoneE164: phone,
        emergencyPhoneE164: emergencyPhone,
        // On a hotel's list, arrival and departure are those of the stay.
        checkIn: guest.checkIn || (flightIn.length > 0 ? '' : dateIn),
        checkOut: guest.checkOut || (flightOut.length > 0 ? '' : dateOut),
        flights: sortBy([...dated(flightIn, 'dateIn'), ...dated(flightOut, 'dateOut')], ['date']),
      };
    });
}
