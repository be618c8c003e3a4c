import { announcementCommands } from './announcementCommands';
import { chaseMissing } from './chaseCommand';
import { followUpCommands } from './followUpCommands';
import { headcountCommands } from './headcountCommands';
import { markCommands } from './markCommands';
import { storeResult } from './resultCommand';

export const updateCommands = {
  ...announcementCommands,
  ...followUpCommands,
  ...headcountCommands,
  ...markCommands,
  'headcount.chase': chaseMissing,
  'headcount.storeResult': storeResult,
};
