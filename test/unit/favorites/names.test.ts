import { asName, nameError, uniqueName } from '@/services/favorites/names';

const TOO_LONG = 'A name can have at most 40 characters';

test.each(['', '   ', '\n\t', '\u00A0\u3000', '\u200B', '\u200D \u200F', '\u0000'])(
  '%j is no name',
  (typed) => expect(nameError(typed)).toBe('Type a name'),
);

describe.each([
  ['a letter', 'a'],
  ['a Chinese character', '圆'],
  ['a letter with two accents', 'q\u0323\u0307'],
  ['a Devanagari syllable', 'कि'],
  ['a flag', '🇧🇷'],
  ['a family', '👨‍👩‍👧‍👦'],
  ['a thumb with a skin tone', '👍🏽'],
])('%s', (_what, character) => {
  const full = character.repeat(40);

  test('counts as one character', () => {
    expect([character, full, full + character].map(nameError)).toEqual([null, null, TOO_LONG]);
  });

  test('is never cut in two', () => {
    expect(uniqueName(full, new Set([full]))).toBe(`${character.repeat(36)} (2)`);
    expect(asName(full)).toBe(full);
    expect(asName(full + character)).toBe(`${character.repeat(39)}…`);
  });
});

test('accents piled on one letter are refused', () => {
  expect(nameError('q' + '\u0307'.repeat(5000))).toBe(TOO_LONG);
});

test('copies of a long name stay unique and within 40 characters', () => {
  const taken = new Set<string>();
  for (let copy = 1; copy <= 120; copy++) taken.add(uniqueName('n'.repeat(40), taken));
  expect([...taken].map(({ length }) => length)).toEqual(Array(120).fill(40));
  expect([...taken].at(-1)).toBe(`${'n'.repeat(34)} (120)`);
});

test.each(['Cafe\u0301 wave', '  Café \n wave ', 'Café\u00A0wave\u200B'])(
  '%j is the same name as its clean spelling',
  (typed) => expect(uniqueName(typed, new Set(['Café wave']))).toBe('Café wave (2)'),
);
