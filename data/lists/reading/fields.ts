/** What a column can hold. None of them gives a role. */
export const listFieldLabels = {
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  secondSurname: 'Second surname',
  email: 'E-mail address',
  phone: 'Phone number',
  phoneKind: 'Kind of phone',
  diallingCode: 'Dialling code',
  company: 'Company',
  jobTitle: 'Job title',
  dietary: 'Dietary notes',
  emergencyName: 'Emergency contact',
  emergencyPhone: 'Emergency number',
  rsvp: 'Reply',
  groups: 'Groups',
  package: 'Package',
  host: 'Host',
  hotel: 'Hotel',
  room: 'Room',
  roomType: 'Room type',
  checkIn: 'Check-in date',
  checkOut: 'Check-out date',
  flightIn: 'Arrival flight',
  dateIn: 'Arrival date',
  flightOut: 'Departure flight',
  dateOut: 'Departure date',
};

export type ListField = keyof typeof listFieldLabels;

/** Each column's field, or null where it is not used. Several columns can share a field. */
export type Columns = (ListField | null)[];
