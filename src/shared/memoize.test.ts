import { memoizeFunction } from './memoize';

test('computes the value of each key once', () => {
  const computeValue = jest.fn(String);
  const getValue = memoizeFunction(computeValue);

  expect([1, 2, 1].map(getValue)).toEqual(['1', '2', '1']);
  expect(computeValue).toHaveBeenCalledTimes(2);
});

test('drops a key after 500 other keys', () => {
  const computeValue = jest.fn(String);
  const getValue = memoizeFunction(computeValue);

  [...Array(501).keys(), 0].forEach(getValue);

  expect(computeValue).toHaveBeenCalledTimes(502);
});
