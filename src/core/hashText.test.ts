import { hashText } from './hashText';

it.each([
  ['', 'cbf29ce484222325'],
  ['a', 'af63dc4c8601ec8c'],
  ['foobar', '85944171f73967e8'],
])('hashes %j to the published FNV-1a value', (text, expected) => {
  expect(hashText(text)).toBe(expected);
});
