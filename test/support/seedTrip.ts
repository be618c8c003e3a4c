import { furnish } from './histories/opening';
import { june } from './samples';

/**
 * Adds records from every area to a trip that Niamh owns and that Mira and Omar have joined.
 * `runCommand(name, input)` runs a command as the owner and resolves to the trip's records.
 */
export async function seedTrip(runCommand) {
  await furnish(runCommand);

  const announcement = { urgent: false, audience: ['all'] };
  await runCommand('announcement.post', { ...announcement, body: 'Bring a hat', sendAt: null });
  const records = await runCommand('announcement.post', {
    ...announcement,
    body: 'The coach leaves at noon',
    sendAt: june(6, '09:00'),
  });

  const getMemberId = (uid) =>
    Object.values(records.member).find((member) => member.uid === uid).id;
  await runCommand('affiliation.edit', {
    id: getMemberId('mira'),
    from: {},
    to: { isStaff: true },
  });
  await runCommand('host.assign', {
    moves: [{ memberId: getMemberId('omar'), hostId: getMemberId('mira') }],
  });
  await runCommand('party.place', {
    leadId: getMemberId('omar'),
    memberId: null,
    name: 'Theo',
    isChild: true,
  });
}
