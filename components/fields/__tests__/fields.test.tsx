import { fireEvent, render, screen } from '@testing-library/react-native';

import { Look } from '@/theme';

import { CodeField } from '../CodeField';
import { DayField } from '../DayField';
import { MoreFields } from '../MoreFields';
import { SelectField } from '../SelectField';
import { TextField } from '../TextField';
import { TimeField } from '../TimeField';
import { ZoneField } from '../ZoneField';

jest.useFakeTimers();

const onChange = jest.fn();
const press = (name: string): void => fireEvent.press(screen.getByRole('button', { name }));
const type = (label: string, text: string): void =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(() => onChange.mockClear());

test.each([
  ['digits', '', ' 482 913\n', '482913'],
  ['letters', '', 'k7m - q2x', 'K7MQ2X'],
  ['digits', '111111', '111111482 913', '482913'],
] as const)('a code of %s holding "%s" reads %j as %s', (kind, value, text, code) => {
  const onComplete = jest.fn();
  render(
    <CodeField
      label="Code"
      kind={kind}
      value={value}
      onChange={onChange}
      onComplete={onComplete}
    />,
  );
  type('Code', text);
  expect(onChange).toHaveBeenCalledWith(code);
  expect(onComplete).toHaveBeenCalledWith(code);
});

test('a seventh digit does not send a code again', () => {
  render(<CodeField label="Code" value="482913" onChange={onChange} onComplete={onChange} />);
  type('Code', '4829137');
  expect(onChange).not.toHaveBeenCalled();
});

test('a text field shows its error in place of its hint, and counts past its limit', () => {
  render(
    <TextField
      label="Note"
      value="Coach"
      limit={3}
      hint="Optional"
      error="Too long"
      onChange={onChange}
    />,
  );
  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  expect(screen.queryByText('Optional')).toBeNull();
  expect(screen.getByText('2 too many')).toBeOnTheScreen();
});

test('more fields open for an error and stay open once it is put right', () => {
  const form = (forceOpen: boolean) => (
    <MoreFields forceOpen={forceOpen}>
      <TextField label="Notes" value="" onChange={onChange} />
    </MoreFields>
  );
  render(form(false));
  expect(screen.queryByLabelText('Notes')).toBeNull();
  screen.rerender(form(true));
  screen.rerender(form(false));
  expect(screen.getByLabelText('Notes')).toBeOnTheScreen();
});

test('a long list of options is searched without regard to accents', () => {
  const others = Array.from({ length: 250 }, (_, n) => ({ value: `${n}`, label: `Land ${n}` }));
  const options = [...others, { value: 'TR', label: 'Türkiye' }];
  render(<SelectField label="Country" options={options} value={null} onChange={onChange} />);
  press('Country, Choose');
  type('Search', 'turk');
  fireEvent.press(screen.getByRole('radio', { name: 'Türkiye' }));
  expect(onChange).toHaveBeenCalledWith('TR');
});

test("the calendar's last millisecond of a day is still that day", () => {
  render(<DayField label="Day" value="2027-03-05" onChange={onChange} />, { wrapper: Look });
  press('Day, Fri 5 Mar 2027');
  fireEvent(screen.UNSAFE_getByProps({ mode: 'single' }), 'change', {
    date: new Date(2027, 2, 6, 23, 59, 59, 999),
  });
  expect(onChange).toHaveBeenCalledWith('2027-03-06');
});

describe('a time field', () => {
  beforeEach(() => {
    render(<TimeField label="Starts" value="09:30" onChange={onChange} />, { wrapper: Look });
    press('Starts, 09:30');
  });

  test("reads the dial's hour 24 as midnight", () => {
    fireEvent(screen.UNSAFE_getByProps({ use24HourClock: true }), 'change', {
      hours: 24,
      minutes: 5,
    });
    press('Set 00:05');
    expect(onChange).toHaveBeenCalledWith('00:05');
  });

  test('refuses a typed hour that does not exist', () => {
    press('Type the time');
    type('Hour', '25');
    expect(screen.getByRole('alert')).toHaveTextContent('Use 0 to 23');
    expect(screen.getByRole('button', { name: 'Set time' })).toBeDisabled();
    type('Hour', '7');
    press('Set 07:30');
    expect(onChange).toHaveBeenCalledWith('07:30');
  });
});

test('an unturned zone wheel gives the zone that it shows', () => {
  const options = [{ value: 'Europe/Rome', label: 'Rome' }];
  render(<ZoneField label="Time zone" options={options} value="" onChange={onChange} />);
  press('Time zone, Choose a time zone');
  press('Done');
  expect(onChange).toHaveBeenCalledWith('Europe/Rome');
});
