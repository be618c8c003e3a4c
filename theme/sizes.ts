export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24 } as const;

export const corner = { tag: 6, control: 12, card: 14, hero: 20, sheet: 24, round: 999 } as const;

export const size = {
  /** The smallest thing that a thumb is asked to hit. */
  touch: 44,
  control: 48,
  /** The app's width in a wide window. */
  column: 480,
} as const;
