import { range } from 'es-toolkit';

import { decodeAttachment, encodeAttachment, packValue, unpackValue } from './packedValue';

const LONG_LIST = range(1200).map((id) => ({ id }));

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
  ['a long list', { settlements: LONG_LIST }],
  ['a long text', { content: '"'.repeat(200_000) }],
  ['undefined', undefined],
])('packing and unpacking preserves %s', (_description, value) => {
  const { json, attachments } = packValue(value);
  const copies = attachments.map(encodeAttachment).map(decodeAttachment);
  expect(unpackValue({ json, attachments: copies })).toEqual(value);
});

test('a long list is attached in chunks', () => {
  expect(packValue(LONG_LIST).attachments.map(({ length }) => length)).toEqual([500, 500, 200]);
});

test('packing leaves its input unchanged', () => {
  const value = { cells: Uint8Array.of(1) };
  packValue(value);
  expect(value).toEqual({ cells: Uint8Array.of(1) });
});
