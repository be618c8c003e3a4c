const countFormat = new Intl.NumberFormat('en-GB');

/** "1 day", "3 days", or with its own plural, "2 people". */
export const countOf = (count: number, one: string, many: string = `${one}s`): string =>
  `${countFormat.format(count)} ${count === 1 ? one : many}`;

export const countOfPeople = (count: number): string => countOf(count, 'person', 'people');
