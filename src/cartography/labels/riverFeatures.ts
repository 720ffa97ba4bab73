import { once, range } from 'es-toolkit';

import { memoizeByIdentity } from '@model/memoize';
import type { River } from '@model/terrain';
import { getRiverCourse } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { getOffsetFromArc, offsetArc } from './arcs';
import { expandBox, getBoundingBox } from './boxes';
import {
  getPriority,
  type Candidate,
  type IsFree,
  type LayoutContext,
  type MapFeature,
} from './candidates';
import { fitArcToStretch, measureLine, sampleStretch, type MeasuredLine } from './measuredLine';
import { createTextLine, getTrackedWidth, type TextLine } from './text';
import { setTextOnArc } from './textShapes';
import type { TextShape } from './types';

/** In screen points. */
const FONT_SIZES = { overview: 10, regional: 10.5, detail: 11.5, village: 12.5 };
/** A long river is named once in each section of about this length, in screen points. */
const SECTION_LENGTH = 480;
/** How far a name may lie from the sampled points of its section, in screen points. */
const SECTION_MARGIN = 40;
/** A river is named once it is this many times as long as its name. */
const MIN_LENGTH_RATIO = 2.2;
/** In ems. */
const TRACKING = 0.07;
/** From the river to the centre line of its name, in ems. */
const BANK_DISTANCE = 0.75;
/** A name is not set beside meanders that are wider than this, in ems. */
const MAX_MEANDER_WIDTH = 1.1;
/** Where a name is tried in its section, best first. */
const POSITION_SHARES = [0.5, 0.68, 0.32, 0.88, 0.12];

const getRiverExtent = memoizeByIdentity(getBoundingBox);

/** Sets the name above the stretch that begins at `start`, or else below it. */
function fitBesideStretch(
  course: MeasuredLine,
  start: number,
  { line, fontSize }: { line: TextLine; fontSize: number },
  isFree: IsFree,
): TextShape | undefined {
  const width = getTrackedWidth(line, TRACKING) * fontSize;
  const samples = sampleStretch(course, start, start + width);
  const arc = fitArcToStretch(samples, width);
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
  { id, discharge }: River,
  name: string,
  course: MeasuredLine,
  { scale, zoomLevel, measureText }: LayoutContext,
): Candidate[] {
  const line = createTextLine(name, 'italic', measureText);
  const fontSize = FONT_SIZES[zoomLevel] / scale;
  const width = getTrackedWidth(line, TRACKING) * fontSize;
  if (course.length <= width * MIN_LENGTH_RATIO) return [];

  const sectionCount = Math.max(1, Math.round((course.length * scale) / SECTION_LENGTH));
  const sectionLength = course.length / sectionCount;
  return range(sectionCount).map((sectionIndex) => {
    const sectionStart = sectionIndex * sectionLength;
    const samples = sampleStretch(course, sectionStart, sectionStart + sectionLength);
    return {
      part: 'label',
      priority: getPriority('river', discharge),
      bounds: expandBox(getBoundingBox(samples), SECTION_MARGIN / scale),
      place: (isFree) => {
        for (const share of POSITION_SHARES) {
          const start = sectionStart + share * (sectionLength - width);
          const shape = fitBesideStretch(course, start, { line, fontSize }, isFree);
          if (shape) return { ...shape, ref: { kind: 'river', id }, labelClass: 'river' };
        }
        return undefined;
      },
    };
  });
}

export function listRiverFeatures(map: WorldMap): MapFeature[] {
  return map.terrain.rivers.flatMap((river): MapFeature[] => {
    const { name } = river;
    if (name === undefined) return [];
    const getCourse = once(() => measureLine(getRiverCourse(map, river)));
    return [
      {
        extent: getRiverExtent(river.points),
        createCandidates: (context) => createRiverCandidates(river, name, getCourse(), context),
      },
    ];
  });
}
