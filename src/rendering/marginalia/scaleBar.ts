import { range } from 'es-toolkit';

import { getScaleBar } from '@cartography/scaleBar';
import type { DistanceUnit } from '@model/viewSettings';

import type { DrawContext } from '../drawContext';
import type { Inset } from './types';

/** Lengths are in sheet units. */
const MAX_BAR_LENGTH = 190;
const BAR = { y: 20, height: 4 };
const OUTLINE_WIDTH = 0.7;
const SEGMENT_COUNT = 4;
const PANEL = { height: 31, leftPadding: 6, rightPadding: 28 };
const FONT_SIZE = 10.5;
const NUMBER_Y = 11;
const UNIT_GAP = 5;

/** `unitCells` is the size of a sheet unit. On a planet the bar holds for the middle row. */
export function createScaleBar(context: DrawContext, unit: DistanceUnit, unitCells: number): Inset {
  const { painter, scene, map, style } = context;
  const { canvas } = painter;
  const { ink, paper } = style.symbols;
  const maxLengthCells = MAX_BAR_LENGTH * unitCells;
  const { distance, lengthCells } = getScaleBar(
    map.grid,
    map.grid.height / 2,
    maxLengthCells,
    unit,
  );
  const bar = { ...BAR, x: PANEL.leftPadding, width: lengthCells / unitCells };
  const size = { width: bar.x + bar.width + PANEL.rightPadding, height: PANEL.height };
  const font = {
    face: 'regular',
    fontSize: FONT_SIZE,
    color: ink,
    // A style with its own colour for sea names has a dark sea, and a dark halo for them.
    haloColor: style.labels.sea ? style.labels.halo : style.labels.seaHalo,
  } as const;

  function draw(): void {
    const width = bar.width / SEGMENT_COUNT;
    for (const index of range(SEGMENT_COUNT)) {
      const paint = painter.getFillPaint(index % 2 ? paper : ink);
      canvas.drawRect({ ...bar, x: bar.x + index * width, width }, paint);
    }
    canvas.drawRect(bar, painter.getStrokePaint({ color: ink, width: OUTLINE_WIDTH }));
    for (const share of [0, 0.5, 1]) {
      const position = { x: bar.x + share * bar.width, y: NUMBER_Y };
      scene.labelLayer.drawText(canvas, String(share * distance), { ...font, ...position });
    }
    const unitPosition = { x: bar.x + bar.width + UNIT_GAP, y: bar.y + bar.height / 2 };
    scene.labelLayer.drawText(canvas, unit, { ...font, ...unitPosition, align: 'left' });
  }

  return { ...size, preferredAnchor: [0, 1], draw };
}
