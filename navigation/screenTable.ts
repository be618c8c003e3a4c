import type { ComponentType } from 'react';

import type { Routes, ScreenProps } from './routes';

export type InTrip<Params = unknown> = { tripId: string } & Params;

/** Who can open a screen. Members and admins are those of the trip that its route names. */
export type Gate = 'signedOut' | 'firstRun' | 'signedIn' | 'members' | 'admins';

/** An area's screens, each with its gate and the path of its link. */
export type ScreenTable<AreaRoutes> = {
  [Name in keyof AreaRoutes & keyof Routes]: [
    screen: ComponentType<ScreenProps<Name>>,
    gate: Gate,
    path: string,
  ];
};
