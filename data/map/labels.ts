export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = Point & Size;

/** A dot on the screen, with the size of its label. */
export type Dot = Point & { radius: number; label: Size };

const GAP = 3;
/** How much further out a label sits when it is not level with its dot, to leave room for a line. */
const REACH = 14;
const ROWS = [0, -1, 1, -2, 2, -3, 3];

export const boxOfDot = ({ x, y, radius }: Dot): Box => ({
  x: x - radius,
  y: y - radius,
  width: radius * 2,
  height: radius * 2,
});

export const overlaps = (one: Box, other: Box): boolean =>
  one.x < other.x + other.width &&
  other.x < one.x + one.width &&
  one.y < other.y + other.height &&
  other.y < one.y + one.height;

export const isWithin = ({ x, y, width, height }: Box, view: Size): boolean =>
  x >= 0 && y >= 0 && x + width <= view.width && y + height <= view.height;

/** The spaces to the right and left of a dot, some rows above or below it. */
export function spacesBeside({ x, y, radius, label }: Dot, row = 0, reach = 0): Box[] {
  const out = radius + GAP + reach;
  const top = y - label.height / 2 + row * (label.height + GAP);
  return [x + out, x - out - label.width].map((left) => ({ x: left, y: top, ...label }));
}

const spaceInLine = ({ x, y, label }: Dot, row: number): Box => ({
  x: x - label.width / 2,
  y: y - label.height / 2 + row * (label.height + GAP),
  ...label,
});

export const firstFree = (spaces: Box[], view: Size, taken: Box[]): Box | undefined =>
  spaces.find((space) => isWithin(space, view) && !taken.some((box) => overlaps(box, space)));

/** Gives each dot in turn the nearest free space for its label, or none if it is hemmed in. */
export function placeLabels(dots: Dot[], view: Size, covered: Box[]): (Box | undefined)[] {
  const taken = [...covered, ...dots.map(boxOfDot)];
  return dots.map((dot) => {
    if (!overlaps(boxOfDot(dot), { x: 0, y: 0, ...view })) return undefined;
    const spaces = [
      ...spacesBeside(dot),
      ...ROWS.flatMap((row) => spacesBeside(dot, row, REACH)),
      ...ROWS.map((row) => spaceInLine(dot, row)),
    ];
    const space = firstFree(spaces, view, taken);
    if (space) taken.push(space);
    return space;
  });
}
