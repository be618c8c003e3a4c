import { pick, range, uniq } from 'es-toolkit';

import { noDetails } from '@/data/people/details';

import { june, userNamed } from '../samples';

/** Thrown when the trip has nothing of the kind that a gesture needs. */
export const NOTHING_TO_PICK = new Error('There is nothing to pick');

/** Few, so that people get added twice and merged. The first five have phones. */
export const NAMES = ['Niamh', 'Mira', 'Tom', 'Ola', 'Zoe', 'Ben', 'Cara', 'Dev', 'Eli', 'Fay'];

/** The same seed gives the same choices. */
export function diceFrom(seed) {
  let state = seed;
  const int = (least, most) =>
    least + (((state = (state * 48_271) % 2_147_483_647) >> 4) % (most - least + 1));
  function of(choices) {
    if (choices.length === 0) throw NOTHING_TO_PICK;
    return choices[int(0, choices.length - 1)];
  }
  return {
    int,
    of,
    flip: () => of([true, false]),
    few: (make) => uniq(range(int(1, 3)).map(() => make())),
  };
}

/** The choices of someone who is looking at these records. */
export function chooser(dice, records, me) {
  const { int, of, flip, few } = dice;
  const one = (kind, test = () => true) => of(Object.values(records[kind]).filter(test));
  const id = (kind, test) => one(kind, test).id;
  const keys = ['member', 'group', 'package'].flatMap((kind) =>
    Object.keys(records[kind]).map((each) => `${kind}:${each}`),
  );

  /** Some of the changes, as an editor sends them. */
  function changing(before, changes) {
    const to = pick(
      changes,
      few(() => of(Object.keys(changes))),
    );
    return { from: pick(before, Object.keys(to)), to };
  }

  return {
    ...dice,
    records,
    me,
    one,
    id,
    changing,
    edit: (record, changes) => ({ id: record.id, ...changing(record, changes) }),
    people: () => few(() => id('member')),
    audience: () => (flip() ? ['all'] : few(() => of(keys))),
    day: () => `2027-06-0${int(3, 7)}`,
    time: () => june(int(3, 7), `${int(10, 22)}:00`),
    text: () => `Gate ${int(1, 99)}`,
    person: (name = of(NAMES)) => ({
      ...noDetails,
      name,
      email: flip() ? userNamed(name).email : '',
    }),
  };
}
