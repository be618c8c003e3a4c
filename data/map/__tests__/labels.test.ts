import { boxOfDot, isWithin, overlaps, placeLabels } from '../labels';
import { distanceWords, scaleMetres } from '../scale';

const view = { width: 390, height: 400 };
const dot = (x: number, y: number) => ({ x, y, radius: 9, label: { width: 120, height: 24 } });

test('crowded labels cover neither each other, nor a pin, nor a button', () => {
  const dots = [dot(200, 200), dot(200, 200), dot(203, 198), dot(196, 206), dot(385, 200)];
  const button = { x: 300, y: 100, width: 90, height: 80 };
  const labels = placeLabels(dots, view, [button]);

  for (const label of labels) {
    const others = [...labels.filter((other) => other !== label), ...dots.map(boxOfDot), button];
    expect(isWithin(label, view)).toBe(true);
    expect(others.filter((other) => overlaps(label, other))).toEqual([]);
  }
});

test('when room runs out, the first pins keep their labels', () => {
  const labels = placeLabels(Array(30).fill(dot(200, 200)), view, []);

  expect(labels[0]).toBeDefined();
  expect(labels[29]).toBeUndefined();
});

test.each([
  [0.6, '50 m'],
  [11, '500 m'],
  [25, '2 km'],
  [15_000, '1,000 km'],
])('at %d metres to a point, the scale reads %s', (metresPerPoint, words) => {
  expect(distanceWords(scaleMetres(metresPerPoint))).toBe(words);
});

test('a label with no room on either side goes above its dot', () => {
  const dot = { x: 60, y: 100, radius: 9, label: { width: 100, height: 24 } };
  expect(placeLabels([dot], { width: 120, height: 200 }, [])).toEqual([
    { x: 10, y: 61, ...dot.label },
  ]);
});
