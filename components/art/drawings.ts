export type ArtName = 'track' | 'pitch' | 'circuit' | 'court' | 'green' | 'oval';

type Drawing = { transform: string; lines: string[]; dashed?: string };

/** Drawings may run off the top and right of this frame, never off the left or the bottom. */
export const artFrame = { width: 220, height: 180 } as const;

const ellipse = (x: number, y: number, across: number, down: number = across): string =>
  `M${x - across} ${y}a${across} ${down} 0 1 0 ${2 * across} 0a${across} ${down} 0 1 0 ${-2 * across} 0Z`;

/** One line of a running track: a bend around the origin, between two straights. */
export const trackLine = (radius: number, straight: number): string =>
  `M${straight} ${-radius}H0A${radius} ${radius} 0 0 0 0 ${radius}H${straight}`;

/** A line through three hairpins, at a distance from the middle of the road. */
const circuitLine = (out: number): string =>
  [
    `M240 ${-out}H28`,
    `A${28 + out} ${28 + out} 0 0 0 28 ${56 + out}H62`,
    `A${18 - out} ${18 - out} 0 0 1 62 ${92 - out}H40`,
    `A${20 + out} ${20 + out} 0 0 0 40 ${132 + out}H240`,
  ].join('');

export const drawings: Record<ArtName, Drawing> = {
  track: {
    transform: 'translate(200 50)',
    lines: [48, 69, 90, 111].map((radius) => trackLine(radius, 30)),
  },
  pitch: {
    transform: 'translate(142 158) rotate(-24)',
    lines: [
      'M220 0H0V-140H220',
      'M0 -28H34V-112H0',
      'M0 -51H12V-89H0',
      'M34 -55A19 19 0 0 0 34 -85',
      'M0 -7A7 7 0 0 1 7 0M0 -133A7 7 0 0 0 7 -140',
      'M100 0V-140',
      ellipse(100, -70, 21),
      ellipse(23, -70, 0.8),
    ],
  },
  circuit: {
    transform: 'translate(78 34) rotate(-22)',
    lines: [circuitLine(-9), circuitLine(9), 'M78 123V141M82 123V141'],
    dashed: circuitLine(0),
  },
  court: {
    transform: 'translate(146 158) rotate(-38)',
    lines: [
      'M0 0H200V-96H0Z',
      'M0 -12H200M0 -84H200',
      'M46 -12V-84M154 -12V-84M46 -48H154',
      'M0 -48H4',
      'M100 7V-103',
      ellipse(100, -105, 2),
    ],
  },
  green: {
    transform: 'translate(166 74)',
    lines: [
      'M-38 -6C-44 -34 -16 -48 8 -42S52 -44 60 -14S44 46 16 42C-4 39 -6 28 -18 20S-35 6 -38 -6Z',
      'M70 -62C40 -70 30 -58 8 -61C-30 -66 -64 -44 -56 -3C-52 17 -41 27 -28 35S-10 57 14 61S60 54 70 44',
      'M0 -82C-50 -86 -85 -50 -74 1C-68 28 -54 40 -39 50S-16 75 11 80S58 77 70 70',
      'M-8 6V-34L13 -26.5L-8 -19',
      ellipse(-8, 7, 6, 2.5),
    ],
  },
  oval: {
    transform: 'translate(146 56) rotate(32)',
    lines: [
      ellipse(0, 0, 92, 80),
      ellipse(0, 0, 84, 72),
      'M-26 -7H26V7H-26Z',
      'M-19 -11V11M19 -11V11',
    ],
    dashed: 'M-18 -44H18A44 44 0 0 1 18 44H-18A44 44 0 0 1 -18 -44Z',
  },
};
