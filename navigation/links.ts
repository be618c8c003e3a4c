import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { Routes } from './routes';

export const links: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    // Puts Trips beneath a screen opened by a link, so that Back leads somewhere.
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
};
