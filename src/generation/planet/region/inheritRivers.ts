import { orderBy } from 'es-toolkit';

import { NO_RECEIVER, type PhysicalWorld } from '@generation/types';
import { truncatePoint } from '@grid/points';
import { FIRST_PLANET_ID, isPlanetId } from '@model/ids';
import { rankByScore } from '@model/ranking';
import type { River } from '@model/terrain';

import type { Channel, ChannelCell } from './channels';

/** Discharges are cut to the reciprocal of this, to keep saved maps small. */
const ROUNDING_FACTOR = 100;

/**
 * Erosion treats the planet's streams as outlets. This makes them rivers of `world` again, and
 * joins their cells into its drainage, which it changes in place.
 */
export function inheritRivers(world: PhysicalWorld, channels: Channel[]): PhysicalWorld {
  const { terrain, drainage } = world;
  const { elevation, flowAccum } = terrain.layers;
  const channelOrder: number[] = [];
  for (const { cells, junction } of channels) {
    for (let courseIndex = cells.length - 1; courseIndex >= 0; courseIndex--) {
      const { index, discharge } = cells[courseIndex];
      const next: ChannelCell | undefined = cells[courseIndex + 1] ?? junction;
      drainage.receivers[index] = next?.index ?? NO_RECEIVER;
      flowAccum[index] = Math.max(flowAccum[index], discharge);
      channelOrder.push(index);
    }
  }
  moveToFront(drainage.order, channelOrder, elevation.length);

  const rivers = rankByScore(
    [...convertChannels(channels), ...terrain.rivers],
    (river) => river.discharge,
  ).map((river, rank) => (isPlanetId(river.id) ? river : { ...river, id: rank }));
  return { ...world, terrain: { ...terrain, rivers } };
}

/** Reorders `order` in place, so that it starts with `frontIndices`, which it contains. */
function moveToFront(order: Int32Array, frontIndices: number[], cellCount: number): void {
  const isInFront = new Uint8Array(cellCount);
  for (const index of frontIndices) isInFront[index] = 1;
  let target = order.length;
  for (let source = target - 1; source >= 0; source--) {
    const index = order[source];
    if (!isInFront[index]) order[--target] = index;
  }
  order.set(frontIndices);
}

/**
 * A planet river's longest stretch has its id and name. Its other stretches get ids in the planet's
 * range that the planet does not use, so that they are not named anew.
 */
function convertChannels(channels: Channel[]): River[] {
  const junctions = new Set(channels.map(({ junction }) => junction));
  const stretchCounts = new Map<number, number>();
  return orderBy(
    channels,
    [({ cells }) => -cells.length, ({ cells }) => cells[0].index],
    ['asc'],
  ).flatMap(({ river, cells, junction }): River[] => {
    const course = junction ? [...cells, junction] : cells;
    if (course.length < 2) return [];
    const thinnedCourse = course.filter(
      (cell, courseIndex) =>
        courseIndex % 2 === 0 || courseIndex === course.length - 1 || junctions.has(cell),
    );
    const discharge = truncateDischarge(cells[cells.length - 1].discharge);
    const shape: Omit<River, 'id'> = {
      points: thinnedCourse.map(({ point }) => truncatePoint(point)),
      pointDischarges: thinnedCourse.map((cell) =>
        cell === junction ? discharge : truncateDischarge(cell.discharge),
      ),
      discharge,
    };
    if (!river) return [{ ...shape, id: 0 }];
    const stretchCount = stretchCounts.get(river.id) ?? 0;
    stretchCounts.set(river.id, stretchCount + 1);
    return [
      stretchCount === 0
        ? { ...river, ...shape }
        : { ...shape, id: river.id + stretchCount * FIRST_PLANET_ID },
    ];
  });
}

function truncateDischarge(value: number): number {
  return Math.floor(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
