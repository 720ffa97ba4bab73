import { traceTopology } from '@grid/topology/traceTopology';
import type { Settlement } from '@model/politics';
import { BIOME, ROCK_TYPE } from '@model/terrain';
import type { WorldMap } from '@model/worldMap';

const grid = { width: 32, height: 24, kmPerCell: 2 };
const cells = Array.from({ length: grid.width * grid.height }, (_, index) => ({
  x: (index % grid.width) + 0.5,
  y: Math.floor(index / grid.width) + 0.5,
}));

/** A cone-shaped island whose western and eastern halves are counties 0 and 1. */
function createLayers() {
  return {
    elevation: Float32Array.from(cells, ({ x, y }) => 1000 - 100 * Math.hypot(x - 16, y - 12)),
    plateId: new Uint16Array(cells.length),
    rockType: new Uint8Array(cells.length).fill(ROCK_TYPE.granite),
    rainfall: new Float32Array(cells.length).fill(800),
    flowAccum: new Float32Array(cells.length).fill(1),
    biome: new Uint8Array(cells.length).fill(BIOME.grassland),
    countyId: Int32Array.from(cells, ({ x }) => (x < 16 ? 0 : 1)),
  };
}

/** A fixed 32×24 map with two countries and one of everything else. Its ids start at `firstId`. */
export function createTinyMap(firstId = 0): WorldMap {
  const layers = createLayers();
  const [westId, eastId] = [firstId, firstId + 1];
  const city = { kind: 'city', y: 12.5, minZoom: 'overview' } satisfies Partial<Settlement>;
  return {
    grid,
    seed: 1,
    nameLanguage: 'en',
    seaLevel: 0,
    terrain: {
      layers,
      plates: [{ id: 0, velocity: { x: 1, y: 0 }, kind: 'continental' }],
      plateBoundaries: [
        {
          kind: 'collision',
          points: [
            [16, 0],
            [16, 24],
          ],
        },
      ],
      rivers: [
        {
          id: firstId,
          name: 'Ash',
          points: [
            [16.5, 12.5],
            [16.5, 23.5],
          ],
          pointDischarges: [1, 5],
          discharge: 5,
        },
      ],
      lakes: [],
      features: [
        {
          id: firstId,
          kind: 'range',
          name: 'The Spine',
          spine: [
            [14, 12],
            [18, 12],
          ],
          breadth: 3,
        },
      ],
      deposits: [
        { id: westId, kind: 'gold', x: 12.5, y: 10.5, richness: 0.9 },
        { id: eastId, kind: 'iron', x: 20.5, y: 10.5, richness: 0.4 },
      ],
      highestPeak: { x: 16.5, y: 12.5, elevation: 929 },
    },
    topology: traceTopology(grid, layers, 0),
    politics: {
      placementSeaLevel: 0,
      counties: [
        { id: 0, commanderyId: westId },
        { id: 1, commanderyId: eastId },
      ],
      commanderies: [
        { id: westId, name: 'Westfold', seatCountyId: 0, provinceId: westId },
        { id: eastId, name: 'Eastfold', seatCountyId: 1, provinceId: eastId },
      ],
      provinces: [
        { id: westId, name: 'Westvale', seatCountyId: 0, countryId: westId },
        { id: eastId, name: 'Eastvale', seatCountyId: 1, countryId: eastId },
      ],
      countries: [
        {
          id: westId,
          name: 'Westmark',
          seatCountyId: 0,
          color: '#f0d890',
          capitalSettlementId: westId,
          cultureId: 0,
        },
        {
          id: eastId,
          name: 'Eastmark',
          seatCountyId: 1,
          color: '#b8c8e8',
          capitalSettlementId: eastId,
          cultureId: 1,
        },
      ],
      settlements: [
        {
          ...city,
          id: westId,
          name: 'Weston',
          x: 11.5,
          population: 12000,
          countyId: 0,
          depositIds: [westId],
          economy: 'mining',
        },
        {
          ...city,
          id: eastId,
          name: 'Easton',
          x: 21.5,
          population: 3000,
          countyId: 1,
          depositIds: [eastId],
          economy: 'trade',
        },
      ],
      roads: [
        {
          id: 0,
          fromId: westId,
          toId: eastId,
          points: [
            [11.5, 12.5],
            [21.5, 12.5],
          ],
          rank: 'major',
        },
      ],
    },
    landmarks: [{ id: 0, kind: 'ruin', name: 'Old Keep', x: 14.5, y: 8.5 }],
  };
}
