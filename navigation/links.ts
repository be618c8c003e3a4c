import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { createURL } from 'expo-linking';

import { recordIdSchema } from '@/data/frame/ids';

import { type Routes, screens } from './routes';

const isSound = ([name, value]: [string, unknown]): boolean =>
  !/(Id|Of)$/.test(name) || recordIdSchema.optional().safeParse(value).success;

export const links: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Trips',
    screens: mapValues(screens, ([, , path]) => path),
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
