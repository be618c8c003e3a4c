import { render } from '@testing-library/react-native';

import { DeferredOptionSheet } from '../DeferredOptionSheet';
import { OptionSheet } from '../OptionSheet';

jest.mock('../OptionSheet', () => ({ OptionSheet: jest.fn(() => null) }));

function renderSheet() {
  const onChoose = jest.fn();
  render(<DeferredOptionSheet visible title="Who?" options={[]} onChoose={onChoose} />);
  const [sheetProps] = OptionSheet.mock.lastCall;
  return { onChoose, sheetProps };
}

test('does not call onChoose while the sheet is still presented', () => {
  const { onChoose, sheetProps } = renderSheet();
  sheetProps.onChoose('mira');
  expect(onChoose).not.toHaveBeenCalled();
});

test('calls onChoose once, on the dismissal that follows the choice', () => {
  const { onChoose, sheetProps } = renderSheet();
  sheetProps.onChoose('mira');
  sheetProps.onGone();
  sheetProps.onGone();
  expect(onChoose.mock.calls).toEqual([['mira']]);
});
