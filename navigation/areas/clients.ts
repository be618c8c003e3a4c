import type { GuestView } from '@/data/clients/guestLists';
import { AffiliationEditorScreen } from '@/screens/clients/AffiliationEditorScreen';
import { BookingScreen } from '@/screens/clients/booking';
import { BookingEditorScreen } from '@/screens/clients/booking/BookingEditorScreen';
import { GuestsScreen } from '@/screens/clients/guests';
import { HostedGuestsScreen } from '@/screens/clients/hosted';
import { RegisterEntryScreen } from '@/screens/clients/register/RegisterEntryScreen';
import { RegisterTermsScreen } from '@/screens/clients/register/RegisterTermsScreen';
import { TripReportScreen } from '@/screens/clients/TripReportScreen';
import { CompanionEditorScreen } from '@/screens/parties/CompanionEditorScreen';
import { WardDetailsScreen } from '@/screens/parties/WardDetailsScreen';
import { AnswersScreen } from '@/screens/questions/AnswersScreen';
import { QuestionEditorScreen } from '@/screens/questions/QuestionEditorScreen';
import { QuestionScreen } from '@/screens/questions/QuestionScreen';
import { QuestionsScreen } from '@/screens/questions/QuestionsScreen';
import { WrittenAnswerScreen } from '@/screens/questions/WrittenAnswerScreen';

import type { InTrip, ScreenTable } from '../screenTable';

type OfPerson = InTrip<{ memberId: string }>;

/** `people` is member ids with commas between. It narrows the list to them. */
export type ClientsRoutes = {
  Booking: InTrip;
  BookingEditor: InTrip;
  Guests: InTrip<{ section?: GuestView; people?: string }>;
  HostedGuests: InTrip<{ hostId?: string }>;
  AffiliationEditor: OfPerson;
  RegisterEntry: OfPerson;
  RegisterTerms: InTrip;
  TripReport: InTrip;
  CompanionEditor: InTrip<{ leadId?: string; memberId?: string }>;
  WardDetails: OfPerson;
  Questions: InTrip;
  Question: InTrip<{ questionId: string }>;
  QuestionEditor: InTrip<{ questionId?: string }>;
  Answers: InTrip<{ memberId?: string }>;
  WrittenAnswer: InTrip<{ questionId: string; memberId: string }>;
};

export const clientsScreens: ScreenTable<ClientsRoutes> = {
  Booking: [BookingScreen, 'members', 'trips/:tripId/booking'],
  BookingEditor: [BookingEditorScreen, 'admins', 'trips/:tripId/edit-booking'],
  Guests: [GuestsScreen, 'admins', 'trips/:tripId/guests'],
  HostedGuests: [HostedGuestsScreen, 'members', 'trips/:tripId/hosting/:hostId?'],
  AffiliationEditor: [AffiliationEditorScreen, 'admins', 'trips/:tripId/edit-guest/:memberId'],
  RegisterEntry: [RegisterEntryScreen, 'admins', 'trips/:tripId/register/:memberId'],
  RegisterTerms: [RegisterTermsScreen, 'admins', 'trips/:tripId/values'],
  TripReport: [TripReportScreen, 'admins', 'trips/:tripId/report'],
  CompanionEditor: [CompanionEditorScreen, 'admins', 'trips/:tripId/edit-party'],
  WardDetails: [WardDetailsScreen, 'members', 'trips/:tripId/party/:memberId'],
  Questions: [QuestionsScreen, 'admins', 'trips/:tripId/questions'],
  Question: [QuestionScreen, 'admins', 'trips/:tripId/questions/:questionId'],
  QuestionEditor: [QuestionEditorScreen, 'admins', 'trips/:tripId/edit-question/:questionId?'],
  Answers: [AnswersScreen, 'members', 'trips/:tripId/answers/:memberId?'],
  WrittenAnswer: [WrittenAnswerScreen, 'members', 'trips/:tripId/answers/:memberId/:questionId'],
};
