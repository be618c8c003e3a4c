import { ADMINS, type Key } from '../frame/keys';

const adminsOnly = { readers: (): Key[] => [ADMINS] };

export const joiningKinds = { door: adminsOnly, joinRequest: adminsOnly };
