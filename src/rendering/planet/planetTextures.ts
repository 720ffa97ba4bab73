import type { SkShader } from '@shopify/react-native-skia';

import type { GridSize, Rect } from '@model/geometry';
import { wrapLongitude } from '@model/regionFrame';
import { DEFAULT_VIEW_SETTINGS } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import { withDisposablesAsync } from '../disposables';
import { renderImage } from '../renderImage';
import type { Scene } from '../scene';
import { FilterMode, MipmapMode, TileMode } from '../skiaApi';
import { createTargetSurface } from '../tileRenderer';
import type { RenderControls } from '../timeSlicing';
import type { PlanetLook } from './planetStyle';
import { getVisibleBounds, type PlanetView } from './projection';

/** An equirectangular picture of all or part of a planet. Its owner disposes `pixels`. */
export interface PlanetTexture extends GridSize {
  pixels: SkShader;
  /** The part that it shows, as shares of the whole map. It may run past the antimeridian. */
  rect: Rect;
}

export interface TextureSource {
  scene: Scene;
  map: WorldMap;
  look: PlanetLook;
  /** Pixels per point of the screen. */
  pixelRatio: number;
}

/** The equator's length in the overview, in points: about that of a globe on a phone. */
const OVERVIEW_EQUATOR_POINTS = 1280;
/** A third pixel per point would more than double the memory for little visible gain. */
const MAX_PIXEL_RATIO = 2;
const MAX_DETAIL_SIDE = 2048;
/** The overview is sharp enough until it is enlarged by this factor. */
const MIN_DETAIL_ENLARGEMENT = 1.25;

export function renderOverviewTexture(
  source: TextureSource,
  controls: RenderControls,
): Promise<PlanetTexture> {
  const height = Math.round((OVERVIEW_EQUATOR_POINTS * getTexturePixelRatio(source)) / 2);
  const pixelRect = { x: 0, y: 0, width: 2 * height, height };
  return renderTexture(source, pixelRect, pixelRect.width, OVERVIEW_EQUATOR_POINTS, controls);
}

/** What `view` shows, at its own scale; undefined when the overview is about as sharp. */
export async function renderDetailTexture(
  source: TextureSource,
  view: PlanetView,
  controls: RenderControls,
): Promise<PlanetTexture | undefined> {
  const { lon0, lat0, lon1, lat1 } = getVisibleBounds(view);
  const pixelRatio = getTexturePixelRatio(source);
  const equatorPoints = 2 * Math.PI * view.radius;
  const pixelsPerDegree = Math.floor(
    Math.min(
      (equatorPoints * pixelRatio) / 360,
      MAX_DETAIL_SIDE / Math.max(lon1 - lon0, lat1 - lat0),
    ),
  );
  const equatorPixels = 360 * pixelsPerDegree;
  if (equatorPixels < MIN_DETAIL_ENLARGEMENT * OVERVIEW_EQUATOR_POINTS * pixelRatio)
    return undefined;
  const pixelRect = {
    x: Math.floor((wrapLongitude(lon0) + 180) * pixelsPerDegree),
    y: Math.floor((90 - lat1) * pixelsPerDegree),
    width: Math.ceil((lon1 - lon0) * pixelsPerDegree),
    height: Math.ceil((lat1 - lat0) * pixelsPerDegree),
  };
  return renderTexture(source, pixelRect, equatorPixels, equatorPoints, controls);
}

function getTexturePixelRatio({ pixelRatio }: TextureSource): number {
  return Math.min(pixelRatio, MAX_PIXEL_RATIO);
}

/** Draws `pixelRect` of a map that is `equatorPixels` wide and has lines for `equatorPoints`. */
function renderTexture(
  { scene, map, look }: TextureSource,
  { x, y, width, height }: Rect,
  equatorPixels: number,
  equatorPoints: number,
  controls: RenderControls,
): Promise<PlanetTexture> {
  const pixelRatio = equatorPixels / equatorPoints;
  const cellsPerPixel = map.grid.width / equatorPixels;
  const overlays = {
    ...DEFAULT_VIEW_SETTINGS.overlays,
    roads: false,
    borders: look === 'political',
  };
  const viewSettings = { ...DEFAULT_VIEW_SETTINGS, style: look, overlays };
  const westWidth = Math.min(width, equatorPixels - x);
  const parts = [
    { mapX: x, textureX: 0, partWidth: westWidth },
    { mapX: 0, textureX: westWidth, partWidth: width - westWidth },
  ].filter(({ partWidth }) => partWidth > 0);

  const rect = {
    x: x / equatorPixels,
    y: (2 * y) / equatorPixels,
    width: width / equatorPixels,
    height: (2 * height) / equatorPixels,
  };

  return withDisposablesAsync(async (track) => {
    const surface = track(createTargetSurface(scene.skia, { width, height }));
    for (const { mapX, textureX, partWidth } of parts) {
      const viewport = {
        x: mapX * cellsPerPixel,
        y: y * cellsPerPixel,
        scale: equatorPoints / map.grid.width,
        width: partWidth / pixelRatio,
        height: height / pixelRatio,
      };
      const options = { map, viewSettings, viewport, pixelRatio, isUnannotated: true };
      const part = track(await renderImage(scene, options, controls));
      surface.getCanvas().drawImage(part, textureX, 0);
    }
    const tileX = width === equatorPixels ? TileMode.Repeat : TileMode.Clamp;
    const image = track(surface.makeImageSnapshot());
    const pixels = image.makeShaderOptions(
      tileX,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
    );
    return { pixels, rect, width, height };
  });
}
