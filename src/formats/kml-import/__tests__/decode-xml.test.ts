import { decodeXml } from '../decode-xml';

function declareEncoding(encoding: string, textBytes: number[]) {
  return Buffer.concat([
    Buffer.from(`<?xml version="1.0" encoding="${encoding}"?><kml>`),
    Buffer.from(textBytes),
    Buffer.from('</kml>'),
  ]);
}

test.each([
  ['windows-1250', [0xd0, 0x9a, 0xe6], 'Đšć'],
  ['Windows-1251', [0x80, 0xe0], 'Ђа'],
  ['ISO-8859-1', [0xfc], 'ü'],
  ['utf-8', [0xd0, 0x96], 'Ж'],
])('decodes the declared encoding %s', (encoding, textBytes, expectedText) => {
  expect(decodeXml(declareEncoding(encoding, textBytes))).toContain(`<kml>${expectedText}</kml>`);
});

test('defaults to UTF-8 without a declaration', () => {
  expect(decodeXml(Buffer.from('<kml>Шарка</kml>'))).toBe('<kml>Шарка</kml>');
});

test.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-16LE', (text) => Buffer.from(text, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(text, 'utf16le').swap16()],
])('a %s BOM overrides the declaration', (_name, encodeText) => {
  const xml = '<?xml version="1.0" encoding="windows-1250"?><kml>Шарка</kml>';
  expect(decodeXml(encodeText(`\uFEFF${xml}`))).toBe(xml);
});

test.each([
  ['UTF-8', [0xfc, 0x20]],
  ['UTF-16', [0x61, 0x62]],
])('refuses bytes that are not in the declared %s', (encoding, textBytes) => {
  expect(() => decodeXml(declareEncoding(encoding, textBytes))).toThrow('import.encodingMismatch');
});

test('names an encoding that it does not support', () => {
  expect(() => decodeXml(declareEncoding('EBCDIC', []))).toThrow(
    'import.unsupportedEncoding {"encoding":"EBCDIC"}',
  );
});

test('does not blame the encoding for a file that ends inside a character', () => {
  expect(decodeXml(Buffer.from('<kml>Ж').subarray(0, -1))).toBe('<kml>');
});

test.each([
  ['an empty file', []],
  ['a JPEG', [0xff, 0xd8, 0xff, 0xe0]],
])('refuses %s as not KML', (_name, bytes) => {
  expect(() => decodeXml(Uint8Array.from(bytes))).toThrow('import.notKml');
});
