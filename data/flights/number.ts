import { z } from 'zod';

// An airline's two characters, one of which may be a digit, then up to four digits and a rare letter.
const FLIGHT_NUMBER = /^([A-Z]{2}|[A-Z]\d|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/;

/** "ba 0553" and "BA-553" both give "BA553". Gives nothing for what is not a flight number. */
export function normaliseFlightNumber(typed: string): string | undefined {
  const match = FLIGHT_NUMBER.exec(typed.toUpperCase().replace(/[\s.\-‐-―]/g, ''));
  return match?.slice(1).join('');
}

export const flightNumberSchema = z
  .string()
  .transform(normaliseFlightNumber)
  .pipe(z.string('Enter a flight number, such as BA 553'));

/** "BA 553", as on a departure board. */
export const flightNumberWords = (number: string): string =>
  `${number.slice(0, 2)} ${number.slice(2)}`;
