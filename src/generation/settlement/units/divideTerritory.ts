import { maxBy, minBy, sumBy } from 'es-toolkit';
import FlatQueue from 'flatqueue';

import type { Random } from '@generation/random';
import { rankByScore } from '@model/ranking';

import type { CountyGraph, CountyLink, CountyNode } from './countyGraph';

/** The counties of one unit. The first is its seat, and has dry land. */
export interface Territory<Unit> {
  /** The existing unit that holds the territory, if it is not a new one. */
  keptUnit?: Unit;
  countyIds: number[];
}

export interface DivisionContext {
  graph: CountyGraph;
  /** By county id, how much it attracts a seat. Positive. */
  seatWeights: Float64Array;
  random: Random;
}

export interface Division<Unit> {
  countyIds: number[];
  /** Counties that are promised to a unit. Claims outside `countyIds` are ignored. */
  claims: Territory<Unit>[];
  unitCount: number;
  /** How many times farther the strongest unit reaches than the weakest. */
  maxStrength: number;
  /** Whether a unit takes the neighbours of its seat at no cost, which keeps the seat off its border. */
  surroundsSeat: boolean;
}

/** The distance from which seats no longer repel each other, as a share of their mean distance. */
const SEAT_SPACING_SHARE = 0.9;
/** An island below this share of a mean unit is unlikely to hold a seat. */
const SMALL_ISLAND_SHARE = 0.35;
/** Exceeds the cost of any route by land, so a unit crosses water only to land that has no seat. */
const OVERSEAS_COST = 1e6;
/**
 * No unit crosses a border before its cost reaches the border's altitude times this, times the
 * width of a unit in counties. Lowlands fill first, so units climb a range together and meet on top.
 */
const ALTITUDE_COST_PER_METER = 0.07;

function addSeats<Unit>(
  { graph, seatWeights }: DivisionContext,
  members: CountyNode[],
  claims: Territory<Unit>[],
  unitCount: number,
): Territory<Unit>[] {
  const meanArea = sumBy(members, (node) => node.area) / unitCount;
  const spacing = SEAT_SPACING_SHARE * Math.sqrt(meanArea);
  const claimedIds = new Set(claims.flatMap((claim) => claim.countyIds));
  const options = members
    .filter((node) => node.area > 0 && !claimedIds.has(node.id))
    .map((node) => {
      const islandFactor = Math.min(1, node.landmassArea / (SMALL_ISLAND_SHARE * meanArea));
      return { node, weight: seatWeights[node.id] * islandFactor, clearance: spacing };
    });
  const repelFrom = (countyId: number): void =>
    options.forEach((option) => {
      const distance = graph.getDistance(option.node, graph.nodes[countyId]);
      if (distance < option.clearance) option.clearance = distance;
    });
  claimedIds.forEach(repelFrom);

  const seats = [...claims];
  while (seats.length < unitCount) {
    const best = maxBy(options, ({ weight, clearance }) => weight * clearance * clearance);
    if (!best || best.clearance === 0) break;
    seats.push({ countyIds: [best.node.id] });
    repelFrom(best.node.id);
  }
  return seats;
}

/** Evenly spaced from 1 to `maxStrength`, in random order, so that sizes always differ. */
function drawStrengths(count: number, maxStrength: number, random: Random): number[] {
  const step = (maxStrength - 1) / Math.max(1, count - 1);
  const strengths = Array.from({ length: count }, (_, index) => 1 + index * step);
  return rankByScore(strengths, random.nextFloat);
}

/** Moves counties from `freeIds` to the territory that reaches each at the least cost. */
function growTerritories<Unit>(
  { graph: { nodes }, random }: DivisionContext,
  { countyIds, maxStrength, surroundsSeat }: Division<Unit>,
  territories: Territory<Unit>[],
  freeIds: Set<number>,
): void {
  const strengths = drawStrengths(territories.length, maxStrength, random);
  const costPerMeter = Math.sqrt(countyIds.length / territories.length) * ALTITUDE_COST_PER_METER;

  const queue = new FlatQueue<{ countyId: number; ownerIndex: number; cost: number }>();
  const getCost = (link: CountyLink, ownerIndex: number, fromCost: number): number =>
    link.isOverWater
      ? Math.max(fromCost, OVERSEAS_COST) + link.cost
      : Math.max(fromCost, link.altitude * costPerMeter) + link.cost / strengths[ownerIndex];
  const enqueueNeighbors = (fromId: number, ownerIndex: number, fromCost: number): void => {
    const isCostless = surroundsSeat && fromId === territories[ownerIndex].countyIds[0];
    nodes[fromId].links.forEach((link) => {
      if (!freeIds.has(link.countyId)) return;
      const cost = isCostless && !link.isOverWater ? 0 : getCost(link, ownerIndex, fromCost);
      queue.push({ countyId: link.countyId, ownerIndex, cost }, cost);
    });
  };
  territories.forEach((territory, ownerIndex) =>
    territory.countyIds.forEach((countyId) => enqueueNeighbors(countyId, ownerIndex, 0)),
  );
  for (let step = queue.pop(); step; step = queue.pop()) {
    if (!freeIds.delete(step.countyId)) continue;
    territories[step.ownerIndex].countyIds.push(step.countyId);
    enqueueNeighbors(step.countyId, step.ownerIndex, step.cost);
  }
}

/**
 * Chooses seats among `countyIds` and grows units from them and from the claims, all at once.
 * Growth is slow across ridges and great rivers, so units meet there. Each result lists its
 * counties in the order in which it reached them.
 */
export function divideTerritory<Unit>(
  context: DivisionContext,
  division: Division<Unit>,
): Territory<Unit>[] {
  const { countyIds, claims, unitCount } = division;
  const { nodes, getDistance } = context.graph;
  const freeIds = new Set(countyIds);
  const localClaims = claims.filter((claim) => freeIds.has(claim.countyIds[0]));
  const members = countyIds.map((countyId) => nodes[countyId]);
  const territories = addSeats(context, members, localClaims, unitCount).map((seat) => ({
    keptUnit: seat.keptUnit,
    countyIds: seat.countyIds.filter((countyId) => freeIds.delete(countyId)),
  }));
  growTerritories(context, division, territories, freeIds);

  // What remains is cut off by land outside `countyIds`.
  freeIds.forEach((countyId) => {
    const nearest = minBy(territories, (other) =>
      getDistance(nodes[countyId], nodes[other.countyIds[0]]),
    );
    nearest?.countyIds.push(countyId);
  });
  return territories;
}
