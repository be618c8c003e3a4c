import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { recordIdSchema } from '@/data/frame/ids';

import type { Routes } from './routes';

const isSound = ([name, value]: [string, unknown]): boolean =>
  !/(Id|Of)$/.test(name) || recordIdSchema.optional().safeParse(value).success;

export const links: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Trips',
    screens: {
      SignIn: 'sign-in',
      ProfileSetup: 'welcome',
      Trips: '',
      EditProfile: 'profile',
      CreateTrip: 'new-trip',
      JoinTrip: 'join',
      TripHome: 'trips/:tripId',
      EditTrip: 'trips/:tripId/edit',
      UnsentChanges: 'trips/:tripId/unsent',
      ItemDetail: 'trips/:tripId/items/:itemId',
      ItemEditor: 'trips/:tripId/edit-item/:itemId?',
      Traveller: 'trips/:tripId/people/:memberId',
      Invite: 'trips/:tripId/invite',
      Announce: 'trips/:tripId/announce',
      Headcount: 'trips/:tripId/headcounts/:headcountId',
    },
  },

  /** Puts Trips and the trip's home beneath a linked screen, so that Back leads through them. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const linked = state?.routes.at(-1);
    const params: { tripId?: string } = linked?.params ?? {};
    if (!Object.entries(params).every(isSound)) return undefined;
    if (!linked || !params.tripId || ['TripHome', 'UnsentChanges'].includes(linked.name))
      return state;
    return {
      routes: [{ name: 'Trips' }, { name: 'TripHome', params: { tripId: params.tripId } }, linked],
    };
  },
};
