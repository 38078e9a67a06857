import fs from 'node:fs';
import path from 'node:path';

import { ENGLISH } from '../locales/en';
import { SERBIAN_CYRILLIC } from '../locales/sr';

const PLURAL_SUFFIX = /_(one|few|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const KEY = /(?<=['"`])[a-z]+\.(?:[\w.]|\$\{.*?\})+(?=['"`])/g;
/** The dotted strings in domain/ are error codes. */
const SKIPPED_SOURCE = /__tests__|^domain/;
const SOURCE_PATH = path.resolve(__dirname, '../..');

function flattenTexts(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const englishTexts = new Map(flattenTexts(ENGLISH));
const serbianTexts = new Map(flattenTexts(SERBIAN_CYRILLIC));

function listKeysWhere(
  texts: Map<string, string>,
  isMatch: (text: string, key: string) => boolean,
) {
  return [...texts].filter(([key, text]) => isMatch(text, key)).map(([key]) => key);
}

/** Returns a pattern per dotted string in src/. A `${…}` in it matches any part of a key. */
function listKeyPatterns() {
  return fs
    .readdirSync(SOURCE_PATH, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name) && !SKIPPED_SOURCE.test(name))
    .flatMap((name) => fs.readFileSync(path.join(SOURCE_PATH, name), 'utf8').match(KEY) ?? [])
    .map((key) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '.+')}$`));
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(PLACEHOLDER))].sort().join();
}

it('has a Serbian text for every English key, with a "few" form for every plural', () => {
  const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
    key.endsWith('_other') ? [key, key.replace(PLURAL_SUFFIX, '_few')] : [key],
  );

  expect([...serbianTexts.keys()].sort()).toEqual(expectedKeys.sort());
});

it('has a "one" and an "other" form for every English plural', () => {
  const isIncomplete = (_text: string, key: string) =>
    !['_one', '_other'].every((suffix) => englishTexts.has(key.replace(PLURAL_SUFFIX, suffix)));

  expect(listKeysWhere(englishTexts, isIncomplete)).toEqual([]);
});

// The Serbian "one" form also serves 21 and 101, so it needs the count where English may omit it.
it('gives every Serbian form the placeholders of the English "other" form', () => {
  const hasOtherPlaceholders = (text: string, key: string) =>
    listPlaceholders(text) !==
    listPlaceholders(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')));

  expect(listKeysWhere(serbianTexts, hasOtherPlaceholders)).toEqual([]);
});

it('has no key that the source never names', () => {
  const patterns = listKeyPatterns();
  // Error keys are derived from the error codes, which the compiler checks.
  const isUnused = (_text: string, key: string) =>
    !key.includes('.errors.') &&
    !patterns.some((pattern) => pattern.test(key.replace(PLURAL_SUFFIX, '')));

  expect(listKeysWhere(englishTexts, isUnused)).toEqual([]);
});

it('has no empty text', () => {
  const isEmpty = (text: string) => text.trim() === '';

  expect([
    ...listKeysWhere(englishTexts, isEmpty),
    ...listKeysWhere(serbianTexts, isEmpty),
  ]).toEqual([]);
});

it('has no Latin look-alike letter inside a Cyrillic word', () => {
  const mixedScripts = /\p{Script=Cyrillic}\p{Script=Latin}|\p{Script=Latin}\p{Script=Cyrillic}/u;

  expect(listKeysWhere(serbianTexts, (text) => mixedScripts.test(text))).toEqual([]);
});

it('uses only the Cyrillic letters of the Serbian alphabet', () => {
  const foreignLetter = /(?![а-ик-шђјљњћџ])\p{Script=Cyrillic}/iu;

  expect(listKeysWhere(serbianTexts, (text) => foreignLetter.test(text))).toEqual([]);
});
