import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folder = mkdtempSync(path.join(tmpdir(), 'guest-list-'));
afterAll(() => rmSync(folder, { recursive: true }));

function check(text) {
  const file = path.join(folder, 'guests.csv');
  writeFileSync(file, text);
  const trip = ['--country', 'GB', '--from', '2027-03-05', '--to', '2027-03-08'];
  return spawnSync('npm', ['run', '-s', 'guest-list', '--', file, ...trip], { encoding: 'utf8' });
}

test('prints the people, one problem for each bad row, and the unused columns', () => {
  const { status, stdout } = check(
    'Name,Email,Phone,Shirt\nMira Holt,,020 7946 0021,M\nTom,t,12,L',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    people: [{ name: 'Mira Holt', email: null, phone: '+442079460021' }],
    problems: [{ row: 3, message: expect.stringMatching(/^Check e-mail.*Check phone number/) }],
    unusedColumns: ['Shirt'],
  });
});

test('refuses a file that is no guest list', () => {
  expect(check('Item,Price\nScarf,12')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('No column of names'),
  });
});
