import type { z } from 'zod';

import { accountCommands } from '../account/commands';
import { adviceCommands } from '../advice/commands';
import { bookingCommands } from '../clients/bookingCommands';
import { guestCommands } from '../clients/guestCommands';
import { deskCommands } from '../desk/commands';
import { experienceCommands } from '../experiences/commands';
import { legCommands } from '../flights/legCommands';
import { transferCommands } from '../flights/transferCommands';
import { groupCommands } from '../groups/commands';
import { itemCommands } from '../itinerary/commands';
import { orderCommands } from '../itinerary/orderCommands';
import { tellOfChange } from '../itinerary/tellCommand';
import { listCommands } from '../lists/commands';
import { mapCommands } from '../map/commands';
import { packageCommands } from '../packages/commands';
import { partyCommands } from '../parties/commands';
import { passCommands } from '../passes/commands';
import { peopleCommands } from '../people/commands';
import { questionCommands } from '../questions/commands';
import { roomCommands } from '../rooms/commands';
import { copyTrip } from '../sport/copying/copyCommand';
import { tripCommands } from '../trips/commands';
import { editTrip } from '../trips/editCommand';
import { ownerCommands } from '../trips/ownerCommands';
import { updateCommands } from '../updates/commands';

/** Names are stored in outboxes and in the log, so a command keeps its name for good. */
export const commands = {
  ...tripCommands,
  'trip.edit': editTrip,
  'trip.copy': copyTrip,
  ...ownerCommands,
  ...mapCommands,
  ...adviceCommands,
  ...accountCommands,
  ...peopleCommands,
  ...groupCommands,
  ...roomCommands,
  ...itemCommands,
  ...orderCommands,
  'item.tell': tellOfChange,
  ...packageCommands,
  ...passCommands,
  ...experienceCommands,
  ...legCommands,
  ...transferCommands,
  ...listCommands,
  ...updateCommands,
  ...bookingCommands,
  ...guestCommands,
  ...partyCommands,
  ...questionCommands,
  ...deskCommands,
};

type Commands = typeof commands;

export type CommandName = keyof Commands;
export type InputOf<Name extends CommandName> = z.output<Commands[Name]['input']>;

export type OfflineCommandName = {
  [Name in CommandName]: Commands[Name]['waitsOffline'] extends true ? Name : never;
}[CommandName];
export type ServerCommandName = Exclude<CommandName, OfflineCommandName>;

/** A command's name with an input that fits it. */
export type Order<Name extends CommandName = CommandName> = {
  [N in Name]: { name: N; input: InputOf<N> };
}[Name];

export const isCommandName = (name: string): name is CommandName => Object.hasOwn(commands, name);
