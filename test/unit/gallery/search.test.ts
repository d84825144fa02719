import { matchesSearch } from '@/services/search';

test.each([
  ['', 'Bowl'],
  ['   ', 'Bowl'],
  ['  MONKEY   saddle ', 'Monkey saddle'],
  ['saddle monkey', 'Monkey saddle'],
  ['eggcrate', 'Egg crate'],
  ['egg\u00a0crate', 'Egg crate'],
  ['plucker', 'Plücker’s conoid'],
  ['PLU\u0308CKER', 'Plücker’s conoid'],
  ["gabriel's", 'Gabriel’s horn'],
  ['gabriels', 'Gabriel’s horn'],
  ['Gauß', 'Gauss'],
  ['ｂｏｗｌ', 'Bowl'],
  ['ЧАША', 'чаша'],
  ['ΚΥΚΛΟΣ', 'κύκλος'],
  ['曲面', '双曲面'],
  ['x³ − 3·x·y²', 'x^3-3xy^2'],
  ['x^2+y^2', 'x² + y²'],
  ['sqrt(pi)', '√(π)'],
])('%j finds %j', (query, text) => {
  expect(matchesSearch(query, [text])).toBe(true);
});

test.each([
  ['monkey hat', 'Monkey saddle'],
  ['x + y', 'y^2+x'],
  ['x+y', 'x-y'],
  ['.+', 'Bowl'],
  ['\\w', 'Bowl'],
])('%j does not find %j', (query, text) => {
  expect(matchesSearch(query, [text])).toBe(false);
});

test('words may come from different texts, but no word spans two', () => {
  expect(matchesSearch('saddle cubic', ['Monkey saddle', 'cubic'])).toBe(true);
  expect(matchesSearch('saddlecubic', ['Monkey saddle', 'cubic'])).toBe(false);
});
