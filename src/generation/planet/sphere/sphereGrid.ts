import { getLonLat, KM_PER_DEGREE, PLANET_BOUNDS, type MapGrid } from '@model/geometry';
import { cos, RADIANS_PER_DEGREE, sin } from '@model/portableMath';

/** An equirectangular grid with tables that convert cells to unit vectors without trigonometry. */
export interface SphereGrid extends MapGrid {
  /** By column. */
  lonSines: number[];
  lonCosines: number[];
  /** By row. A cosine is also the relative area of the row's cells. */
  latSines: number[];
  latCosines: number[];
}

export function createPlanetGrid(width: number): MapGrid {
  const kmPerCell = (360 / width) * KM_PER_DEGREE;
  return { width, height: width / 2, kmPerCell, bounds: PLANET_BOUNDS };
}

export function createSphereGrid(width: number): SphereGrid {
  const grid = createPlanetGrid(width);
  const getAngles = (length: number, axis: 0 | 1): number[] =>
    Array.from(
      { length },
      (_, index) =>
        getLonLat(grid, PLANET_BOUNDS, [index + 0.5, index + 0.5])[axis] * RADIANS_PER_DEGREE,
    );
  const lons = getAngles(grid.width, 0);
  const lats = getAngles(grid.height, 1);
  return {
    ...grid,
    lonSines: lons.map((lon) => sin(lon)),
    lonCosines: lons.map((lon) => cos(lon)),
    latSines: lats.map((lat) => sin(lat)),
    latCosines: lats.map((lat) => cos(lat)),
  };
}

/** Entries of a lookup table per unit of its key: enough to tell the polar rows apart. */
const TABLE_RESOLUTION = 8192;

/** Rises from 0 to 4 as the longitude of (x, y) runs from -180° to 180°. */
function getPseudoAngle(x: number, y: number): number {
  const xShare = x / (Math.abs(x) + Math.abs(y));
  return y < 0 ? 1 + xShare : 3 - xShare;
}

/** By quantized key from 0 to `maxKey`, the index of the nearest of the ascending `keys`. */
function createNearestKeyTable(keys: number[], maxKey: number): Uint16Array {
  const table = new Uint16Array(maxKey * TABLE_RESOLUTION + 1);
  let start = 0;
  keys.forEach((key, index) => {
    const isLast = index === keys.length - 1;
    const end = isLast ? table.length : ((key + keys[index + 1]) / 2) * TABLE_RESOLUTION;
    table.fill(index, start, end);
    start = end;
  });
  return table;
}

/** Makes the function that gives the index of the cell at a unit vector. */
export function createCellLookup(grid: SphereGrid): (x: number, y: number, z: number) => number {
  const { width, lonSines, lonCosines, latSines } = grid;
  const columns = createNearestKeyTable(
    lonCosines.map((cosine, column) => getPseudoAngle(cosine, lonSines[column])),
    4,
  );
  const rows = createNearestKeyTable(
    latSines.map((sine) => 1 - sine),
    2,
  );
  return (x, y, z) =>
    rows[((1 - z) * TABLE_RESOLUTION) | 0] * width +
    columns[(getPseudoAngle(x, y) * TABLE_RESOLUTION) | 0];
}

/** Cells between the samples of an equatorial row. Rows nearer a pole have fewer samples. */
const QUANTILE_STRIDE = 16;

/** The value that `field` exceeds on `areaShare` of the sphere's surface. */
export function findAreaQuantile(grid: SphereGrid, field: Float32Array, areaShare: number): number {
  const samples: number[] = [];
  let column = 0;
  for (let row = 0; row < grid.height; row++) {
    const stride = QUANTILE_STRIDE / grid.latCosines[row];
    for (; column < grid.width; column += stride) {
      samples.push(field[row * grid.width + Math.floor(column)]);
    }
    column -= grid.width;
  }
  return new Float32Array(samples).sort()[Math.floor(samples.length * (1 - areaShare))];
}
