import type { GeneratedMap, GenerationRequest, RgbaImage } from '@model/generationRequest';
import type { MapGrid, Point } from '@model/geometry';
import type {
  Deposit,
  NaturalFeature,
  Plate,
  PlateBoundary,
  Terrain,
  TerrainLayers,
} from '@model/terrain';

/**
 * The plates after their drift. As in `Tectonics`, `Geology` and `Climate`, arrays lie on the
 * mode's `coarseGrid` and points are in cells of the full grid.
 */
export interface PlateState {
  /** A plate's id is its index. */
  plates: Plate[];
  plateId: Uint16Array;
  /** Buoyancy of the crust, smooth and roughly in [-1, 1]. Positive is continent. */
  crust: Float32Array;
  /** Continental footprints on the cell beyond the first, averaged over the recent drift. */
  overlapCount: Float32Array;
  /** Velocity of a plate at a point, y down. A fast plate has speed 1. */
  getVelocity: (plateId: number, point: Point) => Plate['velocity'];
}

/** Crust above this buoyancy, which includes the shelves, belongs to a continent. */
export const CONTINENTAL_CRUST = -0.2;

/** Values of `Tectonics.setting`: the last event that shaped the crust. */
export const TECTONIC_SETTING = {
  oceanFloor: 0,
  platform: 1,
  craton: 2,
  oldOrogen: 3,
  foldBelt: 4,
  collisionZone: 5,
  volcanicArc: 6,
  rift: 7,
  plateau: 8,
} as const;

export interface Tectonics {
  /** The surface before erosion, sea floor included, in metres. Erosion keeps its broad shape. */
  elevation: Float32Array;
  /** Sets how rugged erosion leaves a cell, in metres: 50 on plains, 3,000 in a young range. */
  uplift: Float32Array;
  setting: Uint8Array;
  plateBoundaries: PlateBoundary[];
}

export interface Geology {
  rockType: Uint8Array;
}

export interface Climate {
  /** Millimetres per year. */
  rainfall: Float32Array;
  /** Annual mean at sea level, in degrees Celsius. */
  temperature: Float32Array;
}

/** Where water goes from each cell above `MIN_SEA_LEVEL`: land, lakes and shelf. */
export interface Drainage {
  /** By cell, the neighbour (of eight) that it drains to, which is never higher, or `NO_RECEIVER`. */
  receivers: Int32Array;
  /** Every cell above `MIN_SEA_LEVEL`, each after its receiver. */
  order: Int32Array;
}

/** Marks deep sea, an outlet on the edge of the grid, or the bottom of a closed basin. */
export const NO_RECEIVER = -1;

export interface LakeBasin {
  cellIndices: number[];
  /** The dry bed around a lake that has no outlet. */
  saltFlatCellIndices: number[];
  hasOutlet: boolean;
}

/** The eroded surface on the full grid. */
export interface Surface {
  elevation: Float32Array;
  rainfall: Float32Array;
  /** Cubic metres per second. */
  discharge: Float32Array;
  drainage: Drainage;
  lakeBasins: LakeBasin[];
  /** Cell indices of each branch of a delta, from its fork to the end of the shelf. */
  distributaries: number[][];
  /** Flood plains and deltas. */
  alluviumCellIndices: number[];
}

/** Terrain before people: it has no counties and no names. Each list runs from large to small. */
export interface UnnamedTerrain extends Omit<Terrain, 'layers' | 'features'> {
  layers: Omit<TerrainLayers, 'countyId'>;
  features: Omit<NaturalFeature, 'name'>[];
}

/** What the six physical stages hand to Settlement. */
export interface PhysicalWorld {
  grid: MapGrid;
  terrain: UnnamedTerrain;
  drainage: Drainage;
}

/** The prevailing weather of one row of the map. */
export interface ClimateBand {
  latitudeDeg: number;
  /** Compass direction that the wind comes from. */
  windDirDeg: number;
  /** Multiplies rainfall: above 1 where air rises, below 1 where it sinks. */
  rainFactor: number;
}

export interface Constraints {
  /** Rewrites `elevation`, which lies on `levelGrid`, before each routing at each resolution. */
  constrainElevation: (levelGrid: MapGrid, elevation: Float32Array) => void;
  /** Cells of `levelGrid` that take in water, as the sea does, and are never eroded or filled. */
  getFixedCellIndices?: (levelGrid: MapGrid) => number[];
  /** Kept with their ids. Generated deposits stay clear of them. */
  deposits?: Deposit[];
}

/** What a mode supplies to the stages that all modes share. */
export interface ModeSetup {
  grid: MapGrid;
  /** `grid` reduced by 4 or a higher power of two. The first four stages run on it. */
  coarseGrid: MapGrid;
  /** Multiplies the width of ranges, shelves and rain shadows. It is 1 on a medium map. */
  landformScale: number;
  /** `yShare` is 0 at the top edge and 1 at the bottom edge. */
  getClimateBand: (yShare: number) => ClimateBand;
  /** Rewrites the crust of the coarse grid after Collision has added the roots of its ranges. */
  constrainCrust?: (coarseGrid: MapGrid, crust: Float32Array) => void;
  /** Erosion then makes no inlets or deltas, and moves no cell across sea level. */
  hasFixedCoast?: boolean;
  constraints?: Constraints;
}

export interface StageContext extends ModeSetup {
  request: GenerationRequest;
  /** Reports the completed share of this stage, from 0 to 1, and polls for cancellation. */
  reportProgress: (stageFraction: number, frame?: RgbaImage) => void;
  throwIfCancelled: () => void;
}

export interface PhysicalStages {
  plates: (context: StageContext) => PlateState;
  collision: (context: StageContext, plateState: PlateState) => Tectonics;
  geology: (context: StageContext, tectonics: Tectonics) => Geology;
  climate: (context: StageContext, tectonics: Tectonics) => Climate;
  erosion: (context: StageContext, coarseWorld: CoarseWorld) => Surface;
  rivers: (context: StageContext, coarseWorld: CoarseWorld, surface: Surface) => PhysicalWorld;
}

/** The results of the first four stages. */
export interface CoarseWorld {
  plateState: PlateState;
  tectonics: Tectonics;
  geology: Geology;
  climate: Climate;
}

export interface Stages extends PhysicalStages {
  /** Returns the whole map, without roads. */
  settlement: (context: StageContext, world: PhysicalWorld) => GeneratedMap;
  roads: (context: StageContext, settled: GeneratedMap) => GeneratedMap;
}

/** A mode's setup, with the stages that it runs in place of the default ones. */
export interface GenerationMode extends ModeSetup {
  stages?: Partial<Stages>;
}
