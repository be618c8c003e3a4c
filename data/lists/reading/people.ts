import { mapValues, uniqBy } from 'es-toolkit';

import { normalizeText } from '../../text/search';
import { createDateCellSchema, type TripDates } from './dates';
import { listFieldLabels } from './fields';
import { guestSchema, type ListedGuest } from './guest';
import { rowsUnder } from './header';
import type { Layout } from './layout';
import { type Row, type Sheet, tidy } from './rows';
import { DATE_FIELDS, extractFields, type GuestField, oneLine, type Written } from './written';

export type RowProblem = {
  row: number;
  name: string;
  field: GuestField;
  /** What the field holds, for the admin to correct. */
  written: string;
  message: string;
  reason: string;
  /** The row may be right as it is, and goes in once it is confirmed. */
  isDoubt: boolean;
};

/** What the admin typed over a row's fields, or that it is right as it is, by row number. */
export type RowFixes = Record<number, Partial<Written> & { confirmed?: boolean }>;

export type ListReading = { people: (ListedGuest & { row: number })[]; problems: RowProblem[] };

const FOOTER =
  /^((grand |sub-? ?)?tota(ls?|le|al)\b|\w+ totals?\b|(number|no\.) of |summe\b|gesamt|(sum|count|notes?)( ?[:=\d]|$)|(printed|generated|exported|(last )?updated|end of)\b|page \d|\d{1,4}( (guests|people|pax|rooms|rows|records|attendees)\b|$))/i;

const MULTIPLE_NAMES = /\p{L} (&|\/|\+|and) \p{L}| \(?(\+ ?\d|plus one)\)?$/iu;
const SUBHEADING =
  /^((coach|bus|table|group|team) (\d+|\w)|hotel .*|staff|hosts|guests|vips?|reserves|.*:)$/i;

/** Totals, footers and the headings of a second page name nobody. */
function isAboutNobody({ cells }: Row, written: Written, { header }: Layout): boolean {
  if (written.email.includes('@')) return false;
  if (header?.cells.every((heading, index) => heading === tidy(cells[index]))) return true;
  if (/\p{L}/u.test(written.name)) return FOOTER.test(written.name);
  const labels = cells.map(tidy).filter((cell) => /\p{L}/u.test(cell));
  if (labels.length === 0 && FOOTER.test(written.name)) return true;
  return !Object.values(written).some(Boolean) || labels.some((label) => FOOTER.test(label));
}

/** Returns why the row needs the admin's confirmation, or undefined if it needs none. */
function getRowWarning({ name, ...details }: Written, extraCells: string[]): string | undefined {
  if (extraCells.some(tidy)) return 'It has more cells than there are headings.';
  if (MULTIPLE_NAMES.test(name)) return 'It may be more than one person, and each needs a row.';
  if (SUBHEADING.test(name) && !Object.values(details).some(Boolean)) {
    return 'It looks like a heading, not a person.';
  }
}

/** People can share a name, an e-mail or a phone. A name together with more is likely one person. */
const likenessesOf = ({ name, ...guest }: ListedGuest): { key: string; shared: string }[] =>
  Object.entries({
    'phone number': guest.phoneE164,
    'e-mail address': guest.email,
    details: JSON.stringify(guest),
  }).flatMap(([shared, value]) =>
    value ? { key: `${normalizeText(name)}\n${value}`, shared } : [],
  );

/** The third step. A row gives a person, or a problem for each field at fault. */
export function readPeople(
  sheet: Sheet,
  layout: Layout,
  { homeCountry, ...trip }: TripDates & { homeCountry: string },
  fixes: RowFixes = {},
): ListReading {
  const rows = rowsUnder(layout.header, sheet).flatMap(({ number, cells }) => {
    // A single column is pasted without quotes, so its commas separate nothing.
    const row = { number, cells: layout.columns.length === 1 ? [cells.join()] : cells };
    const { confirmed, ...typed } = fixes[number] ?? {};
    const written = extractFields(row, layout);
    if (isAboutNobody(row, written, layout)) return [];
    return {
      ...row,
      confirmed,
      dateCells: DATE_FIELDS.map((field) => ({ text: written[field], correction: typed[field] })),
      written: { ...written, ...mapValues(typed, (text) => oneLine(tidy(text))) },
    };
  });
  const dateCells = rows.flatMap((row) => row.dateCells);
  const schema = guestSchema(homeCountry, createDateCellSchema(dateCells, trip));
  const firstRows = new Map<string, number>();
  const { people, problems }: ListReading = { people: [], problems: [] };

  for (const { number: row, cells, written, confirmed } of rows) {
    const report = (field: GuestField, message: string, reason: string, isDoubt = false): void => {
      problems.push({
        row,
        name: written.name,
        field,
        written: written[field],
        message,
        reason,
        isDoubt,
      });
    };
    const warning = !confirmed && getRowWarning(written, cells.slice(layout.columns.length));
    if (warning) {
      report('name', 'Check this row', warning, true);
      continue;
    }
    const { data: guest, error } = schema.safeParse(written);
    for (const { path, message } of uniqBy(error?.issues ?? [], (issue) => issue.path[0])) {
      const field = path[0] as GuestField;
      const label =
        field === 'emergencyPhone' ? 'phone number for emergencies' : listFieldLabels[field];
      report(field, `Check ${label.toLowerCase()}`, message);
    }
    if (!guest) continue;
    const likenesses = likenessesOf(guest);
    const twin = likenesses.find(({ key }) => firstRows.has(key));
    if (twin && !confirmed) {
      const first = `${guest.name} in row ${firstRows.get(twin.key)}`;
      report('name', 'Likely duplicate', `${first} has the same ${twin.shared}.`, true);
      continue;
    }
    for (const { key } of likenesses) firstRows.set(key, firstRows.get(key) ?? row);
    people.push({ row, ...guest });
  }
  return { people, problems };
}
