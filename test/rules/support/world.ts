import { serverTimestamp } from 'firebase/firestore';

export const TRIP = 'trips/dublin';

export const ADMINS = ['coadmin', 'owner'];
export const MEMBERS = ['traveller', ...ADMINS];
export const LIVE_ACCOUNTS = ['stranger', 'removed', ...MEMBERS];
export const SIGNED_IN = ['deleted', ...LIVE_ACCOUNTS];
export const EVERYONE = ['signed-out', 'unverified', ...SIGNED_IN];

export const memberIdOf = (person) => `m-${person}`;
export const keyOf = (person) => `member:${memberIdOf(person)}`;

export const access = (person, role) => ({
  memberId: memberIdOf(person),
  role,
  keys: ['all', keyOf(person), ...(role === 'traveller' ? [] : ['admins'])],
  sharesLocation: true,
  seesPings: true,
  wards: {},
  guestIds: [],
});

export const record = (kind, id, readers, fields = {}) => ({
  kind,
  id,
  seq: 3,
  readers,
  ...fields,
});

export const headcount = (fields = {}) =>
  record('headcount', 'coach', ['all'], {
    audience: ['all'],
    closedAt: null,
    isRollCall: false,
    counterIds: [memberIdOf('host')],
    ...fields,
  });

export const profile = () => ({
  displayName: 'Niamh Doyle',
  phoneE164: '+442079460123',
  dietary: 'No shellfish',
  emergencyName: 'Ciara Doyle',
  emergencyPhoneE164: '+12025550142',
});

export const marker = (person) => ({ memberId: memberIdOf(person), upTo: 5, ids: ['a1'] });

export const answer = (person) => ({
  memberId: memberIdOf(person),
  answer: 'here',
  at: serverTimestamp(),
});

export const ping = (person) => ({
  memberId: memberIdOf(person),
  lat: 53.335,
  lng: -6.228,
  accuracyM: 12,
  at: serverTimestamp(),
});

/** The removed member and the deleted account have lost their access documents. */
export const WORLD = {
  'users/owner/trips/dublin': access('owner', 'owner'),
  'users/coadmin/trips/dublin': access('coadmin', 'coadmin'),
  'users/traveller/trips/dublin': access('traveller', 'traveller'),
  // An admin, so that only the missing claim stands in their way.
  'users/unverified/trips/dublin': access('unverified', 'coadmin'),
  // Holds `all` and `admins` too, but for another trip.
  'users/stranger/trips/monza': access('stranger', 'owner'),
  'deletedAccounts/deleted': { deletedAt: 1 },
  [`${TRIP}/records/headcount.coach`]: headcount(),
};
