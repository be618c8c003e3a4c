import { compact } from 'es-toolkit';

import { bookingOf } from '../../clients/booking';
import { html, type Markup } from '../../documents/html';
import { printable, type Printable } from '../../documents/page';
import type { TripRecords } from '../../frame/records';
import { displayPhone } from '../../people/phone';
import type { Member } from '../../people/records';
import { dotted } from '../../text/join';
import type { Instant } from '../../time/instant';
import { formatDayRange } from '../../time/words';
import { tripOf } from '../../trips/trip';
import { asOf, letterhead } from '../writing/printedList';
import { type ItineraryLine, personalItinerary } from './personalItinerary';

function smallPrint(records: TripRecords, now: Instant): string[] {
  const { travelCompany, reference, helpline } = bookingOf(records);
  return compact([
    dotted(
      travelCompany,
      reference && `Booking ${reference}`,
      helpline && `24-hour number ${displayPhone(helpline)}`,
    ),
    `Times are those in ${tripOf(records).city}, and flight times those at each airport. ${asOf(records, now)}.`,
  ]);
}

export function printedItinerary(records: TripRecords, member: Member, now: Instant): Printable {
  const { city, startDate, endDate } = tripOf(records);
  const row = ({ when, what, details }: ItineraryLine): Markup =>
    html`<tr>
      <td width="22%">${when}</td>
      <td style="white-space: normal">
        <b>${what}</b>${details.map((detail) => html`<p class="quiet">${detail}</p>`)}
      </td>
    </tr>`;

  return printable(
    {
      eyebrow: letterhead(records),
      title: member.name,
      detail: dotted('Your itinerary', city, formatDayRange(startDate, endDate, endDate)),
    },
    ...personalItinerary(records, member).map(
      ({ heading, lines }) =>
        html`<h2>${heading}</h2>
          <table>
            ${lines.map(row)}
          </table>`,
    ),
    html`<h2>Good to know</h2>
      ${smallPrint(records, now).map((line) => html`<p class="quiet">${line}</p>`)}`,
  );
}

export const itineraryText = (
  records: TripRecords,
  member: Member,
  from: string,
  now: Instant,
): string =>
  [
    `${from} has sent this itinerary for ${member.name}.\n${letterhead(records)}`,
    ...personalItinerary(records, member).map(({ heading, lines }) =>
      [
        heading.toUpperCase(),
        ...lines.flatMap(({ when, what, details }) => [
          dotted(when, what),
          ...details.map((detail) => `    ${detail}`),
        ]),
      ].join('\n'),
    ),
    ...smallPrint(records, now),
  ].join('\n\n');
