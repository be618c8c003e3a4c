import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { compact, mapValues } from 'es-toolkit';
import { addEventListener, createURL, getInitialURL } from 'expo-linking';

import { appUrl } from '@/api/settings';
import { dismissOpenSheets } from '@/components/sheets/openSheets';
import { recordIdSchema } from '@/data/frame/ids';
import { notificationTaps } from '@/device/notification-taps';

import { type Routes, screens } from './routes';

/** `listId` identifies a computed list, such as "roster", and not a record. */
const isRecordIdParam = (name: string): boolean => /(Id|Of)$/.test(name) && name !== 'listId';

const isValidParam = ([name, value]: [string, unknown]): boolean =>
  !isRecordIdParam(name) || recordIdSchema.optional().safeParse(value).success;

const prefix = createURL('/');

export const links: LinkingOptions<Routes> = {
  prefixes: compact([prefix, appUrl]),

  getInitialURL() {
    const path = notificationTaps.takeOpening();
    return path ? prefix + path : getInitialURL();
  },

  subscribe(open) {
    async function followLink(url: string): Promise<void> {
      // A sheet is a native modal, so it would cover the linked screen.
      await dismissOpenSheets();
      open(url);
    }

    const subscription = addEventListener('url', ({ url }) => void followLink(url));
    const stop = notificationTaps.watch((path) => void followLink(prefix + path));
    return () => {
      subscription.remove();
      stop();
    };
  },
  config: {
    initialRouteName: 'Trips',
    screens: mapValues(screens, ([, , path]) => path),
  },

  /** Puts Trips and the trip's home beneath a linked screen, so that Back leads through them. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const linked = state?.routes.at(-1);
    const params: { tripId?: string } = linked?.params ?? {};
    if (!Object.entries(params).every(isValidParam)) return undefined;
    if (!linked || !params.tripId || ['TripHome', 'UnsentChanges'].includes(linked.name))
      return state;
    return {
      routes: [{ name: 'Trips' }, { name: 'TripHome', params: { tripId: params.tripId } }, linked],
    };
  },
};
