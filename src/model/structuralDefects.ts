import { getEntities, NAMED_ENTITY_KINDS } from './entities';
import { SILENT_CONTEXT, type JobContext } from './jobContext';
import { MAX_SEA_LEVEL, MIN_SEA_LEVEL } from './limits';
import { indexById } from './memoize';
import { getUnits } from './ownership';
import { UNIT_LEVELS } from './politics';
import { BIOME, NO_COUNTY, ROCK_TYPE } from './terrain';
import { GRID_EDGE_SIDE } from './topology';
import { createRepeatDetector, describeViolations } from './violations';
import type { WorldMap } from './worldMap';

const MIN_POLYLINE_LENGTH = 2;

/** The descriptions whose condition is true. */
function listDefects(conditions: Record<string, boolean>): string[] {
  return Object.keys(conditions).filter((description) => conditions[description]);
}

function isFiniteThroughout(value: unknown): boolean {
  if (typeof value === 'number') return Number.isFinite(value);
  if (value instanceof Float32Array) return value.every(Number.isFinite);
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return true;
  return Object.values(value).every(isFiniteThroughout);
}

function findNonFiniteValues({ terrain, politics, ...otherParts }: WorldMap): string[] {
  const { layers, ...terrainParts } = terrain;
  return Object.entries({ ...otherParts, ...terrainParts, ...layers, ...politics })
    .filter(([, part]) => !isFiniteThroughout(part))
    .map(([partName]) => `${partName} has a value that is not finite`);
}

function findLayerDefects({ grid, terrain, politics, seaLevel }: WorldMap): string[] {
  const { elevation, countyId, biome, rockType } = terrain.layers;
  const countyCount = politics.counties.length;
  const highestBiome = Math.max(...Object.values(BIOME));
  const highestRockType = Math.max(...Object.values(ROCK_TYPE));
  return listDefects({
    'seaLevel is not an integer within its limits':
      !Number.isInteger(seaLevel) || seaLevel < MIN_SEA_LEVEL || seaLevel > MAX_SEA_LEVEL,
    'a cell has an unknown biome': biome.some((value) => value > highestBiome),
    'a cell has an unknown rockType': rockType.some((value) => value > highestRockType),
    'a cell has no valid county': countyId.some((id, cellIndex) =>
      id === NO_COUNTY ? elevation[cellIndex] > MIN_SEA_LEVEL : id < 0 || id >= countyCount,
    ),
  });
}

/** The check that is fast enough for every opened map. It finds a truncated file. */
export function findArrayLengthDefects({ grid, terrain, topology, politics }: WorldMap): string[] {
  const { coordinates, arcOffsets, arcLeftCountyIds, arcRightCountyIds, arcLengthsKm } = topology;
  const arcCount = arcOffsets.length - 1;
  const hasOtherLength = (arrays: ArrayLike<number>[], expectedLength: number): boolean =>
    arrays.some(({ length }) => length !== expectedLength);
  return listDefects({
    'a layer does not match the grid size': hasOtherLength(
      Object.values(terrain.layers),
      grid.width * grid.height,
    ),
    'topology does not match the arc count': hasOtherLength(
      [arcLeftCountyIds, arcRightCountyIds, arcLengthsKm],
      arcCount,
    ),
    'topology does not match the county count': hasOtherLength(
      [topology.countyAreasKm2, topology.countyCenterCellIndices],
      politics.counties.length,
    ),
    'arcOffsets do not span the coordinates':
      arcOffsets[0] !== 0 || 2 * arcOffsets[arcCount] !== coordinates.length,
  });
}

function findTopologyDefects({ grid, topology, politics }: WorldMap): string[] {
  const { arcOffsets, arcLeftCountyIds, arcRightCountyIds, countyCenterCellIndices } = topology;
  const countyCount = politics.counties.length;
  const cellCount = grid.width * grid.height;
  return listDefects({
    'an arc has too few points': arcOffsets.some(
      (offset, index) => index > 0 && offset - arcOffsets[index - 1] < MIN_POLYLINE_LENGTH,
    ),
    'an arc has an unknown county':
      arcLeftCountyIds.some((id) => id < 0 || id >= countyCount) ||
      arcRightCountyIds.some((id) => id < GRID_EDGE_SIDE || id >= countyCount),
    'a county centre is outside the grid': countyCenterCellIndices.some(
      (index) => index >= cellCount || ~index >= cellCount,
    ),
  });
}

function findPolylineDefects({ terrain, politics }: WorldMap): string[] {
  const isTooShort = ({ length }: unknown[]): boolean => length < MIN_POLYLINE_LENGTH;
  return [
    ...describeViolations('river', terrain.rivers, {
      'has too few points': ({ points }) => isTooShort(points),
      'lacks a discharge for each point': ({ points, pointDischarges }) =>
        pointDischarges.length !== points.length,
    }),
    ...describeViolations('lake', terrain.lakes, {
      'has too few points': ({ rings }) => rings.length === 0 || rings.some(isTooShort),
    }),
    ...describeViolations('feature', terrain.features, {
      'has too few points': ({ spine }) => isTooShort(spine),
    }),
    ...describeViolations('road', politics.roads, {
      'has too few points': ({ points }) => isTooShort(points),
    }),
    ...listDefects({
      'a plate boundary has too few points': terrain.plateBoundaries.some(({ points }) =>
        isTooShort(points),
      ),
    }),
  ];
}

function findDuplicateIds(map: WorldMap): string[] {
  return [...NAMED_ENTITY_KINDS, 'deposit' as const, 'road' as const].flatMap((kind) => {
    const isRepeat = createRepeatDetector<number>();
    const entities = kind === 'road' ? map.politics.roads : getEntities(map, kind);
    return describeViolations<{ id: number }>(kind, entities, {
      'has a duplicate id': ({ id }) => isRepeat(id),
    });
  });
}

function findUnresolvedIds({ politics, terrain }: WorldMap): string[] {
  const { counties, commanderies, provinces, countries, settlements, roads } = politics;
  const isMissing = (entities: { id: number }[], id: number): boolean =>
    !indexById(entities).has(id);
  return [
    ...describeViolations('county', counties, {
      'is not at the index of its id': ({ id }, index) => id !== index,
      'has an unknown commandery': (county) => isMissing(commanderies, county.commanderyId),
    }),
    ...describeViolations('commandery', commanderies, {
      'has an unknown province': (commandery) => isMissing(provinces, commandery.provinceId),
    }),
    ...describeViolations('province', provinces, {
      'has an unknown country': (province) => isMissing(countries, province.countryId),
    }),
    ...describeViolations('country', countries, {
      'has an unknown capital': (country) => isMissing(settlements, country.capitalSettlementId),
    }),
    ...UNIT_LEVELS.flatMap((level) =>
      describeViolations(level, getUnits(politics, level), {
        'has an unknown seat': ({ seatCountyId }) => isMissing(counties, seatCountyId),
      }),
    ),
    ...describeViolations('settlement', settlements, {
      'has an unknown county': ({ countyId }) => isMissing(counties, countyId),
      'has an unknown deposit': ({ depositIds }) =>
        depositIds.some((id) => isMissing(terrain.deposits, id)),
      'has an unknown river': ({ riverId }) =>
        riverId !== undefined && isMissing(terrain.rivers, riverId),
    }),
    ...describeViolations('submerged province', politics.submerged?.provinces ?? [], {
      'has an unknown county': ({ countyIds }) => countyIds.some((id) => isMissing(counties, id)),
    }),
    ...describeViolations('road', roads, {
      'has an unknown end': ({ fromId, toId }) =>
        isMissing(settlements, fromId) || isMissing(settlements, toId),
    }),
  ];
}

/** The violations that would make a query or the renderer fail. An imported map must have none. */
export function findStructuralDefects(
  map: WorldMap,
  context: JobContext = SILENT_CONTEXT,
): string[] {
  return [
    findNonFiniteValues,
    findArrayLengthDefects,
    findLayerDefects,
    findTopologyDefects,
    findPolylineDefects,
    findDuplicateIds,
    findUnresolvedIds,
  ].flatMap((findDefects) => {
    context.throwIfCancelled();
    return findDefects(map);
  });
}
