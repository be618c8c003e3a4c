import { displayPhone, phoneSchema } from '../phone';

test.each([
  '07400 123456',
  '07400.123.456',
  '+44 (0)7400 123456',
  '(+44) 7400 123456',
  '0044 7400-123456',
  '447400123456',
  '\u202a+44\u00a07400\u2011123456\u202c',
])('%s, typed in Britain, is stored as +447400123456', (typed) => {
  expect(phoneSchema('GB').parse(typed)).toBe('+447400123456');
});

test.each([
  ['US', '(213) 373-4253', '+12133734253'],
  ['IT', '02 3661 8300', '+390236618300'],
  ['US', displayPhone('+447400123456'), '+447400123456'],
  ['', '+353 85 012 3456', '+353850123456'],
  ['GB', '  ', ''],
])('in "%s", "%s" is stored as "%s"', (country, typed, stored) => {
  expect(phoneSchema(country).parse(typed)).toBe(stored);
});

test.each(['12', '+07400123456', '4.474E+11', '07400 12345', 'ring 07400 123456', '+'])(
  '%s is refused',
  (typed) => {
    const { error } = phoneSchema('GB').safeParse(typed);
    expect(error.issues).toMatchObject([{ message: 'Check phone number' }]);
  },
);
