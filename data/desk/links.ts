import type { AlertTopic } from '../account/topics';

// A link is what follows a trip's own path. `navigation/areas/` says which screen each opens.

export const linkTo = {
  home: '?section=itinerary',
  updates: '?section=updates',
  flights: '?section=flights',
  advice: '/advice',
  requests: '/requests',
  answers: '/answers',
};

export const itemLink = (itemId: string): string => `/items/${itemId}`;

export const legLink = (legId: string): string => `/flights/${legId}`;

/** Where an alert leads, unless it names somewhere nearer. */
export const topicLinks: Record<AlertTopic, string> = {
  announcements: linkTo.updates,
  headcounts: linkTo.home,
  plan: linkTo.updates,
  flights: linkTo.flights,
  advice: linkTo.advice,
  personal: linkTo.updates,
};

export const tripPath = (tripId: string, link: string): string => `trips/${tripId}${link}`;

/** The part of a web or app address that names a trip's screen or an invitation. */
export const pathInLink = (url: string): string | undefined =>
  /\/((?:join|trips)\/.+)/.exec(url)?.[1];
