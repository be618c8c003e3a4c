import { findNamed } from '../../text/sameName';
import { compareList } from '../importing/plan';
import { reviewImport } from '../importing/review';
import { tripLists } from '../tables/lists';
import { read } from './files';

const JUNE = { startDate: '2027-06-03', endDate: '2027-06-07' };

/** What the last step shows for a file, after whatever the admin has said. */
export function preview(trip, file, { fixes, unticked = [], makesSpace = false, ...answers } = {}) {
  const { records } = trip;
  const said = { identities: {}, hotel: '', makesHosts: false, ...answers };
  const list = compareList(
    records,
    records.member[trip.owner.id],
    read(file, { ...JUNE, fixes }),
    said,
  );
  return { ...list, ...reviewImport(records, list, { unticked, makesSpace }) };
}

export function save(trip, file, said) {
  const review = preview(trip, file, said);
  const result = trip.run(trip.owner, 'list.import', review.input);
  expect(review.refusal ?? result.refusal).toBeUndefined();
  return { ...review, ...result };
}

export const linesOf = (rows) => rows.map(({ guest, lines }) => [guest.name, ...lines]);

export const listOf = ({ records }, type) => tripLists(records).find((list) => list.type === type);

export const cellsOf = (trip, type) =>
  listOf(trip, type)
    .table()
    .lines.map(({ cells }) => cells);

export const called = ({ records }, name) => findNamed(Object.values(records.member), name);

export const ofLength = (length) => Array(length).fill(expect.anything());
