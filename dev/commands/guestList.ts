import { attempt, groupBy, mapValues, omit } from 'es-toolkit';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { isRefusal, refusalFor } from '@/data/frame/refusal';
import { filledColumns, guessLayout, hasNames, likeliestSheet } from '@/data/lists/reading/layout';
import { refuseFileSize } from '@/data/lists/reading/limits';
import { readPeople, type RowProblem } from '@/data/lists/reading/people';
import { listEncodingOptions, readSheets } from '@/data/lists/reading/sheets';
import { opening } from '@/data/text/opening';
import { daySchema } from '@/data/time/day';
import { isCountryCode } from '@/data/trips/countries';

const USAGE =
  'Usage: npm run -s guest-list -- FILE --country GB --from 2027-03-05 --to 2027-03-08 [--sheet NAME] [--encoding NAME]';

const argumentsSchema = z
  .object({
    files: z.tuple([z.string('Name one file')], 'Name one file'),
    country: z
      .string('Give --country')
      .toUpperCase()
      .refine(isCountryCode, '--country takes a code such as GB'),
    from: daySchema('--from takes a date such as 2027-03-05'),
    to: daySchema('--to takes a date such as 2027-03-08'),
    sheet: z.string().optional(),
    encoding: z.string().optional(),
  })
  .refine(({ from, to }) => from <= to, '--to is before --from');

function readArguments(): z.infer<typeof argumentsSchema> {
  const text = { type: 'string' } as const;
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { country: text, from: text, to: text, sheet: text, encoding: text },
  });
  const { data, error } = argumentsSchema.safeParse({ ...values, files });
  if (error) throw new Error(`${refusalFor(error).refusal}\n${USAGE}`);
  return data;
}

const sentence = ({ message, written, reason }: RowProblem): string =>
  `${message}${written && ` (${opening(written)})`}. ${reason}`;

function readList(): object {
  const { files, country, from, to, sheet: sheetName, encoding } = readArguments();
  // npm runs scripts from the project's root, wherever it was called.
  const file = path.resolve(process.env.INIT_CWD ?? '', files[0]);
  const tooLarge = refuseFileSize(statSync(file).size);
  if (tooLarge) throw new Error(tooLarge.refusal);
  const bytes = readFileSync(file);
  const decodings = listEncodingOptions(bytes);
  const selected = decodings.find((decoding) => decoding.encoding === encoding);
  if (encoding && !selected) throw new Error('--encoding takes a name from doubtfulAccents');
  const sheets = readSheets(selected?.text ?? bytes);
  if (isRefusal(sheets)) throw new Error(sheets.refusal);

  const sheet = sheetName ? sheets.find(({ name }) => name === sheetName) : likeliestSheet(sheets);
  if (!sheet) throw new Error(`This file has no sheet called “${sheetName}”`);
  const layout = guessLayout(sheet);
  if (!hasNames(layout)) throw new Error('No column of names was found. Head one “Name”.');

  const { people, problems } = readPeople(sheet, layout, {
    homeCountry: country,
    startDate: from,
    endDate: to,
  });
  return {
    people: people.map(({ phoneE164: phone, emergencyPhoneE164: emergencyPhone, ...person }) =>
      mapValues(
        {
          ...person,
          phone,
          emergencyPhone,
          flights: person.flights.map(({ number, date }) => ({ number, date })),
        },
        (value) => value || null,
      ),
    ),
    problems: Object.entries(groupBy(problems, ({ row }) => row)).map(([row, faults]) => ({
      row: Number(row),
      fields: faults.map(({ field }) => field),
      message: faults.map(sentence).join(' '),
    })),
    unusedColumns: filledColumns(sheet, layout)
      .filter(({ field }) => !field)
      .map(({ heading }) => heading),
    doubtfulAccents: decodings.map((decoding) => omit(decoding, ['label', 'text'])),
  };
}

const [error, list] = attempt<object, Error>(readList);
if (error) {
  console.error(error.message);
  process.exitCode = 1;
} else {
  console.log(JSON.stringify(list, null, 2));
}
