/** "1 day", "3 days", or with its own plural, "2 people". */
export const countOf = (count: number, one: string, many: string = `${one}s`): string =>
  `${count.toLocaleString('en-GB')} ${count === 1 ? one : many}`;

export const countOfPeople = (count: number): string => countOf(count, 'person', 'people');
