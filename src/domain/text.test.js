import { createFileName, createSearch, listUniqueTexts } from './text';

test.each([
  ['Łódź ratownicza', 'lodz'],
  ['Lodz', 'ŁÓDŹ'],
  ['KR 4F215', 'kr4f'],
  ['KR4F215', 'kr 4f'],
  ['561[S]21', '[s]'],
  ['GBA 2,5/24', '2,5/24'],
])('finds "%s" by the query "%s"', (text, query) => {
  expect(createSearch([text, 'other'], (item) => [item])(query)).toEqual([text]);
});

test('does not match a query that spans two fields', () => {
  expect(createSearch([['ab', 'cd']], (fields) => fields)('bc')).toEqual([]);
});

test('keeps the first spelling of texts that differ in case', () => {
  expect(listUniqueTexts(['Service', 'SERVICE ', 'Pump test'])).toEqual(['Service', 'Pump test']);
});

test.each([
  ['561[S]21', 'watchroom-561-S-21.pdf'],
  ['GBA 2,5/24', 'watchroom-GBA-2-5-24.pdf'],
  ['../Łódź', 'watchroom-Łódź.pdf'],
  ['???', 'watchroom.pdf'],
])('creates a file name from "%s"', (text, expectedName) => {
  expect(createFileName([text], 'pdf')).toBe(expectedName);
});
