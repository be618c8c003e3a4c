import { sumBy } from 'es-toolkit';

import { html, type Markup } from '../documents/html';
import { printable, type Printable, printedTable, printedTallies } from '../documents/page';
import type { TripRecords } from '../frame/records';
import { dotted } from '../text/join';
import type { Instant } from '../time/instant';
import { formatDay, formatDayRange } from '../time/words';
import { dayAt } from '../time/zoned';
import { isOver } from '../trips/status';
import { tripOf } from '../trips/trip';
import { bookingOf, organisationOf } from './booking';
import { formatMoney, type Money } from './money';
import { registerTermsOf } from './register';
import { buildTripReport, describeApprovals, type Turnout, type TurnoutText } from './report';
import { describeLimit } from './words';

type Bar = { label: string; figure: string; part: number; whole: number };

const MAX_BARS = 10;

const chartStyle = html`<style>
  .chart {
    margin: 8pt 0;
    break-inside: avoid;
  }
  .chart div {
    display: flex;
    align-items: center;
    gap: 8pt;
    margin: 4pt 0;
  }
  .chart span {
    width: 130pt;
  }
  .chart b {
    width: 70pt;
    text-align: right;
  }
  .chart svg {
    flex: 1;
    height: 12pt;
  }
  table + p {
    margin-top: 6pt;
  }
  td + td,
  th + th {
    width: 16%;
    text-align: right;
  }
</style>`;

/** Each bar is its whole, pale, with its part on top, all to the scale of the longest. */
function renderBarChart(bars: Bar[]): Markup {
  const longest = Math.max(1, ...bars.map(({ whole }) => whole));
  const rect = (size: number, fill: string): Markup =>
    html`<rect width="${(100 * size) / longest}%" height="100%" rx="3" fill="${fill}" />`;
  return html`<section class="chart">
    ${bars
      .slice(0, MAX_BARS)
      .map(
        ({ label, figure, part, whole }) =>
          html`<div>
            <span>${label}</span><svg>${rect(whole, '#E7EDF5')}${rect(part, '#1F3D63')}</svg
            ><b>${figure}</b>
          </div>`,
      )}
    ${bars.length > MAX_BARS && html`<p class="quiet">The ${MAX_BARS} largest of ${bars.length}</p>`}
  </section>`;
}

const renderTurnoutTable = (heading: string, rows: Turnout[], text: TurnoutText): Markup =>
  printedTable(
    [heading, 'Invited', text.attending, text.absent],
    rows.map(({ name, invited, attending, absent }) => [name, invited, attending, absent]),
  );

export function printedReport(records: TripRecords, now: Instant): Printable {
  const [trip, report, terms] = [
    tripOf(records),
    buildTripReport(records, now),
    registerTermsOf(records),
  ];
  const { travelCompany, reference } = bookingOf(records);
  const { text, turnout, byCompany, byCostCentre, passes } = report;
  const today = dayAt(now, trip.timeZone);
  const money = (amount: Money): string => formatMoney(amount, terms.currency);

  return printable(
    {
      eyebrow: dotted(organisationOf(records), trip.name),
      title: 'Trip report',
      detail: dotted(
        trip.eventName,
        trip.city,
        formatDayRange(trip.startDate, trip.endDate, today),
        `${isOver(trip, now) ? 'Prepared' : 'Provisional, as of'} ${formatDay(today, 'withYear')}`,
      ),
    },
    chartStyle,
    printedTallies([
      { value: turnout.invited, label: 'Guests invited' },
      { value: turnout.attending, label: text.attending },
      { value: turnout.absent, label: text.absent },
      { value: money(report.value), label: 'Hospitality value' },
    ]),
    html`<h2>Value by cost centre</h2>`,
    renderBarChart(
      byCostCentre.map(({ name, value }) => ({
        label: name,
        figure: money(value),
        part: value,
        whole: value,
      })),
    ),
    printedTable(
      ['Cost centre', 'Guests', 'Value'],
      [
        ...byCostCentre,
        { name: 'Total', guests: sumBy(byCostCentre, ({ guests }) => guests), value: report.value },
      ].map(({ name, guests, value }) => [name, guests, money(value)]),
    ),
    html`<p class="quiet">
      ${describeLimit(terms)}. ${describeApprovals(report)}. Staff and those who declined are left
      out.
      ${report.hasStarted && `${money(report.unusedValue)} was held for guests who did not come.`}
    </p>`,
    html`<h2>Attendance by company</h2>`,
    renderBarChart(
      byCompany.map(({ name, attending, invited }) => ({
        label: name,
        figure: `${attending} of ${invited}`,
        part: attending,
        whole: invited,
      })),
    ),
    renderTurnoutTable('Company', [...byCompany, turnout], text),
    html`<h2>Attendance by host</h2>`,
    renderTurnoutTable('Host', report.byHost, text),
    html`${
      passes.length > 0 && [
        html`<h2>Passes</h2>`,
        printedTable(
          ['Fixture', 'Held', 'Given out', 'Used'],
          passes.map(({ name, held, given, used }) => [name, held, given, used]),
        ),
      ]
    }`,
    html`<p class="quiet">${text.method}</p>`,
    html`<p class="quiet">
      ${dotted(travelCompany && `Booked with ${travelCompany}`, reference)}
    </p>`,
  );
}
