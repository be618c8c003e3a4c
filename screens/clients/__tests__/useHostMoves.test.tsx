import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { ToastContext } from '@/hooks/useToast';
import { renderTripScreen } from '@/test/support/renderTripScreen';
import { setUpWorld } from '@/test/support/world';

import { useHostMoves } from '../useHostMoves';

const world = setUpWorld();

function AssignButton({ moves }) {
  const assignHosts = useHostMoves();
  return <Button title="Assign" onPress={() => assignHosts(moves)} />;
}

async function createCorporateTrip() {
  const [owner, guest] = [await world.phoneOf('Niamh'), await world.phoneOf('Tom')];
  const tripId = await world.tripOf(owner, { organisation: 'Northgate', travellers: [guest] });
  return { owner, guest, tripId };
}

/** Submits `moves` from `phone` and returns the toast mock. */
async function submitMoves(phone, tripId, moves) {
  const showToast = jest.fn();
  renderTripScreen(phone, tripId, () => (
    <ToastContext value={showToast}>
      <AssignButton moves={moves} />
    </ToastContext>
  ));
  fireEvent.press(screen.getByText('Assign'));
  await act(() => world.pass());
  return showToast;
}

test('confirms how many guests changed host', async () => {
  const { owner, guest, tripId } = await createCorporateTrip();
  const move = { memberId: guest.memberId(tripId), hostId: owner.memberId(tripId) };
  const showToast = await submitMoves(owner, tripId, [move]);
  expect(showToast).toHaveBeenCalledWith({ message: 'Host changed for 1 guest' });
});

test('shows no toast when the selection is unchanged', async () => {
  const { owner, tripId } = await createCorporateTrip();
  const showToast = await submitMoves(owner, tripId, []);
  expect(showToast).not.toHaveBeenCalled();
});
