import { readKmlText } from '../../../../test/support/imports';
import { buildKml, buildPoint } from '../../../../test/support/kml';

function nestFolders(count: number) {
  return `<kml>${'<Folder>'.repeat(count)}${'</Folder>'.repeat(count)}</kml>`;
}

test('refuses a file that is cut at any character as truncated', async () => {
  const xml = buildKml(
    `<!-- a > b -->${buildPoint('A &amp; B', '<description x="a>b"><![CDATA[<b>x</b>]]></description>')}`,
  );
  for (let length = 1; length < xml.length; length += 1) {
    await expect(readKmlText(xml.slice(0, length))).rejects.toThrow('import.truncatedXml');
  }
});

test.each([
  ['a mismatched tag', '<name>A</Name>'],
  ['an unclosed element', '<Folder></Document>'],
  ['an unquoted attribute', '<Folder id=a></Folder>'],
  ['a bare ampersand', '<name>A & B</name>'],
  ['a bare less-than sign', '<name>1 < 2</name>'],
  ['a DOCTYPE inside the root', '<!DOCTYPE kml>'],
  ['a name that the parser reserves', '<Placemark><__proto__/></Placemark>'],
  ['a reserved name in a folder property', '<name><__proto__/></name><Placemark/>'],
])('refuses %s and names its line', async (_name, content) => {
  await expect(readKmlText(buildKml(content))).rejects.toThrow('import.malformedXml {"line":3}');
});

test('refuses a second root element', async () => {
  await expect(readKmlText('<kml/>\n<kml/>')).rejects.toThrow('import.malformedXml {"line":2}');
});

test.each([
  ['GPX', '<?xml version="1.0"?><gpx version="1.1"/>'],
  ['HTML', '<!DOCTYPE html><html><br></html>'],
  ['HTML with a lower-case doctype', '<!doctype html><html></html>'],
])('refuses %s as not KML', async (_name, xml) => {
  await expect(readKmlText(xml)).rejects.toThrow('import.notKml');
});

test('refuses a DOCTYPE that declares an entity', async () => {
  const xml = '<!DOCTYPE kml [<!ENTITY a "aaaa">]><kml>&a;</kml>';
  await expect(readKmlText(xml)).rejects.toThrow('import.entityDeclaration');
});

test.each(['<!DOCTYPE kml>', '<!DOCTYPE kml [<!ELEMENT kml ANY>]>'])(
  'accepts %s',
  async (doctype) => {
    const { groups } = await readKmlText(`${doctype}<kml>${buildPoint('A')}</kml>`);
    expect(groups.points.finds).toHaveLength(1);
  },
);

test('accepts 100 levels of nesting', async () => {
  await expect(readKmlText(nestFolders(99))).resolves.toMatchObject({ skippedCount: 0 });
});

test('refuses 101 levels of nesting', async () => {
  await expect(readKmlText(nestFolders(100))).rejects.toThrow('import.nestingTooDeep');
});

test('finds no placemark in a comment or a CDATA section', async () => {
  const point = buildPoint('A');
  const xml = buildKml(`<!--${point}--><description><![CDATA[${point}]]></description>`);
  expect((await readKmlText(xml)).groups.points.finds).toEqual([]);
});

test('keeps the order of placemarks across parser batches', async () => {
  const names = Array.from({ length: 1000 }, (_, index) => `P${index + 1}`);
  const { groups } = await readKmlText(buildKml(names.map((name) => buildPoint(name)).join('')));
  expect(groups.points.finds.map(({ placemark }) => placemark)).toEqual(
    names.map((name, index) => ({ name, ordinal: index + 1 })),
  );
});
