import type { Side, Way } from '../flights/records';
import type { Key } from '../frame/keys';

type Nothing = Record<never, never>;

/** `useFollow` holds these to the routes of the same names. */
type Screens = {
  TripHome: { section: 'itinerary' | 'flights' | 'people'; flights?: 'none' };
  ItemDetail: { itemId: string };
  ItemEditor: { itemId?: string };
  Traveller: { memberId: string };
  PersonEditor: { memberId?: string };
  Invite: Nothing;
  JoinRequests: Nothing;
  Group: { groupId: string };
  Rooms: Nothing;
  Room: { roomId: string };
  AddRooms: { hotelId: string };
  FillRooms: { hotelId: string; people: string };
  Leg: { legId: string };
  LegEditor: { memberIds?: string[]; direction?: Way };
  Rebook: { legId: string; memberIds?: string[] };
  PlanTransfers: { side: Side; memberIds: string[] };
  Announce: { audience?: Key[]; text?: string };
  Announcement: { announcementId: string };
  Headcount: { headcountId: string };
  Package: { packageId: string };
  Seat: { allotmentId: string; seat: string };
  SeatsEditor: { fixtureId: string };
  SeatEveryone: { fixtureId: string; people: string };
  RegisterEntry: { memberId: string };
  Question: { questionId: string };
  Answers: Nothing;
  Booking: Nothing;
  List: { listId: string };
  TravelAdvice: Nothing;
};

/** A screen of the open trip, with what it should open on. */
export type Destination = {
  [Name in keyof Screens]: { screen: Name } & Screens[Name];
}[keyof Screens];
