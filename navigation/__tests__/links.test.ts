import { itemLink, legLink, linkTo, pathInLink, topicLinks, tripPath } from '@/data/desk/links';
import { dotted } from '@/data/text/join';

import { links } from '../links';

jest.mock('expo-linking', () => ({
  createURL: () => 'awayside://',
  getInitialURL: async () => null,
}));
jest.mock('@/device/notification-taps', () => ({
  notificationTaps: { takeOpening: () => 'trips/ab12/advice' },
}));

const stackFor = (link) =>
  links
    .getStateFromPath(tripPath('ab12', link), links.config)
    .routes.map(({ name, params }) => dotted(name, params?.section))
    .join(' > ');

test.each([
  [topicLinks.announcements, 'Trips > TripHome · updates'],
  [topicLinks.headcounts, 'Trips > TripHome · itinerary'],
  [topicLinks.flights, 'Trips > TripHome · flights'],
  [topicLinks.advice, 'Trips > TripHome > TravelAdvice'],
  [linkTo.requests, 'Trips > TripHome > JoinRequests'],
  [linkTo.answers, 'Trips > TripHome > Answers'],
  [itemLink('cd34'), 'Trips > TripHome > ItemDetail'],
  [legLink('2027-06-03-4241'), 'Trips > TripHome > Leg'],
])('%s opens %s', (link, stack) => {
  expect(stackFor(link)).toBe(stack);
});

test('a notification that starts the app opens it at its link', () => {
  expect(links.getInitialURL()).toBe('awayside://trips/ab12/advice');
});

test.each([
  ['awayside://join/k7m2qx', 'join/k7m2qx'],
  ['https://trips.example/join/K7M2QX?from=qr', 'join/K7M2QX?from=qr'],
  ['https://trips.example/trips/ab12?section=updates', 'trips/ab12?section=updates'],
  ['https://trips.example/settings', undefined],
])('%s is held through sign-in as %s', (url, path) => {
  expect(pathInLink(url)).toBe(path);
});
