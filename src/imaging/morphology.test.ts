import { removeThinParts } from './morphology';

const GRID = { width: 41, height: 41 };

test('opening with a disc keeps the outline of a round island', () => {
  const island = Uint8Array.from({ length: GRID.width * GRID.height }, (_, index) =>
    Number(Math.hypot((index % GRID.width) - 20, Math.floor(index / GRID.width) - 20) < 5.5),
  );
  expect(removeThinParts(GRID, island, 1, 5, 'disc')).toEqual(island);
});
