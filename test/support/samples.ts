import { randomUUID } from 'node:crypto';

import { operationIdFrom } from '@/data/frame/ids';
import { usualFields } from '@/data/itinerary/fields';

export const newId = () => operationIdFrom(randomUUID());

export const at = Date.parse;

/** A time on Monaco's clocks in the month of the sample trip. */
export const june = (date, time) => at(`2027-06-${String(date).padStart(2, '0')}T${time}+02:00`);

/** Two weeks before the sample trip. */
export const PLANNING_TIME = at('2027-05-20T09:00Z');

export const MONACO = {
  name: 'Monaco weekend',
  sport: 'motor',
  eventName: 'Monaco Grand Prix',
  city: 'Monte Carlo',
  countryCode: 'MC',
  timeZone: 'Europe/Monaco',
  startDate: '2027-06-03',
  endDate: '2027-06-07',
};

export const RACE = {
  ...usualFields,
  title: 'Race',
  type: 'event',
  startAt: at('2027-06-06T13:00Z'),
  notes: 'Gate A',
};

export const SUPPLIER = {
  supplierName: 'Riviera Coaches',
  bookingReference: 'RC-4471',
  supplierPhone: '+33612345678',
};

export const userNamed = (name) => ({
  uid: name.toLowerCase(),
  email: `${name.toLowerCase()}@example.com`,
});

export const profileNamed = (displayName) => ({
  displayName,
  phoneE164: '+447400123456',
  dietary: '',
  emergencyName: 'Sam Okoro',
  emergencyPhoneE164: '+447400654321',
});
