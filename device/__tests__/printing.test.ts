import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharePdf } from '../printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet gets the latest PDF, on A4 and under the document’s name', async () => {
  const shared = [];
  jest.mocked(printToFileAsync).mockImplementation(async ({ html, width }) => {
    const file = new File(Paths.cache, `${width}.pdf`);
    file.create();
    file.write(`${html} ${width}`);
    return file;
  });
  jest
    .mocked(shareAsync)
    .mockImplementation(
      async (uri) => void shared.push([new File(uri).name, await new File(uri).text()]),
    );

  await sharePdf({ name: 'Rooming', html: 'first', isWide: false });
  await sharePdf({ name: 'Rooming', html: 'second', isWide: true });
  expect(shared).toEqual([
    ['Rooming.pdf', 'first 595'],
    ['Rooming.pdf', 'second 842'],
  ]);
});

test('the PDF does not inherit the Android font scale', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create();
  jest.mocked(printToFileAsync).mockResolvedValue(printedFile);

  await sharePdf({ name: 'Rooming', html: '', isWide: false });
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});
