import { importList } from './importing/importCommand';
import { mailItineraries } from './personal/mailCommand';
import { markSent } from './sent/markSent';

export const listCommands = {
  'list.import': importList,
  'list.markSent': markSent,
  'itinerary.mail': mailItineraries,
};
