import { clamp } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { easeCameraMove } from '@components/map/cameraEasing';
import { useViewerArea } from '@components/map/viewerLayout';
import { wrapLongitude, type LonLat } from '@model/regionFrame';
import type { PlanetView, ProjectionName } from '@rendering/planet/projection';

import { getFitRadius, getMaxLatitude, getMinRadius, MAX_RADIUS } from './planetCameraMath';

/** A view of the planet that lives in shared values, so that moving it renders nothing in React. */
export interface PlanetCamera {
  /** Not wrapped, so that an animation can cross the antimeridian. */
  lon: SharedValue<number>;
  lat: SharedValue<number>;
  radius: SharedValue<number>;
  view: DerivedValue<PlanetView>;
  minRadius: number;
  moveTo: (position: LonLat, radius: number) => void;
  showWholePlanet: () => void;
}

/** A view is close when its radius exceeds this share of the screen's shorter side. */
const CLOSE_RADIUS_SHARE = 0.7;
const MOVE_TIMING = { duration: 480, easing: easeCameraMove };

export function usePlanetCamera(projection: ProjectionName, initialPosition: LonLat): PlanetCamera {
  const { size, insets } = useViewerArea();
  const { width, height } = size;
  const centerX = (width + insets.left - insets.right) / 2;
  const centerY = (height + insets.top - insets.bottom) / 2;
  const fitRadius = getFitRadius(projection, size, insets);
  const closeRadius = CLOSE_RADIUS_SHARE * Math.min(width, height);
  const minRadius = getMinRadius(projection, size, insets);

  const lon = useSharedValue(initialPosition[0]);
  const lat = useSharedValue(initialPosition[1]);
  const radius = useSharedValue(fitRadius);
  const view = useDerivedValue((): PlanetView => ({
    projection,
    lon: lon.get(),
    lat: lat.get(),
    radius: radius.get(),
    centerX,
    centerY,
    width,
    height,
  }));

  // A new projection or screen size refits a distant view, and leaves a close one where it is.
  useEffect(() => {
    if (radius.get() > closeRadius) return;
    radius.set(fitRadius);
    if (projection === 'flat') lat.set(0);
  }, [projection, fitRadius, closeRadius, radius, lat]);

  return useMemo(() => {
    const moveTo = ([targetLon, targetLat]: LonLat, requestedRadius: number): void => {
      const targetRadius = clamp(requestedRadius, minRadius, MAX_RADIUS);
      const maxLat = getMaxLatitude({ ...view.get(), radius: targetRadius });
      lon.set(withTiming(lon.get() + wrapLongitude(targetLon - lon.get()), MOVE_TIMING));
      lat.set(withTiming(clamp(targetLat, -maxLat, maxLat), MOVE_TIMING));
      radius.set(withTiming(targetRadius, MOVE_TIMING));
    };
    const showWholePlanet = (): void => {
      if (projection === 'flat') moveTo([0, 0], minRadius);
      else moveTo([lon.get(), lat.get()], fitRadius);
    };
    return { lon, lat, radius, view, minRadius, moveTo, showWholePlanet };
  }, [lon, lat, radius, view, minRadius, fitRadius, projection]);
}
