import { z } from 'zod';

import { offlineCommand, serverCommand } from '../frame/command';
import { decideEdit } from '../frame/decideEdit';
import { EVERYONE } from '../frame/keys';
import { mergeChanges } from '../frame/records';
import { refuse } from '../frame/refusal';
import { announce } from '../updates/announcementCommands';
import { bookingOf, isCorporate, isDiscreet } from './booking';
import { type Booking, type BookingFields, privacies } from './records';
import { bookingFieldsSchema, NO_ORGANISATION } from './schema';
import { describeBookingFields, whoSeesDetails } from './words';

const edit = offlineCommand({
  input: z.object({ from: bookingFieldsSchema().partial(), to: bookingFieldsSchema().partial() }),
  who: 'admin',
  decide(records, asked, context) {
    const { edited, notices } = decideEdit<BookingFields, Booking>(
      records,
      bookingOf(records),
      asked,
      context,
    );
    const isNowCorporate = edited.clientType === 'corporate';
    if (isNowCorporate && !edited.organisation) return refuse(NO_ORGANISATION, 'organisation');
    const privacy = isNowCorporate && !isCorporate(records) ? 'discreet' : edited.privacy;
    return mergeChanges({ put: [{ ...edited, privacy }] }, notices);
  },
  describe: (_records, { to }) => ({ title: 'Edit the booking', typed: describeBookingFields(to) }),
});

const setPrivacy = serverCommand({
  input: z.object({ privacy: z.enum(privacies) }),
  who: 'admin',
  decide(records, { privacy }, context) {
    const booking = { ...bookingOf(records), privacy };
    if (privacy !== 'open' || !isDiscreet(records)) return { put: [booking] };

    // People joined on other terms, so they are told, and choose again who sees where they are.
    const stopped = Object.values(records.member)
      .filter(({ shareLocation }) => shareLocation)
      .map((member) => ({ ...member, shareLocation: false }));
    const sharing = stopped.length > 0 ? ' Location sharing is off until you choose it again.' : '';
    const body = `This trip is now open. ${whoSeesDetails(booking)}${sharing}`;
    return mergeChanges(
      { put: [booking, ...stopped] },
      announce(records, { body, urgent: false, audience: [EVERYONE] }, context),
    );
  },
});

export const bookingCommands = { 'booking.edit': edit, 'booking.setPrivacy': setPrivacy };
