import { getRoadStretches } from './roadStretches';

const [west, middle, east, south] = [
  [0, 0],
  [5, 0],
  [9, 0],
  [5, 7],
];

test('a stretch that two roads share is drawn once, whichever way they run', () => {
  const roads = [
    { rank: 'major', points: [west, middle, east] },
    { rank: 'major', points: [south, middle, west] },
  ];
  expect(getRoadStretches(roads).major).toEqual([
    [west, middle, east],
    [south, middle],
  ]);
});

test('a shared stretch takes the higher rank', () => {
  const roads = [
    { rank: 'minor', points: [west, middle, south] },
    { rank: 'major', points: [west, middle] },
  ];
  expect(getRoadStretches(roads)).toEqual({ major: [[west, middle]], minor: [[middle, south]] });
});

test('roads that cross at their midpoints are both drawn', () => {
  const roads = [
    {
      rank: 'minor',
      points: [
        [0, 0],
        [4, 4],
      ],
    },
    {
      rank: 'minor',
      points: [
        [0, 4],
        [4, 0],
      ],
    },
  ];
  expect(getRoadStretches(roads).minor).toHaveLength(2);
});
