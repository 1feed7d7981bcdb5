import { computeRowCenter, countMountedRows, findBlockAtOffset } from './listGeometry';

const heights = {
  blocks: new Map([
    [0, 1500],
    [1, 1600],
  ]),
  rows: new Map([
    [32, 44],
    [33, 60],
  ]),
};

it('adds the earlier blocks and rows to the centre of a row', () => {
  expect(computeRowCenter(heights, 33)).toBe(1574);
});

it('has no centre for a row that is not measured', () => {
  expect(computeRowCenter(heights, 34)).toBeNull();
});

it.each([
  [1499, 0],
  [1500, 1],
  [9000, 1],
])('finds the offset %d in block %d', (offset, expectedIndex) => {
  expect(findBlockAtOffset(heights, offset)).toBe(expectedIndex);
});

it('mounts only the rows around the centre', () => {
  const counts = [1, 2, 3, 4].map((blockIndex) => countMountedRows(blockIndex, 100, null));
  expect(counts).toEqual([0, 32, 21, 0]);
});

it('mounts the blocks around a browsed one', () => {
  const counts = [8, 9, 10, 11, 12].map((blockIndex) => countMountedRows(blockIndex, 0, 10));
  expect(counts).toEqual([0, 32, 32, 32, 0]);
});
