import { minBy, sumBy } from 'es-toolkit';

import type { Random } from '@generation/random';
import { getCellIndex } from '@model/geometry';
import type { River } from '@model/terrain';
import { SEA_SIDE } from '@model/topology';

import { getRiverDischarges } from '../riverSizes';
import type { Geography } from '../types';
import { createPlotFinder } from './plots';
import { createSiteSurveyor, type Site } from './surveySite';

export interface Candidate {
  site: Site;
  /** From 0 to 1: the traffic that a river mouth, confluence or sheltered harbour brings. */
  traffic: number;
  /** How well the site suits a settlement. Good farmland without water scores about 1. */
  suitability: number;
}

/** Receives a position that is worth a survey. */
type ProposeSite = (x: number, y: number, traffic: number) => void;

const INLAND_PITCH_CELLS = 18;
const RIVER_POINT_INTERVAL = 12;
const SHORE_POINT_INTERVAL = 8;
const HARBOR_RADIUS_CELLS = 7;
const MINE_TOWN_OFFSET_CELLS = 2.5;
const COMPASS_STEPS = [-1, 1].flatMap((sign) => [
  { x: sign, y: 0 },
  { x: 0, y: sign },
  { x: sign * Math.SQRT1_2, y: Math.SQRT1_2 },
  { x: sign * Math.SQRT1_2, y: -Math.SQRT1_2 },
]);

/** Weights of the suitability. A great river waters even barren land. */
const IRRIGATION_WEIGHT = 0.5;
const RIVER_WEIGHT = 0.8;
const SHORE_WEIGHT = 0.15;
const TRAFFIC_WEIGHT = 1;
const ORE_WEIGHT = 0.5;
const MINE_SITE_WEIGHT = 1.1;
const SUITABILITY_JITTER = 0.25;

function proposeInlandSites(
  { grid, seaLevel, terrain }: Geography,
  random: Random,
  propose: ProposeSite,
): void {
  for (let top = 0; top < grid.height; top += INLAND_PITCH_CELLS) {
    for (let left = 0; left < grid.width; left += INLAND_PITCH_CELLS) {
      const x = left + random.nextIndex(INLAND_PITCH_CELLS);
      const y = top + random.nextIndex(INLAND_PITCH_CELLS);
      if (terrain.layers.elevation[y * grid.width + x] > seaLevel) propose(x, y, 0);
    }
  }
}

/** The last dry point of a river is its mouth or its confluence. */
function proposeRiverSites(geography: Geography, river: River, propose: ProposeSite): void {
  const { grid, seaLevel, terrain } = geography;
  const { points, pointDischarges } = river;
  const isInSea = (index: number): boolean =>
    terrain.layers.elevation[getCellIndex(grid, points[index][0], points[index][1])] <= seaLevel;
  let endIndex = points.length - 1;
  while (endIndex >= 0 && isInSea(endIndex)) endIndex--;
  const endDischarge = pointDischarges[endIndex];
  const endTraffic = endDischarge / (endDischarge + getRiverDischarges(grid).navigable);
  for (let index = endIndex; index >= 0; index -= RIVER_POINT_INTERVAL) {
    propose(points[index][0], points[index][1], index === endIndex ? endTraffic : 0);
  }
}

/** A harbour is sheltered by as much as the land around it exceeds the half of a straight coast. */
function proposeHarbors(geography: Geography, propose: ProposeSite): void {
  const { grid, seaLevel, terrain, topology } = geography;
  topology.arcRightCountyIds.forEach((rightId, arcIndex) => {
    if (rightId !== SEA_SIDE) return;
    const end = topology.arcOffsets[arcIndex + 1];
    const start = topology.arcOffsets[arcIndex] + SHORE_POINT_INTERVAL / 2;
    for (let pointIndex = start; pointIndex < end; pointIndex += SHORE_POINT_INTERVAL) {
      const x = topology.coordinates[2 * pointIndex];
      const y = topology.coordinates[2 * pointIndex + 1];
      const landSteps = COMPASS_STEPS.filter((step) => {
        const column = Math.floor(x + step.x * HARBOR_RADIUS_CELLS);
        const row = Math.floor(y + step.y * HARBOR_RADIUS_CELLS);
        return terrain.layers.elevation[row * grid.width + column] > seaLevel;
      });
      const landShare = landSteps.length / COMPASS_STEPS.length;
      if (landShare > 0) propose(x, y, Math.max(0, 2 * landShare - 1));
    }
  });
}

/** A mine town lies on the lowest side of its deposit. */
function proposeMineSites({ grid, seaLevel, terrain }: Geography, propose: ProposeSite): void {
  terrain.deposits.forEach((deposit) => {
    const positions = COMPASS_STEPS.map((step) => ({
      x: deposit.x + step.x * MINE_TOWN_OFFSET_CELLS,
      y: deposit.y + step.y * MINE_TOWN_OFFSET_CELLS,
    }));
    const lowest = minBy(positions, ({ x, y }) => {
      const elevation = terrain.layers.elevation[getCellIndex(grid, x, y)];
      return elevation > seaLevel ? elevation : Infinity;
    });
    if (lowest) propose(lowest.x, lowest.y, 0);
  });
}

function proposeLakeSites({ terrain }: Geography, propose: ProposeSite): void {
  terrain.lakes.forEach(({ rings: [shore] }) => {
    for (let index = 0; index < shore.length; index += SHORE_POINT_INTERVAL) {
      propose(shore[index][0], shore[index][1], 0);
    }
  });
}

/** Combines flatness and rainfall (as fertility), water access and nearby deposits. */
export function getSuitability(site: Site, traffic: number): number {
  const irrigation = IRRIGATION_WEIGHT * site.riverSize * Math.sqrt(site.fertility);
  const access =
    RIVER_WEIGHT * site.riverSize + (site.hasShore ? SHORE_WEIGHT : 0) + TRAFFIC_WEIGHT * traffic;
  const richness = Math.min(
    1,
    sumBy(site.deposits, (deposit) => deposit.richness),
  );
  const ore = richness * (site.kind === 'mine' ? MINE_SITE_WEIGHT : ORE_WEIGHT * site.fertility);
  return site.fertility > 0 ? Math.max(site.fertility, irrigation) * (1 + access) + ore : 0;
}

/** Surveys the rivers, shores and mines, and a sparse sample of the open country. */
export function findCandidates(geography: Geography, random: Random): Candidate[] {
  const findPlot = createPlotFinder(geography);
  const surveySite = createSiteSurveyor(geography);
  const candidates: Candidate[] = [];
  const propose: ProposeSite = (x, y, traffic) => {
    const plot = findPlot(x, y);
    if (!plot) return;
    const site = surveySite(plot);
    const jitter = random.nextInRange(1 - SUITABILITY_JITTER, 1 + SUITABILITY_JITTER);
    candidates.push({ site, traffic, suitability: getSuitability(site, traffic) * jitter });
  };
  geography.terrain.rivers.forEach((river) => proposeRiverSites(geography, river, propose));
  proposeHarbors(geography, propose);
  proposeLakeSites(geography, propose);
  proposeMineSites(geography, propose);
  proposeInlandSites(geography, random, propose);
  return candidates;
}
