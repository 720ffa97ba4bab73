import { clamp, uniq } from 'es-toolkit';

import { measureLine, type MeasuredLine } from '@grid/curves';
import type { NaturalFeature } from '@model/terrain';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { offsetArc, type Arc } from './arcs';
import { expandBox, getBoundingBox } from './boxes';
import {
  getPriority,
  MAX_REACH,
  type IsFree,
  type LayoutContext,
  type MapFeature,
} from './candidates';
import { fitArcToStretch, sampleStretch } from './stretches';
import {
  createTextLine,
  getTrackedWidth,
  getTrackingForWidth,
  halveText,
  type TextLine,
} from './text';
import { setTextOnArc } from './textShapes';
import type { MeasureText, TextShape } from './types';

/** Sizes are in screen points, tracking in ems. */
const SPINE_FONTS = {
  sea: { minSize: 9.5, maxSize: 19, maxTracking: 0.4 },
  range: { minSize: 10, maxSize: 14.5, maxTracking: 0.3 },
};
const MIN_TRACKING = 0.08;
/** The preferred font size as a share of the spine's length. */
const SIZE_SHARE = 0.065;
/** The share of the spine over which a name is spread. */
const SPREAD_SHARE = 0.7;
/** A name may be this many times as long as its spine. */
const MAX_LENGTH_RATIO = 1.15;
/** Where the middle of a name is tried along the spine, best first. */
const POSITION_SHARES = [0.5, 0.38, 0.62];
/** Distances from the spine that are tried, in ems. */
const SIDE_OFFSETS = [0, -1.1, 1.1];
/** Drawn mountains give way to a name, so a name on the spine would erase its own range. */
const FOOTHILL_OFFSETS = [1.3, -2, 2.2];
/** A sea whose spine is steeper than this, in radians, gets a level name if there is room. */
const MAX_SEA_TILT = 0.9;
/** Of a level name, in ems. */
const LEVEL_TRACKING = 0.16;

/** One way to set a name. */
interface TextSetting {
  lines: TextLine[];
  arc: Arc;
  tracking: number;
}

/** The ways to set the name at one position on the spine, best first. */
function listSettings(
  { kind, name }: NaturalFeature,
  spine: MeasuredLine,
  { fontSize, positionShare }: { fontSize: number; positionShare: number },
  measureText: MeasureText,
): TextSetting[] {
  const line = createTextLine(name, 'italic', measureText);
  const spreadTracking = getTrackingForWidth(line, (spine.length * SPREAD_SHARE) / fontSize);
  const tracking = clamp(spreadTracking, MIN_TRACKING, SPINE_FONTS[kind].maxTracking);
  const width = getTrackedWidth(line, tracking) * fontSize;
  const start = positionShare * spine.length - width / 2;
  const arc = fitArcToStretch(sampleStretch(spine, start, start + width), width);
  const curved = width < spine.length * MAX_LENGTH_RATIO ? [{ lines: [line], arc, tracking }] : [];
  if (kind === 'range' || width / 2 >= spine.length * MAX_LENGTH_RATIO) return curved;

  const texts = name.includes(' ') ? halveText(name) : [name];
  const level = {
    lines: texts.map((text) => createTextLine(text, 'italic', measureText)),
    arc: { x: arc.x, y: arc.y, angle: 0, curvature: 0 },
    tracking: LEVEL_TRACKING,
  };
  return Math.abs(arc.angle) > MAX_SEA_TILT ? [level, ...curved] : [...curved, level];
}

function fitAlongSpine(
  map: WorldMap,
  feature: NaturalFeature,
  { scale, measureText, styleName }: LayoutContext,
  isFree: IsFree,
): TextShape | undefined {
  const { minSize, maxSize } = SPINE_FONTS[feature.kind];
  const spine = measureLine(feature.spine);
  const sideOffsets =
    styleName === 'sepia' && feature.kind === 'range' ? FOOTHILL_OFFSETS : SIDE_OFFSETS;
  const isOnOwnSurface = ({ runs }: TextShape): boolean =>
    runs.every((run) => isFlooded(map, run) === (feature.kind === 'sea'));

  for (const size of uniq([clamp(spine.length * scale * SIZE_SHARE, minSize, maxSize), minSize])) {
    const fontSize = size / scale;
    for (const positionShare of POSITION_SHARES) {
      const settings = listSettings(feature, spine, { fontSize, positionShare }, measureText);
      for (const { lines, arc, tracking } of settings) {
        for (const offset of sideOffsets) {
          const shape = setTextOnArc(lines, offsetArc(arc, offset * fontSize), fontSize, tracking);
          if (isOnOwnSurface(shape) && isFree(shape.boxes)) return shape;
        }
      }
    }
  }
  return undefined;
}

/** A range or a sea, named in spaced italics along its spine. */
export function createSpineFeature(map: WorldMap, feature: NaturalFeature): MapFeature {
  const { id, kind, breadth } = feature;
  const extent = getBoundingBox(feature.spine);
  return {
    extent,
    createCandidates: (context) => [
      {
        part: 'label',
        priority: getPriority(kind, breadth),
        bounds: expandBox(extent, MAX_REACH.y / context.scale),
        place: (isFree) => {
          const shape = fitAlongSpine(map, feature, context, isFree);
          return shape && { ...shape, ref: { kind, id }, labelClass: kind };
        },
      },
    ],
  };
}
