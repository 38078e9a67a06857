import { convertHtmlToText, listLinkTargets } from '../html-text';

test.each([
  ['breaks lines at br and p', '<p>Under\n a stone</p>Wet<br/>Cold', 'Under a stone\nWet\nCold'],
  [
    'puts each table row on a line',
    '<table><tr><td>Air</td><td>8</td></tr><tr><td>Rain</td></tr></table>',
    'Air 8\nRain',
  ],
  [
    'drops scripts, styles and comments',
    '<style>p{}</style><!-- a --><script>f(1<2)</script><b>Toad</b>',
    'Toad',
  ],
  ['decodes entities once', '<b>&scaron;arka &#x1F438; &amp;lt;5</b>', 'šarka 🐸 &lt;5'],
  ['keeps escaped markup as text', '<p>&lt;b&gt;</p>', '<b>'],
  ['keeps plain text unchanged', '<5 cm, <juvenile>\nR&D', '<5 cm, <juvenile>\nR&D'],
])('%s', (_name, html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});

test('lists image and link targets in any quoting', () => {
  const html = `<a href='a.jpg'><IMG SRC=b.jpg></a><img alt="" src="c&amp;d.png">`;
  expect(listLinkTargets(html)).toEqual(['a.jpg', 'b.jpg', 'c&d.png']);
});
