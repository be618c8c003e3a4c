import type { Description } from '../frame/command';
import { typedLines } from '../frame/typedLines';
import { formatDay } from '../time/words';
import { countryName } from './countries';
import type { TripFields } from './records';
import { sportNames } from './sports';
import { zoneName } from './zones';

/** Whichever of a trip's fields are given, in words. */
export const describeTripFields = (fields: Partial<TripFields>): Description['typed'] =>
  typedLines<TripFields>(fields, {
    name: ['Trip name'],
    sport: ['Sport', (sport) => sportNames[sport]],
    eventName: ['Event'],
    city: ['City'],
    countryCode: ['Country', (code) => countryName(code) ?? ''],
    timeZone: ['Time zone', zoneName],
    startDate: ['Start date', formatDay],
    endDate: ['End date', formatDay],
  });
