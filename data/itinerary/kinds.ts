import { audienceRules } from '../people/audience';
import type { Item } from './records';

export const itineraryKinds = { item: audienceRules<Item>() };
