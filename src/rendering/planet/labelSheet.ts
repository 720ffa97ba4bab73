import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@model/geometry';

import { withDisposablesAsync } from '../disposables';
import type { TextStyle } from '../labels/textPainter';
import { withPainter } from '../painter';
import type { Scene } from '../scene';
import { getMapStyle } from '../styles/mapStyles';
import { createTargetSurface } from '../tileRenderer';
import { type RenderControls, startTimeSlicing } from '../timeSlicing';
import type { PlanetLabel } from './planetLabels';
import { getLabelStyles, REGION_TAG_COLOR, SETTLEMENT_DOTS } from './planetStyle';
import type { TextureSource } from './planetTextures';

/** A label's picture. Lengths are in screen points, except for `source`, which is in pixels. */
export interface LabelSprite extends Pick<PlanetLabel, 'position' | 'minRadius'> {
  source: Rect;
  width: number;
  height: number;
  /** From the left edge to the point that lies on `position`. */
  anchorX: number;
}

/** Every label drawn once, so that a frame only copies pictures. Its owner disposes `pixels`. */
export interface LabelSheet {
  pixels: SkImage;
  sprites: LabelSprite[];
}

const SHEET_WIDTH_PIXELS = 2048;
const LINE_HEIGHT_EMS = 1.55;
/** In screen points. */
const TEXT_PADDING = 3;
const TAG_PADDING = 7;
const DOT_WIDTH = 10;

export async function renderLabelSheet(
  source: TextureSource,
  labels: PlanetLabel[],
  controls: RenderControls,
): Promise<LabelSheet> {
  const { scene, pixelRatio } = source;
  const yieldIfDue = startTimeSlicing(controls);
  await yieldIfDue();
  const styles = getLabelStyles(getMapStyle(source.map.grid, source.look).labels);
  const { sprites, heightPixels } = packSprites(source, labels, styles);
  const pixels = await withDisposablesAsync(async (track) => {
    const sheetSize = { width: SHEET_WIDTH_PIXELS, height: heightPixels };
    const surface = track(createTargetSurface(scene.skia, sheetSize));
    const canvas = surface.getCanvas();
    canvas.clear(scene.skia.Color('transparent'));
    for (const [index, sprite] of sprites.entries()) {
      await yieldIfDue();
      canvas.save();
      canvas.translate(sprite.source.x, sprite.source.y);
      canvas.scale(pixelRatio, pixelRatio);
      drawLabel(canvas, scene, labels[index], sprite, styles[labels[index].kind]);
      canvas.restore();
    }
    return surface.makeImageSnapshot();
  });
  return { pixels, sprites };
}

/** Lays the labels out in rows, a pixel apart so that filtering does not mix them. */
function packSprites(
  { scene, pixelRatio }: TextureSource,
  labels: PlanetLabel[],
  styles: Record<PlanetLabel['kind'], TextStyle>,
): { sprites: LabelSprite[]; heightPixels: number } {
  const cursor = { x: 0, y: 0, bottom: 1 };
  const sprites = labels.map((label): LabelSprite => {
    const size = measureLabel(scene, label, styles[label.kind]);
    const [width, height] = [size.width * pixelRatio, size.height * pixelRatio];
    if (cursor.x + width > SHEET_WIDTH_PIXELS) Object.assign(cursor, { x: 0, y: cursor.bottom });
    const rect = { x: cursor.x, y: cursor.y, width, height };
    cursor.x += Math.ceil(width) + 1;
    cursor.bottom = Math.max(cursor.bottom, cursor.y + Math.ceil(height) + 1);
    return { ...size, source: rect, position: label.position, minRadius: label.minRadius };
  });
  return { sprites, heightPixels: cursor.bottom };
}

function getLabelText({ kind, name }: PlanetLabel): string {
  return kind === 'country' ? name.toUpperCase() : name;
}

function measureLabel(
  { fonts }: Scene,
  label: PlanetLabel,
  { face, fontSize }: TextStyle,
): Pick<LabelSprite, 'width' | 'height' | 'anchorX'> {
  const padding = label.kind === 'region' ? TAG_PADDING : TEXT_PADDING;
  const width = fonts.measureText(getLabelText(label), face) * fontSize + 2 * padding;
  const height = LINE_HEIGHT_EMS * fontSize;
  return SETTLEMENT_DOTS[label.kind]
    ? { width: width + DOT_WIDTH - TEXT_PADDING, height, anchorX: DOT_WIDTH / 2 }
    : { width, height, anchorX: width / 2 };
}

function drawLabel(
  canvas: SkCanvas,
  { skia, labelLayer }: Scene,
  label: PlanetLabel,
  { width, height, anchorX }: LabelSprite,
  style: TextStyle,
): void {
  const y = height / 2;
  const dot = SETTLEMENT_DOTS[label.kind];
  withPainter(skia, canvas, (painter) => {
    if (label.kind === 'region') {
      const tag = { rect: { x: 0, y: 0, width, height }, rx: y, ry: y };
      canvas.drawRRect(tag, painter.getFillPaint(REGION_TAG_COLOR));
    }
    dot?.forEach(({ radius, color }) =>
      canvas.drawCircle(anchorX, y, radius, painter.getFillPaint(color)),
    );
  });
  const placement = dot ? ({ x: DOT_WIDTH, align: 'left' } as const) : { x: anchorX };
  labelLayer.drawText(canvas, getLabelText(label), { ...style, ...placement, y });
}
