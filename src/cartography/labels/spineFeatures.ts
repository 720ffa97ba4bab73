import { clamp, uniq } from 'es-toolkit';

import type { NaturalFeature } from '@model/terrain';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { offsetArc } from './arcs';
import { expandBox, getBoundingBox } from './boxes';
import { getPriority, type IsFree, type LayoutContext, type MapFeature } from './candidates';
import { fitArcToStretch, measureLine, sampleStretch } from './measuredLine';
import { createTextLine, getTrackedWidth, getTrackingForWidth } from './text';
import { setTextOnArc } from './textShapes';
import type { TextShape } from './types';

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
/** How far a name may extend beyond the box of its spine, in screen points. */
const SPINE_MARGIN = 50;

function fitAlongSpine(
  map: WorldMap,
  { kind, name, spine }: NaturalFeature,
  { scale, measureText }: LayoutContext,
  isFree: IsFree,
): TextShape | undefined {
  const { minSize, maxSize, maxTracking } = SPINE_FONTS[kind];
  const measuredSpine = measureLine(spine);
  const { length } = measuredSpine;
  const line = createTextLine(name, 'italic', measureText);
  const isOnOwnSurface = ({ runs }: TextShape): boolean =>
    runs.every((run) => isFlooded(map, run) === (kind === 'sea'));

  for (const size of uniq([clamp(length * scale * SIZE_SHARE, minSize, maxSize), minSize])) {
    const fontSize = size / scale;
    const spreadTracking = getTrackingForWidth(line, (length * SPREAD_SHARE) / fontSize);
    const tracking = clamp(spreadTracking, MIN_TRACKING, maxTracking);
    const width = getTrackedWidth(line, tracking) * fontSize;
    if (width >= length * MAX_LENGTH_RATIO) continue;

    for (const share of POSITION_SHARES) {
      const start = share * length - width / 2;
      const arc = fitArcToStretch(sampleStretch(measuredSpine, start, start + width), width);
      for (const sideOffset of SIDE_OFFSETS) {
        const shape = setTextOnArc(
          [line],
          offsetArc(arc, sideOffset * fontSize),
          fontSize,
          tracking,
        );
        if (isOnOwnSurface(shape) && isFree(shape.boxes)) return shape;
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
        bounds: expandBox(extent, SPINE_MARGIN / context.scale),
        place: (isFree) => {
          const shape = fitAlongSpine(map, feature, context, isFree);
          return shape && { ...shape, ref: { kind, id }, labelClass: kind };
        },
      },
    ],
  };
}
