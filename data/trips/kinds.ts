import { ADMINS, EVERYONE } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import type { Invite, Trip } from './records';

const trip: KindRules<Trip> = { readers: () => [EVERYONE] };
const invite: KindRules<Invite> = { readers: () => [ADMINS] };

export const tripKinds = { trip, invite };
