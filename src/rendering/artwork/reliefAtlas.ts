import type { SkImage } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';

import { getZoomStepScale } from '@cartography/relief/peaks';
import {
  getReliefSizes,
  RELIEF_KINDS,
  type ReliefKind,
  VARIANT_COUNT,
} from '@cartography/relief/reliefKinds';
import { createRandom } from '@generation/random';
import type { Point, Rect } from '@model/geometry';

import { withDisposables } from '../disposables';
import { type Painter, withPainter } from '../painter';
import type { SkiaApi } from '../skiaApi';
import { drawDune, drawHill, drawMountain } from './landforms';
import {
  drawBroadleaf,
  drawConifer,
  drawGrass,
  drawGrove,
  drawMarsh,
  drawPalm,
  type DrawRelief,
} from './vegetation';

/** The variants of one kind, in pixels. `anchor` is the symbol's base within each rectangle. */
interface SpriteRow {
  rects: Rect[];
  anchor: Point;
}

/** Sepia's symbols drawn at their final resolution, so that thousands take one draw call. */
interface ReliefAtlas {
  image: SkImage;
  rows: Record<ReliefKind, SpriteRow>;
}

export interface ReliefAtlasCache {
  /** The atlas is valid until the next call. */
  getAtlas: (zoomStep: number, pixelRatio: number) => ReliefAtlas;
  dispose: () => void;
}

const NIB_WIDTH = { atUnitScale: 0.72, exponent: 0.2 };
/** Room for the strokes that overshoot a symbol's size: screen points, plus a share of its width. */
const PADDING = { fixed: 1.5, widthShare: 0.08 };

function getDrawFunction(kind: ReliefKind, zoomStep: number): DrawRelief {
  const createGrove =
    (treeKind: ReliefKind, drawTrees: DrawRelief[]): DrawRelief =>
    (pen, size) =>
      drawGrove(pen, size, getReliefSizes(zoomStep)[treeKind], drawTrees);
  return {
    highPeak: drawMountain,
    mountain: drawMountain,
    lowMountain: drawMountain,
    hill: drawHill,
    broadleaf: drawBroadleaf,
    broadleafGrove: createGrove('broadleaf', [drawBroadleaf]),
    conifer: drawConifer,
    coniferGrove: createGrove('conifer', [drawConifer]),
    palm: drawPalm,
    palmGrove: createGrove('palm', [drawPalm, drawBroadleaf]),
    crag: drawMountain,
    marsh: drawMarsh,
    dune: drawDune,
    grass: drawGrass,
  }[kind];
}

/** Draws one symbol, in screen points, with the middle of its base at the origin. */
export function drawReliefSymbol(
  painter: Painter,
  { kind, variant }: { kind: ReliefKind; variant: number },
  zoomStep: number,
): void {
  const nibWidth = NIB_WIDTH.atUnitScale * getZoomStepScale(zoomStep) ** NIB_WIDTH.exponent;
  const pen = { painter, nibWidth, random: createRandom(variant, kind) };
  getDrawFunction(kind, zoomStep)(pen, getReliefSizes(zoomStep)[kind]);
}

function layOutRows(zoomStep: number, pixelRatio: number): ReliefAtlas['rows'] {
  let y = 0;
  const entries = RELIEF_KINDS.map((kind) => {
    const size = getReliefSizes(zoomStep)[kind];
    const padding = PADDING.fixed + PADDING.widthShare * size.width;
    const halfWidth = Math.ceil((size.width / 2 + padding) * pixelRatio);
    const anchorY = Math.ceil((size.height + padding) * pixelRatio);
    const [width, height] = [2 * halfWidth, anchorY + Math.ceil(padding * pixelRatio)];
    const rects = range(VARIANT_COUNT).map((variant) => ({ x: variant * width, y, width, height }));
    y += height;
    return [kind, { rects, anchor: [halfWidth, anchorY] }];
  });
  return Object.fromEntries(entries);
}

function createAtlas(skia: SkiaApi, zoomStep: number, pixelRatio: number): ReliefAtlas {
  const rows = layOutRows(zoomStep, pixelRatio);
  const rects = RELIEF_KINDS.flatMap((kind) => rows[kind].rects);
  const width = Math.max(...rects.map((rect) => rect.x + rect.width));
  const height = Math.max(...rects.map((rect) => rect.y + rect.height));

  function drawRow(painter: Painter, kind: ReliefKind): void {
    const { anchor } = rows[kind];
    rows[kind].rects.forEach(({ x, y }, variant) =>
      painter.isolateState(() => {
        painter.canvas.translate(x + anchor[0], y + anchor[1]);
        painter.canvas.scale(pixelRatio, pixelRatio);
        drawReliefSymbol(painter, { kind, variant }, zoomStep);
      }),
    );
  }

  return withDisposables((track) => {
    // A CPU surface, because its image can be drawn on any thread and by any GPU context.
    const surface = track(skia.Surface.Make(width, height));
    withPainter(skia, surface.getCanvas(), (painter) => {
      painter.canvas.clear(skia.Color('transparent'));
      RELIEF_KINDS.forEach((kind) => drawRow(painter, kind));
    });
    return { rows, image: surface.makeImageSnapshot() };
  });
}

/** Keeps the most recent atlas, which serves every frame until the zoom step changes. */
export function createReliefAtlasCache(skia: SkiaApi): ReliefAtlasCache {
  let cached: { zoomStep: number; pixelRatio: number; atlas: ReliefAtlas } | undefined;
  const dispose = (): void => {
    cached?.atlas.image.dispose();
    cached = undefined;
  };
  return {
    dispose,
    getAtlas: (zoomStep, pixelRatio) => {
      if (cached?.zoomStep === zoomStep && cached.pixelRatio === pixelRatio) return cached.atlas;
      dispose();
      cached = { zoomStep, pixelRatio, atlas: createAtlas(skia, zoomStep, pixelRatio) };
      return cached.atlas;
    },
  };
}
