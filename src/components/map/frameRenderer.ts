import { ClipOp, Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import type { LabelLayout } from '@cartography/labels/types';
import { getVisibleRect, type Viewport } from '@cartography/viewport';
import { createAppError } from '@model/errors';
import type { GridSize, Rect } from '@model/geometry';
import { drawMap, type DrawOptions } from '@rendering/drawMap';
import type { Scene } from '@rendering/scene';

/** What a map canvas shows, wherever its camera is. */
export type MapDrawing = Omit<DrawOptions, 'viewport' | 'pixelRatio'>;

/** A finished picture of part of a map. Its receiver disposes the image. */
export interface MapFrame {
  image: SkImage;
  /** The area that the image shows, in cells. */
  rect: Rect;
  layout: LabelLayout;
}

export interface FrameRenderer {
  /** The viewport and a margin round it, at the resolution of the screen. */
  renderView: (drawing: MapDrawing, viewport: Viewport) => MapFrame;
  /** The whole map, small and without names. It shows where a gesture outruns the view's frame. */
  renderBackdrop: (drawing: MapDrawing) => MapFrame;
}

/** Drawn beyond each side of the view, in screen points. */
export const FRAME_MARGIN = 96;
/** The texture size that every supported GPU offers, in pixels. */
const MAX_SURFACE_SIZE = 4096;
/** Bounds a frame to 32 MB. The GPU surface, its readback and the uploaded texture each hold one. */
const MAX_FRAME_PIXELS = 8_000_000;
/** In pixels. */
const MAX_BACKDROP_WIDTH = 1536;
/** The backdrop's margin, which holds a style's frame, as a share of the grid's width. */
const BACKDROP_MARGIN_SHARE = 0.05;
const INITIAL_SAVE_COUNT = 1;

let sharedSurface: SkSurface | null = null;

/** Every canvas fills the screen, so all share one surface, which a rotation replaces. */
function getSurface(width: number, height: number): SkSurface {
  if (sharedSurface?.width() !== width || sharedSurface.height() !== height) {
    sharedSurface?.dispose();
    sharedSurface = Skia.Surface.MakeOffscreen(width, height);
  }
  if (!sharedSurface)
    throw createAppError('outOfMemory', `No surface of ${width}x${height} pixels`);
  return sharedSurface;
}

/** The screen's pixel ratio, reduced where a frame would exceed the texture or memory limit. */
export function getFramePixelRatio(viewSize: GridSize, screenPixelRatio: number): number {
  const width = viewSize.width + 2 * FRAME_MARGIN;
  const height = viewSize.height + 2 * FRAME_MARGIN;
  return Math.min(
    screenPixelRatio,
    MAX_SURFACE_SIZE / Math.max(width, height),
    Math.sqrt(MAX_FRAME_PIXELS / (width * height)),
  );
}

/**
 * Draws frames on a GPU surface of the JavaScript thread and reads them back. The UI thread then
 * only moves an image: it runs no shader, and never touches an object of the scene.
 */
export function createFrameRenderer(
  scene: Scene,
  viewSize: GridSize,
  screenPixelRatio: number,
): FrameRenderer {
  const pixelRatio = getFramePixelRatio(viewSize, screenPixelRatio);
  // Whole pixels, so that a frame at rest is not resampled.
  const margin = Math.floor(FRAME_MARGIN * pixelRatio) / pixelRatio;
  const surfaceWidth = Math.floor((viewSize.width + 2 * margin) * pixelRatio);
  const surfaceHeight = Math.floor((viewSize.height + 2 * margin) * pixelRatio);

  const renderFrame = (drawing: MapDrawing, area: Rect, scale: number): MapFrame => {
    const width = Math.min(surfaceWidth, Math.round(area.width * scale * pixelRatio));
    const height = Math.min(surfaceHeight, Math.round(area.height * scale * pixelRatio));
    const pixelRect = Skia.XYWHRect(0, 0, width, height);
    const viewport = { ...area, scale, width: width / pixelRatio, height: height / pixelRatio };
    const surface = getSurface(surfaceWidth, surfaceHeight);
    const canvas = surface.getCanvas();
    // The canvas is shared, so a frame that threw has left its clip and transform on it.
    canvas.restoreToCount(INITIAL_SAVE_COUNT);
    canvas.save();
    canvas.clipRect(pixelRect, ClipOp.Intersect, false);
    canvas.scale(pixelRatio, pixelRatio);
    const layout = drawMap(canvas, scene, { ...drawing, viewport, pixelRatio });
    canvas.restore();
    surface.flush();
    const texture = surface.makeImageSnapshot(pixelRect);
    const image = texture.makeNonTextureImage();
    texture.dispose();
    if (!image) throw createAppError('outOfMemory', `No image of ${width}x${height} pixels`);
    return { image, rect: getVisibleRect(viewport), layout };
  };

  return {
    renderView: (drawing, viewport) =>
      renderFrame(drawing, getVisibleRect(viewport, margin), viewport.scale),
    renderBackdrop: ({ map, viewSettings }) => {
      const wholeGrid = { x: 0, y: 0, scale: 1, width: map.grid.width, height: map.grid.height };
      const area = getVisibleRect(wholeGrid, map.grid.width * BACKDROP_MARGIN_SHARE);
      const maxWidth = Math.min(surfaceWidth, MAX_BACKDROP_WIDTH);
      const scale = Math.min(maxWidth / area.width, surfaceHeight / area.height) / pixelRatio;
      const hexGrid = { ...viewSettings.hexGrid, isVisible: false };
      return renderFrame(
        { map, viewSettings: { ...viewSettings, hexGrid }, isUnannotated: true },
        area,
        scale,
      );
    },
  };
}
