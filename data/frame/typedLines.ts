import type { Description } from './command';

/** Each field's label, and how to word its value if it is not text already. */
type Wording<Fields> = {
  [Name in keyof Fields]: [label: string, word?: (value: NonNullable<Fields[Name]>) => string];
};

export function typedLines<Fields extends object>(
  fields: Partial<Fields>,
  wording: Wording<Fields>,
): Description['typed'] {
  return (Object.keys(wording) as (keyof Fields)[]).flatMap((name) => {
    const value: Fields[keyof Fields] | undefined = fields[name];
    const [label, word = String] = wording[name];
    return value === undefined ? [] : { label, text: value === null ? '' : word(value) };
  });
}
