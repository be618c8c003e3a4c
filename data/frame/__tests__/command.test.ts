import { mergeDecisions } from '../command';

test('mergeDecisions keeps the deliveries of each decision', () => {
  const [first, second] = [{ title: 'First' }, { title: 'Second' }];
  const { deliveries } = mergeDecisions({ deliveries: [first] }, {}, { deliveries: [second] });
  expect(deliveries).toEqual([first, second]);
});
