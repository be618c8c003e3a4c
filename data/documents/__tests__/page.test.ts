import { fileNameFrom, printable, printedTable, printedTallies } from '../page';

const NAME = '<b>Sam</b> & "Jo"';

test('markup in any part of a document stays text', () => {
  const page = printable(
    { eyebrow: NAME, title: NAME, detail: NAME },
    printedTallies([{ value: NAME, label: NAME }]),
    printedTable([NAME], [[NAME], [0]]),
  );
  expect(page.html).not.toContain('<b>Sam');
  expect(page.html.split('&lt;b&gt;Sam&lt;/b&gt; &amp; &quot;Jo&quot;')).toHaveLength(8);
  expect(page.html).toContain('<td>0</td>');
});

test('a file’s name keeps accents, and can be no path', () => {
  expect(fileNameFrom('Rooming list', '../Hôtel: A/B?')).toBe('Rooming list - Hôtel A B');
});
