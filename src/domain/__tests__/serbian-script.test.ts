import { transliterateToLatin } from '../serbian-script';

it('converts the whole alphabet', () => {
  expect(transliterateToLatin('абвгдђежзијклљмнњопрстћуфхцчџш')).toBe(
    'abvgdđežzijklljmnnjoprstćufhcčdžš',
  );
});

it('capitalizes only the first letter of a digraph', () => {
  expect(transliterateToLatin('Љиг, Њива, Џеп')).toBe('Ljig, Njiva, Džep');
});

it('leaves other characters unchanged', () => {
  expect(transliterateToLatin('GPS {{count}} ±4 m, я')).toBe('GPS {{count}} ±4 m, я');
});
