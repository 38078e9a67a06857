import { foldSearchText, sanitizeOptionalText, sanitizeText, splitSearchTerms } from '../text';

describe('sanitizeText', () => {
  it('removes the characters that XML 1.0 forbids', () => {
    expect(sanitizeText('a\u0000b\u001bc\ufffed\ud800e')).toBe('abcde');
  });

  it('keeps tabs, emoji, markup and both scripts', () => {
    const text = 'Жаба\tžaba 🐸 <b>&]]>';

    expect(sanitizeText(text)).toBe(text);
  });

  it('converts line ends to LF', () => {
    expect(sanitizeText('a\r\nb\rc')).toBe('a\nb\nc');
  });

  it('trims the space that a removed character exposes', () => {
    expect(sanitizeText('\u0000 pond \u0001')).toBe('pond');
  });
});

it('treats optional text that is blank as absent', () => {
  expect(sanitizeOptionalText(' \n\u0000')).toBeNull();
});

it.each([
  ['Жаба', 'zaba'],
  ['ŽABA', 'zaba'],
  ['Ђетиња', 'djetinja'],
  ['Đetinja', 'djetinja'],
  ['ćčšdž', 'ccsdz'],
])('folds %s to %s for search', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

it('splits a query at any white space', () => {
  expect(splitSearchTerms('  Sal\tсал ')).toEqual(['sal', 'sal']);
});
