import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { eraseCachedFiles } from '../cached-files';
import { shareFile } from '../sharing';

// Files go to the file system in memory that expo-file-system ships for tests.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const share = (text) => shareFile({ name: 'itinerary.ics', mimeType: 'text/calendar', text });

test('the share sheet gets a file of that name and type, with only the latest text', async () => {
  const shared = [];
  jest.mocked(shareAsync).mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    shared.push([file.name, mimeType, await file.text()]);
  });
  await share('Dîner at the Café de Paris');
  await share('Race');
  expect(shared).toEqual([
    ['itinerary.ics', 'text/calendar', 'Dîner at the Café de Paris'],
    ['itinerary.ics', 'text/calendar', 'Race'],
  ]);
});

test('a failure to share reaches the caller', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No app can take this file'));
  await expect(share('Race')).rejects.toThrow('No app can take this file');
});

test('files that were shared or picked can be erased, and the rest of the cache stays', async () => {
  const picked = new File(Paths.cache, 'DocumentPicker', 'guests.xlsx');
  const font = new File(Paths.cache, 'Manrope.ttf');
  for (const file of [picked, font]) file.create({ intermediates: true });
  jest.mocked(shareAsync).mockResolvedValue();
  await share('Race');
  const shared = new File(jest.mocked(shareAsync).mock.lastCall[0]);

  await eraseCachedFiles();
  await eraseCachedFiles();
  expect([shared, picked, font].map(({ exists }) => exists)).toEqual([false, false, true]);
});
