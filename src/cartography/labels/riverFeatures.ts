import { range } from 'es-toolkit';

import { measureLine } from '@grid/curves';
import { getCellIndex, type Point } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';
import type { River } from '@model/terrain';
import { isDryLand } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { getMemoizedBox } from '../lines/projection';
import { getOffsetFromArc, offsetArc } from './arcs';
import { expandBox, getBoundingBox } from './boxes';
import {
  getPriority,
  type Candidate,
  type IsFree,
  type LayoutContext,
  type MapFeature,
} from './candidates';
import { fitArcToStretch, sampleStretch } from './stretches';
import { createTextLine, getTrackedWidth, type TextLine } from './text';
import { setTextOnArc } from './textShapes';
import type { PlacedLabel, TextShape } from './types';

/** In screen points. */
const FONT_SIZES = { overview: 10, regional: 10.5, detail: 11.5, village: 12.5 };
/** A long river is named once in each section of about this length, in screen points. */
const SECTION_LENGTH = 480;
/** How far a name may lie from the sampled points of its section, in screen points. */
const SECTION_MARGIN = 40;
/** A river is named once it is this many times as long as its name. */
const MIN_LENGTH_RATIO = 2.6;
/** In ems. */
const TRACKING = 0.07;
/** From the river to the centre line of its name, in ems. */
const BANK_DISTANCE = 0.75;
/** A name is not set beside meanders that are wider than this, in ems. */
const MAX_MEANDER_WIDTH = 1.1;
/** Where a name is tried in its section, best first. */
const POSITION_SHARES = [0.5, 0.68, 0.32, 0.88, 0.12];

const measureRiver = memoizeByIdentity(measureLine);

/** A river's points continue through lakes and across the shelf, where it is not drawn. */
function isOverLand({ grid, terrain, seaLevel }: WorldMap, samples: Point[]): boolean {
  const endsAndMiddle = [
    samples[0],
    samples[Math.floor(samples.length / 2)],
    samples[samples.length - 1],
  ];
  return endsAndMiddle.every((point) =>
    isDryLand(terrain.layers, seaLevel, getCellIndex(grid, point[0], point[1])),
  );
}

/** Sets the name above the stretch of river through `samples`, or else below it. */
function fitBesideStretch(
  samples: Point[],
  line: TextLine,
  fontSize: number,
  isFree: IsFree,
): TextShape | undefined {
  const arc = fitArcToStretch(samples, line.width * fontSize);
  const offsets = samples.map((sample) => getOffsetFromArc(arc, sample));
  const upperBank = Math.min(...offsets);
  const lowerBank = Math.max(...offsets);
  if (lowerBank - upperBank > MAX_MEANDER_WIDTH * fontSize) return undefined;

  const clearance = BANK_DISTANCE * fontSize;
  for (const offset of [upperBank - clearance, lowerBank + clearance]) {
    const shape = setTextOnArc([line], offsetArc(arc, offset), fontSize, TRACKING);
    if (isFree(shape.boxes)) return shape;
  }
  return undefined;
}

function createRiverCandidates(
  map: WorldMap,
  { id, discharge, points, name = '' }: River,
  { scale, zoomLevel, measureText }: LayoutContext,
): Candidate[] {
  const course = measureRiver(points);
  const line = createTextLine(name, 'italic', measureText);
  const fontSize = FONT_SIZES[zoomLevel] / scale;
  const width = getTrackedWidth(line, TRACKING) * fontSize;
  if (course.length <= width * MIN_LENGTH_RATIO) return [];

  function placeInSection(start: number, length: number, isFree: IsFree): PlacedLabel | undefined {
    for (const share of POSITION_SHARES) {
      const textStart = start + share * (length - width);
      const samples = sampleStretch(course, textStart, textStart + width);
      const shape = isOverLand(map, samples) && fitBesideStretch(samples, line, fontSize, isFree);
      if (shape) return { ...shape, ref: { kind: 'river', id }, labelClass: 'river' };
    }
    return undefined;
  }

  const sectionCount = Math.max(1, Math.round((course.length * scale) / SECTION_LENGTH));
  const sectionLength = course.length / sectionCount;
  return range(sectionCount).map((sectionIndex) => {
    const start = sectionIndex * sectionLength;
    const samples = sampleStretch(course, start, start + sectionLength);
    return {
      part: 'label',
      priority: getPriority('river', discharge),
      bounds: expandBox(getBoundingBox(samples), SECTION_MARGIN / scale),
      place: (isFree) => placeInSection(start, sectionLength, isFree),
    };
  });
}

export function listRiverFeatures(map: WorldMap): MapFeature[] {
  return map.terrain.rivers
    .filter((river) => river.name !== undefined)
    .map((river) => ({
      extent: getMemoizedBox(river.points),
      createCandidates: (context) => createRiverCandidates(map, river, context),
    }));
}
