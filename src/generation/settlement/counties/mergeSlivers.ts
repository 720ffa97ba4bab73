import FlatQueue from 'flatqueue';

import { isWrapped, type MapGrid } from '@model/geometry';

import type { Catchment, CatchmentMap } from './catchments';
import { createNearestFinder } from './nearestFinder';

/** A catchment, with those that have been merged into it. */
interface Group extends Catchment {
  mergedInto: Group | undefined;
  /** The other side of each sampled stretch of the border. */
  contacts: Group[];
}

/** Border lengths only rank neighbours, so a quarter of the cells measures them well enough. */
const CONTACT_STRIDE_CELLS = 2;
/** An island with this share of the minimum area is large enough to tap, and stays a county. */
const MIN_ISLAND_AREA_SHARE = 0.5;

function findRoot(group: Group): Group {
  return group.mergedInto ? findRoot(group.mergedInto) : group;
}

function mergeGroup(source: Group, target: Group): void {
  source.mergedInto = target;
  target.area += source.area;
  target.contacts = target.contacts.concat(source.contacts);
}

function addContact(first: Group, second: Group): void {
  if (first.provinceId !== second.provinceId) return;
  first.contacts.push(second);
  second.contacts.push(first);
}

function recordContacts(grid: MapGrid, labels: Int32Array, groups: Group[]): void {
  const { width, height } = grid;
  const stride = CONTACT_STRIDE_CELLS;
  for (let y = 0; y < height; y += stride) {
    const rowEnd = (y + 1) * width;
    const northOffset = y === 0 ? 0 : stride * width;
    let westLabel = isWrapped(grid) ? labels[rowEnd - stride] : -1;
    for (let cell = y * width; cell < rowEnd; cell += stride) {
      const label = labels[cell];
      // The cell between two samples is checked too, because it may be a river channel.
      if (label >= 0) {
        const northLabel = labels[cell - northOffset];
        if (westLabel !== label && westLabel >= 0 && labels[cell - 1] >= 0) {
          addContact(groups[label], groups[westLabel]);
        }
        if (northLabel !== label && northLabel >= 0 && labels[cell - width] >= 0) {
          addContact(groups[label], groups[northLabel]);
        }
      }
      westLabel = label;
    }
  }
}

/** Prefers a long shared border, which keeps counties compact, and a small neighbour. */
function chooseNeighbor(group: Group): Group | undefined {
  const contactCounts = new Map<Group, number>();
  let bestNeighbor: Group | undefined;
  let bestScore = 0;
  group.contacts = group.contacts.map(findRoot).filter((neighbor) => neighbor !== group);
  group.contacts.forEach((neighbor) => {
    const contactCount = (contactCounts.get(neighbor) ?? 0) + 1;
    contactCounts.set(neighbor, contactCount);
    const score = (contactCount * contactCount) / (neighbor.area + group.area);
    if (score <= bestScore) return;
    bestScore = score;
    bestNeighbor = neighbor;
  });
  return bestNeighbor;
}

function mergeWithNeighbors(groups: Group[], minArea: number): void {
  const queue = new FlatQueue<Group>();
  const enqueueIfSmall = (group: Group): void => {
    if (group.area < minArea) queue.push(group, group.area);
  };
  groups.forEach(enqueueIfSmall);
  while (queue.length > 0) {
    const queuedArea = queue.peekValue();
    const group = queue.pop();
    const neighbor = group && group.area === queuedArea && chooseNeighbor(group);
    if (!neighbor) continue;
    mergeGroup(group, neighbor);
    enqueueIfSmall(neighbor);
  }
}

/** Joins each small group without a land neighbour to the nearest one across the water. */
function mergeIslets(groups: Group[], minArea: number): void {
  const findNearest = createNearestFinder(groups);
  groups.forEach((group) => {
    if (group.area >= minArea) return;
    const nearest = findNearest(
      group,
      (other) => other.provinceId === group.provinceId && findRoot(other) !== group,
    );
    if (nearest) mergeGroup(group, findRoot(nearest));
  });
}

/** Merges catchments below `minArea`. Returns, for each catchment, the merged one that holds it. */
export function mergeSlivers(
  grid: MapGrid,
  { labels, catchments }: CatchmentMap,
  minArea: number,
  throwIfCancelled: () => void,
): Catchment[] {
  const groups = catchments.map(({ x, y, area, provinceId }): Group => ({
    x,
    y,
    area,
    provinceId,
    mergedInto: undefined,
    contacts: [],
  }));
  recordContacts(grid, labels, groups);
  throwIfCancelled();
  mergeWithNeighbors(groups, minArea);
  mergeIslets(
    groups.filter((group) => !group.mergedInto),
    minArea * MIN_ISLAND_AREA_SHARE,
  );
  return groups.map(findRoot);
}
