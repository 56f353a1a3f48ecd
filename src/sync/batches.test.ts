import { takeBatch } from './batches';

const getLength = length => length;

test('ends a batch before the item that exceeds the length limit', () => {
  expect(takeBatch([100_000, 150_000, 1], getLength)).toEqual([
    100_000, 150_000,
  ]);
});

test('sends an item above the length limit alone', () => {
  expect(takeBatch([900_000, 1], getLength)).toEqual([900_000]);
});
