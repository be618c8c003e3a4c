import { omit } from 'es-toolkit';
import { setDoc, Timestamp } from 'firebase/firestore';

import { ALERT_TOPICS } from '@/data/account/topics';

import { docAs, setUpRules, writeDocuments, verdict } from './support/rules';
import { answer, marker, memberIdOf, ping, profile, TRIP } from './support/world';

setUpRules();

const letters = (count) => 'é'.repeat(count);

const PHONES = {
  allowed: ['', '+6834002', '+123456789012345'],
  refused: [
    '02079460123',
    '+44 20 7946 0123',
    '+02079460123',
    '+1234567890123456',
    '+',
    '+442079460123\n',
    442079460123,
    null,
  ],
};
const MEMBER_IDS = { allowed: [memberIdOf('traveller')], refused: [memberIdOf('owner'), '', null] };
const PHONE_CLOCK = { allowed: [], refused: [Timestamp.now(), Date.now(), null] };

/** What a traveller writes, with values on each side of every field's limits. */
const DOCUMENTS = [
  [
    'users/traveller',
    profile(),
    {
      displayName: {
        allowed: ['N', letters(80), '🏉'.repeat(40)],
        refused: ['', letters(81), ['N'], 7, null],
      },
      phoneE164: PHONES,
      dietary: {
        allowed: ['', 'No nuts\nNo dairy', letters(500)],
        refused: [letters(501), [], null],
      },
      emergencyName: { allowed: ['', letters(80)], refused: [letters(81), {}, null] },
      emergencyPhoneE164: PHONES,
    },
  ],
  [
    'users/traveller/settings/notifications',
    { muted: ['flights'] },
    {
      muted: {
        allowed: [[], [...ALERT_TOPICS, 'reminders']],
        refused: [['gossip'], Array(8).fill('plan'), 'plan', null],
      },
    },
  ],
  [
    `${TRIP}/seen/traveller`,
    { ...marker('traveller'), upTo: 0 },
    {
      memberId: MEMBER_IDS,
      upTo: { allowed: [0, 6, Date.UTC(2030, 0)], refused: [-1, 6.5, '6', null] },
      ids: { allowed: [['a1']], refused: ['a1', null, ['a1', 'x'.repeat(200_000)]] },
    },
  ],
  [
    `${TRIP}/headcounts/coach/answers/traveller`,
    answer('traveller'),
    {
      memberId: MEMBER_IDS,
      answer: { allowed: ['here', 'away'], refused: ['Here', 'late', '', ['here'], true, null] },
      at: PHONE_CLOCK,
    },
  ],
  [
    `${TRIP}/pings/traveller`,
    ping('traveller'),
    {
      memberId: MEMBER_IDS,
      lat: { allowed: [-90, 0, 90], refused: [-90.1, 90.1, NaN, '53', null] },
      lng: { allowed: [-180, 0, 180], refused: [-180.1, 180.1, NaN, '6', null] },
      accuracyM: { allowed: [0, 4.5, 150_000], refused: [-1, Infinity, NaN, '12', null] },
      at: PHONE_CLOCK,
    },
  ],
];

describe.each(DOCUMENTS)('%s', (path, valid, limits) => {
  describe.each([
    ['create', null],
    ['update', valid],
  ])('%s', (_, before) => {
    async function write(data) {
      await writeDocuments({ [path]: before });
      return verdict(setDoc(docAs('traveller', path), data));
    }

    test.each(Object.entries(limits))('checks %s', async (field, { allowed, refused }) => {
      const found = { allowed: [], refused: [] };
      for (const value of [...allowed, ...refused]) {
        found[await write({ ...valid, [field]: value })].push(value);
      }
      expect(found).toEqual({ allowed, refused });
    });

    test.each(Object.keys(valid))('needs %s', async (field) => {
      expect(await write(omit(valid, [field]))).toBe('refused');
    });

    test('takes its own fields and no other', async () => {
      expect(await write(valid)).toBe('allowed');
      expect(await write({ ...valid, role: 'owner' })).toBe('refused');
    });
  });
});
