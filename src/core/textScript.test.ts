import { computeLineHeight, isRightToLeft } from './textScript';

it.each([
  ['يا قمر', true],
  ['(2) שלום', true],
  ['Hello يا قمر', false],
  ['夜明け', false],
  ['…', false],
])('reports the direction of "%s" from its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

it.each([
  ['Harbour', 24],
  ['夜明け', 26],
  ['تمهّل', 32],
  ['น้ำขึ้น', 32],
  ['ख़ुशबू', 32],
  ['Mặt trời', 32],
])('gives "%s" at 20 sp a line height of %d', (text, expectedHeight) => {
  expect(computeLineHeight(text, 20)).toBe(expectedHeight);
});
