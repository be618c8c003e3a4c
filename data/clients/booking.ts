import type { TripRecords } from '../frame/records';
import type { Booking } from './records';

const privateBooking: Booking = {
  kind: 'booking',
  id: 'booking',
  clientType: 'private',
  organisation: '',
  travelCompany: '',
  reference: '',
  helpline: '',
  privacy: 'open',
  edits: {},
};

export const corporateBooking = (organisation: string): Booking => ({
  ...privateBooking,
  clientType: 'corporate',
  organisation,
  privacy: 'discreet',
});

type Booked = Pick<TripRecords, 'booking'>;

export const bookingOf = ({ booking }: Booked): Booking => booking.booking ?? privateBooking;

export const isCorporate = (records: Booked): boolean =>
  bookingOf(records).clientType === 'corporate';

export const isDiscreet = (records: Booked): boolean => bookingOf(records).privacy === 'discreet';

/** Empty on a private trip. */
export const organisationOf = (records: Booked): string =>
  isCorporate(records) ? bookingOf(records).organisation : '';
