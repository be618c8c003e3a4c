import { GroupEditorScreen } from '@/screens/groups/GroupEditorScreen';
import { GroupScreen } from '@/screens/groups/GroupScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { SplitScreen } from '@/screens/groups/SplitScreen';
import { AddRoomsScreen } from '@/screens/rooms/AddRoomsScreen';
import { RoomsScreen } from '@/screens/rooms/board';
import { FillRoomsScreen } from '@/screens/rooms/FillRoomsScreen';
import { HotelEditorScreen } from '@/screens/rooms/HotelEditorScreen';
import { RoomNumbersScreen } from '@/screens/rooms/numbers';
import { RoomEditorScreen } from '@/screens/rooms/RoomEditorScreen';
import { RoomNeedsScreen } from '@/screens/rooms/RoomNeedsScreen';
import { RoomScreen } from '@/screens/rooms/RoomScreen';

import type { InTrip, ScreenTable } from '../screenTable';

type InHotel<Params = unknown> = InTrip<{ hotelId: string } & Params>;

/** `people` is member ids with commas between, so that it survives in a link. */
export type RoomsRoutes = {
  Groups: InTrip;
  Group: InTrip<{ groupId: string }>;
  GroupEditor: InTrip<{ groupId?: string; people?: string }>;
  SplitGroups: InTrip;
  Rooms: InTrip<{ hotel?: string }>;
  HotelEditor: InTrip<{ hotelId?: string }>;
  AddRooms: InHotel;
  FillRooms: InHotel<{ people?: string }>;
  RoomNumbers: InHotel;
  Room: InTrip<{ roomId: string }>;
  RoomEditor: InTrip<{ roomId: string }>;
  RoomNeeds: InTrip<{ memberId: string }>;
};

export const roomsScreens: ScreenTable<RoomsRoutes> = {
  Groups: [GroupsScreen, 'admins', 'trips/:tripId/groups'],
  Group: [GroupScreen, 'admins', 'trips/:tripId/groups/:groupId'],
  GroupEditor: [GroupEditorScreen, 'admins', 'trips/:tripId/edit-group/:groupId?'],
  SplitGroups: [SplitScreen, 'admins', 'trips/:tripId/split'],
  Rooms: [RoomsScreen, 'admins', 'trips/:tripId/rooms'],
  HotelEditor: [HotelEditorScreen, 'admins', 'trips/:tripId/edit-hotel/:hotelId?'],
  AddRooms: [AddRoomsScreen, 'admins', 'trips/:tripId/hotels/:hotelId/add'],
  FillRooms: [FillRoomsScreen, 'admins', 'trips/:tripId/hotels/:hotelId/fill'],
  RoomNumbers: [RoomNumbersScreen, 'admins', 'trips/:tripId/hotels/:hotelId/numbers'],
  Room: [RoomScreen, 'admins', 'trips/:tripId/rooms/:roomId'],
  RoomEditor: [RoomEditorScreen, 'admins', 'trips/:tripId/edit-room/:roomId'],
  RoomNeeds: [RoomNeedsScreen, 'members', 'trips/:tripId/nights/:memberId'],
};
