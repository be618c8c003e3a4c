import { flown, flyingTrip, idsOf } from '@/test/support/flights';

import { HOUR, MINUTE } from '../../time/instant';
import { airportWithCode } from '../airports';
import { provenanceWords, routeWords, statusWords } from '../words';

const MORNING = flown('LHR NCE', '3 08:00', '3 10:05');
const CANCELLED = { ...MORNING, status: 'cancelled' };
const late = (minutes) => ({ ...MORNING, estDep: MORNING.schedDep + minutes * MINUTE });

function scene(typed) {
  const trip = flyingTrip();
  const [mira, tom] = [trip.join('Mira', 'coadmin'), trip.join('Tom'), trip.join('Ola')];
  trip.addLeg('BA283', [mira, tom], typed);
  const shown = () =>
    [statusWords, routeWords, (leg) => provenanceWords(leg, trip.now)].map((word) =>
      word(trip.leg('BA283')),
    );
  return { trip, mira, tom, shown };
}

test('with no answer the typing stays, and nothing is written', () => {
  const { trip, shown } = scene({ ...MORNING, status: 'unknown' });
  trip.now += 5 * MINUTE;
  expect(trip.report('BA283').documents).toEqual([]);
  expect(shown()).toEqual(['Status unavailable', 'LHR 07:00 to NCE 10:05', 'Typed 5 min ago']);
});

test('an answer shows over the typing without replacing it, and a failure dates it', () => {
  const { trip, shown } = scene({ ...MORNING, status: 'unknown' });
  trip.report('BA283', flown('LHR NCE', '3 08:10', '3 10:15'));
  expect(shown()).toEqual(['Scheduled', 'LHR 07:10 to NCE 10:15', 'Checked just now']);
  expect(trip.leg('BA283').typed.schedDep).toBe(MORNING.schedDep);

  trip.now += HOUR;
  trip.report('BA283');
  expect(shown()).toEqual(['Status unavailable', 'LHR 07:10 to NCE 10:15', 'Last heard 1 h ago']);
});

test.each([[[]], [[{ status: 'unknown' }]]])('a cancellation outlasts the answer %j', (answer) => {
  const { trip, shown } = scene();
  trip.report('BA283', CANCELLED);
  expect(trip.report('BA283', ...answer).alerts).toEqual([]);
  expect(shown()[0]).toBe('Cancelled');
  expect(trip.report('BA283', CANCELLED).alerts).toEqual([]);
});

test('an answer that says only "cancelled" keeps the timetable that was reported before', () => {
  const { trip, shown } = scene();
  trip.report('BA283', MORNING);
  trip.report('BA283', { status: 'cancelled' });
  expect(shown()).toEqual(['Cancelled', 'LHR 07:00 to NCE 10:05', 'Checked just now']);
});

test('a typed cancellation alerts the others, and stands until the source knows better', () => {
  const { trip, mira, tom, shown } = scene();
  expect(trip.type('BA283', { status: 'cancelled' }).alerts).toMatchObject([
    { memberIds: [mira.id, tom.id] },
  ]);
  trip.now += HOUR;
  trip.report('BA283', MORNING);
  expect(shown()).toEqual([
    'Cancelled',
    'LHR 07:00 to NCE 10:05',
    'Typed 1 h ago · Checked just now',
  ]);
  trip.report('BA283', { ...MORNING, status: 'active' });
  expect(shown()[0]).toBe('In the air');
});

test('its people and the admins get one alert and one notice each', () => {
  const { trip, mira, tom } = scene();
  const { alerts, documents } = trip.report('BA283', CANCELLED);
  const memberIds = idsOf([mira, tom, trip.owner]);
  expect(alerts).toMatchObject([{ memberIds, title: 'BA 283 is cancelled', urgent: true }]);
  expect(documents.filter(({ kind }) => kind === 'notice').map(({ memberId }) => memberId)).toEqual(
    memberIds,
  );
});

test('each change alerts once, and a drift of a few minutes is no change', () => {
  const { trip } = scene();
  const told = (answer) => trip.report('BA283', answer).alerts[0]?.title;
  expect(
    [
      late(29),
      late(30),
      late(29),
      late(35),
      late(90),
      late(5),
      CANCELLED,
      MORNING,
      { ...MORNING, status: 'diverted' },
    ].map(told),
  ).toEqual([
    undefined,
    'BA 283 is 30 min late',
    undefined,
    undefined,
    'BA 283 is 1 h 30 min late',
    'BA 283 has made up time',
    'BA 283 is cancelled',
    'BA 283 is going ahead',
    'BA 283 is diverted',
  ]);
});

test('a flight that lands at another airport stays diverted, and its journey stays whole', () => {
  const { trip, shown } = scene();
  const elsewhere = { ...MORNING, destination: airportWithCode('MRS') };
  trip.report('BA283', MORNING);
  expect(trip.report('BA283', { ...elsewhere, status: 'diverted' }).alerts).toMatchObject([
    { title: 'BA 283 is diverted to Marseille' },
  ]);
  expect(trip.report('BA283', { ...elsewhere, status: 'landed' }).alerts).toEqual([]);
  expect(shown().slice(0, 2)).toEqual(['Diverted to MRS', 'LHR 07:00 to NCE 10:05']);
  trip.report('BA283', { ...MORNING, status: 'landed' });
  expect(shown()[0]).toBe('Landed');
});
