import { ADMINS, type Key } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import type { Door } from './records';

const adminsOnly = { readers: (): Key[] => [ADMINS] };

const door: KindRules<Door> = { ...adminsOnly, copy: (record) => ({ ...record, bars: [] }) };

export const joiningKinds = { door, joinRequest: adminsOnly };
