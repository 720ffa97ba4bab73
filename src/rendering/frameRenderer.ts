import { getVisibleRect, type Viewport } from '@cartography/viewport';
import type { GridSize, Rect } from '@model/geometry';

import type { DrawOptions } from './drawMap';
import { type RenderedViewport, renderViewport } from './renderViewport';
import type { Scene } from './scene';
import { type RenderControls, startTimeSlicing } from './timeSlicing';

/** What a map canvas shows, wherever its camera is. */
export type MapDrawing = Omit<DrawOptions, 'viewport' | 'pixelRatio'>;

/** A finished picture of part of a map. */
export interface MapFrame extends RenderedViewport {
  /** The area that it shows, in cells. */
  rect: Rect;
}

export interface FrameRenderer {
  /** The viewport and a margin round it, at the resolution of the screen. */
  renderView: (
    drawing: MapDrawing,
    viewport: Viewport,
    controls: RenderControls,
  ) => Promise<MapFrame>;
  /** The whole map, small and without names. It shows where a gesture outruns the view's frame. */
  renderBackdrop: (drawing: MapDrawing, controls: RenderControls) => Promise<MapFrame>;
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

/** Frames are raster images, so the UI thread runs no shader and uses no object of the scene. */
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

  async function renderFrame(
    drawing: MapDrawing,
    area: Rect,
    scale: number,
    controls: RenderControls,
  ): Promise<MapFrame> {
    const width = Math.min(surfaceWidth, Math.round(area.width * scale * pixelRatio));
    const height = Math.min(surfaceHeight, Math.round(area.height * scale * pixelRatio));
    const viewport = { ...area, scale, width: width / pixelRatio, height: height / pixelRatio };
    const options = { ...drawing, viewport, pixelRatio };
    const rendered = await renderViewport(scene, options, startTimeSlicing(controls));
    return { ...rendered, rect: getVisibleRect(viewport) };
  }

  return {
    renderView: (drawing, viewport, controls) =>
      renderFrame(drawing, getVisibleRect(viewport, margin), viewport.scale, controls),
    renderBackdrop: ({ map, viewSettings }, controls) => {
      const wholeGrid = { x: 0, y: 0, scale: 1, width: map.grid.width, height: map.grid.height };
      const area = getVisibleRect(wholeGrid, map.grid.width * BACKDROP_MARGIN_SHARE);
      const maxWidth = Math.min(surfaceWidth, MAX_BACKDROP_WIDTH);
      const scale = Math.min(maxWidth / area.width, surfaceHeight / area.height) / pixelRatio;
      return renderFrame({ map, viewSettings, isUnannotated: true }, area, scale, controls);
    },
  };
}
