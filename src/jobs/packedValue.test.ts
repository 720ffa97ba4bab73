import { packValue, unpackValue } from './packedValue';

test.each([
  [
    'nested typed arrays',
    {
      name: 'a',
      layers: { heights: Float32Array.of(1.5) },
      masks: [{ width: 1 }, { cells: Uint8Array.of(2) }],
    },
  ],
  ['a bare typed array', Int32Array.of(-1, 2)],
  [
    'lists of points',
    {
      rings: [
        [
          [1, 2],
          [3, 4],
        ],
      ],
    },
  ],
  ['undefined', undefined],
])('packing and unpacking preserves %s', (_description, value) => {
  expect(unpackValue(packValue(value))).toEqual(value);
});

test('packing leaves its input unchanged', () => {
  const value = { cells: Uint8Array.of(1) };
  packValue(value);
  expect(value).toEqual({ cells: Uint8Array.of(1) });
});
