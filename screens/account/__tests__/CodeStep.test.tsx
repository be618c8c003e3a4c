import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Provider } from 'react-redux';

import { setUpWorld } from '@/test/support/world';

import { CodeStep } from '../sign-in/CodeStep';

const world = setUpWorld();
const onChangeAddress = jest.fn();
const backListeners = new Set();

/** Returns true if a listener prevented the default action. */
const pressBackButton = () => [...backListeners].some((listener) => listener());

beforeEach(async () => {
  onChangeAddress.mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const { store } = await world.phoneOf('Niamh');
  render(
    <Provider store={store}>
      <CodeStep email="niamh@example.com" onChangeAddress={onChangeAddress} />
    </Provider>,
  );
});

test("Android's Back button returns to the e-mail step instead of exiting the app", () => {
  expect(pressBackButton()).toBe(true);
  expect(onChangeAddress).toHaveBeenCalledTimes(1);
});

test("Android's Back button has its default action after the step unmounts", () => {
  screen.unmount();

  expect(pressBackButton()).toBe(false);
});
