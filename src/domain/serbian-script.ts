const CYRILLIC_ALPHABET = [...'абвгдђежзијклљмнњопрстћуфхцчџш'];
const LATIN_ALPHABET = 'a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š'.split(' ');

const LATIN_BY_CYRILLIC = new Map(
  CYRILLIC_ALPHABET.flatMap((cyrillic, index): [string, string][] => {
    const latin = LATIN_ALPHABET[index] ?? cyrillic;
    return [
      [cyrillic, latin],
      [cyrillic.toUpperCase(), latin.charAt(0).toUpperCase() + latin.slice(1)],
    ];
  }),
);

/** Converts Serbian Cyrillic letters to Serbian Latin. Other characters are unchanged. */
export function transliterateToLatin(text: string): string {
  return text.replace(/[\u0400-\u045f]/g, (letter) => LATIN_BY_CYRILLIC.get(letter) ?? letter);
}
