import { paths } from '@/data/frame/paths';
import { tripOf } from '@/data/trips/trip';
import { importIntoMemoryLedger } from '@/test/fixtures/documents';
import savedCopy from '@/test/fixtures/format-1/savedCopy.json';
import { documents, tripId } from '@/test/fixtures/format-1/storedTrip.json';
import { setUpWorld } from '@/test/support/world';

// Every release must open these fixtures. If a test fails, migrate the data: never regenerate them.

const OWNER_MEMBER_ID = documents[paths.access('niamh', tripId)].memberId;

const world = setUpWorld();

async function launchOfflineWithSavedCopy() {
  const phone = await world.phoneOf('Niamh');
  phone.kill();
  importIntoMemoryLedger(world.ledger, documents);
  phone.disk.rows = new Map(Object.entries(savedCopy));
  phone.restart({ offline: true });
  await world.pass();
  return phone;
}

function expectOutboxApplied(records) {
  expect(Object.values(records.item)).toContainEqual(
    expect.objectContaining({ title: 'Race', notes: 'Gate B' }),
  );
  expect(Object.values(records.member)).toContainEqual(expect.objectContaining({ name: 'Priya' }));
  expect(Object.values(records.marks)).toContainEqual(
    expect.objectContaining({ memberId: OWNER_MEMBER_ID }),
  );
}

describe('a format 1 saved copy, offline', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchOfflineWithSavedCopy();
  });

  it('restores the account', () => {
    expect(phone.state.session.account).toMatchObject({
      email: 'niamh@example.com',
      profile: { displayName: 'Niamh' },
    });
  });

  it('restores the trip', () => {
    expect(tripOf(phone.shown(tripId)).name).toBe('Monaco weekend');
  });

  it('restores the same records as a new device downloads', async () => {
    const newDevice = await world.phoneOf('Niamh');

    expect(phone.state.trips[tripId].copy.records).toEqual(newDevice.shown(tripId));
  });

  it('restores the outbox in order', () => {
    expect(phone.state.outbox).toMatchObject([
      { operation: { name: 'item.edit' }, status: 'waiting' },
      { operation: { name: 'member.add' }, status: 'waiting' },
      { operation: { name: 'headcount.mark' }, status: 'waiting' },
    ]);
  });

  it('applies the outbox to the displayed records', () => {
    expectOutboxApplied(phone.shown(tripId));
  });
});

describe('a format 1 saved copy, after reconnecting', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchOfflineWithSavedCopy();
    phone.line.set({ offline: false });
    await world.pass();
  });

  it('commits the outbox on the server', async () => {
    expectOutboxApplied(await world.runner.read(tripId));
  });

  it('empties the outbox', () => {
    expect(phone.state.outbox).toEqual([]);
  });
});
