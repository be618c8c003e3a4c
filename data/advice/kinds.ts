import { EVERYONE } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import type { Advice } from './records';

const advice: KindRules<Advice> = { readers: () => [EVERYONE] };

export const adviceKinds = { advice };
