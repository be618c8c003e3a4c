import type { ItemType } from '../../itinerary/records';
import type { Sport } from '../../trips/sports';

/** In minutes: how long after the fixture's start an item starts, and how long it lasts. */
type Around = [after: number, length: number, type: ItemType, title: string];

export type Session = {
  /** Left out where the trip's event is the only fixture, and gives it its name. */
  title?: string;
  /** For a session before the main one, whose time is only pencilled in. */
  daysBefore?: number;
  length: number;
  gatesLead: number;
  around: Around[];
};

const ballGame = (length: number): Session[] => [
  {
    length,
    gatesLead: 120,
    around: [
      [-220, 40, 'transfer', 'Coaches to the stadium'],
      [-160, 90, 'meal', 'Pre-match hospitality'],
      [length + 10, 60, 'meal', 'Post-match drinks'],
      [length + 90, 40, 'transfer', 'Coaches to the hotel'],
    ],
  },
];

const thereAndBack = (place: string, lead: number, length: number): Around[] => [
  [-lead, 45, 'transfer', `Coaches to the ${place}`],
  [length + 45, 45, 'transfer', 'Coaches to the hotel'],
];

const dayOut = (place: string, length: number, welcome: string): Session[] => [
  {
    length,
    gatesLead: 120,
    around: [...thereAndBack(place, 150, length), [-90, 60, 'meal', welcome]],
  },
];

/** Each sport's usual fixtures, with the day that is planned around each. */
export const templates: Record<Sport, Session[]> = {
  football: ballGame(115),
  rugby: ballGame(110),
  motor: [
    {
      title: 'Practice',
      daysBefore: 2,
      length: 60,
      gatesLead: 240,
      around: thereAndBack('circuit', 120, 60),
    },
    {
      title: 'Qualifying',
      daysBefore: 1,
      length: 60,
      gatesLead: 240,
      around: thereAndBack('circuit', 150, 60),
    },
    {
      title: 'Race',
      length: 120,
      gatesLead: 360,
      around: [
        ...thereAndBack('circuit', 300, 120),
        [-225, 45, 'experience', 'Pit lane walk'],
        [-150, 90, 'meal', 'Pre-race hospitality'],
      ],
    },
  ],
  tennis: dayOut('grounds', 300, 'Hospitality before play'),
  golf: dayOut('course', 540, 'Breakfast at the clubhouse'),
  cricket: dayOut('ground', 420, 'Hospitality before play'),
  other: dayOut('venue', 180, 'Welcome drinks'),
};
