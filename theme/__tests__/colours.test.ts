import { palettes } from '../colours';

function luminance(hex: string): number {
  const linear = (start: number): number => {
    const share = parseInt(hex.slice(start, start + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

function contrast(ink: string, ground: string): number {
  const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(palettes))('%s', (_scheme, surfaces) => {
  test.each(Object.entries(surfaces))('every tone reads on the %s surface', (_name, palette) => {
    const { text, quiet, accent, alarm, ground, well, deepWell, alarmWash } = palette;
    const faint = [text, quiet, accent, alarm].flatMap((ink) =>
      [ground, well, deepWell, alarmWash]
        .filter((behind) => !(contrast(ink, behind) >= 4.5))
        .map((behind) => `${ink} on ${behind}`),
    );
    expect(faint).toEqual([]);
  });
});
