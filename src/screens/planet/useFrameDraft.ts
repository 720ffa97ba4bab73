import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { findFrameProblem, type FrameProblem } from '@model/frameProblems';
import { PLANET_RADIUS_KM, type RegionRect } from '@model/geometry';
import { RADIANS_PER_DEGREE } from '@model/portableMath';
import {
  areFramesOverlapping,
  DEFAULT_FRAME_WIDTH_KM,
  getFrameCenter,
  getFrameSizeKm,
  type LonLat,
} from '@model/regionFrame';
import type { WorldMap } from '@model/worldMap';
import type { DrawnFrame } from '@rendering/planet/drawPlanet';
import type { NamedRegion } from '@rendering/planet/planetLabels';

import { dragFrame, placeFrame, scaleFrame, type FrameDraft } from './frameEditing';
import { useMinFrameLeft } from './framePanelLayout';
import type { FrameGrab } from './planetCameraMath';
import type { PlanetCamera } from './usePlanetCamera';

export interface CheckedDraft extends FrameDraft {
  problem?: FrameProblem;
  overlappedRegionName?: string;
}

interface FrameActions {
  placeFrameAt: (position: LonLat) => void;
  dragFrameTo: (grab: FrameGrab, position: LonLat) => void;
  scaleFrameBy: (factor: number) => void;
  clearFrame: () => void;
}

/** On screen, a newly placed frame is wide enough to hold and leaves room for its neighbours. */
const MIN_PLACED_WIDTH_POINTS = 150;
const MAX_PLACED_WIDTH_POINTS = 280;

function showFrame(camera: PlanetCamera, rect: RegionRect, minLeft: number): void {
  const widthRad =
    camera.view.get().projection === 'flat'
      ? (rect.lon1 - rect.lon0) * RADIANS_PER_DEGREE
      : getFrameSizeKm(rect).widthKm / PLANET_RADIUS_KM;
  const widthPoints = clamp(
    widthRad * camera.radius.get(),
    MIN_PLACED_WIDTH_POINTS,
    MAX_PLACED_WIDTH_POINTS,
  );
  const shiftPoints = Math.max(0, minLeft + widthPoints / 2 - camera.view.get().centerX);
  const shiftDeg = (shiftPoints / widthPoints) * (rect.lon1 - rect.lon0);
  const [lon, lat] = getFrameCenter(rect);
  camera.moveTo([lon - shiftDeg, lat], widthPoints / widthRad);
}

/** The frame of the region that the user is choosing. The actions keep their identity. */
export function useFrameDraft(
  planet: WorldMap,
  regions: readonly NamedRegion[],
  camera: PlanetCamera,
): { draft?: CheckedDraft; drawnFrame: SharedValue<DrawnFrame | undefined> } & FrameActions {
  const [draft, setDraft] = useState<CheckedDraft>();
  const drawnFrame = useSharedValue<DrawnFrame | undefined>(undefined);
  const minFrameLeft = useMinFrameLeft();

  const actions = useMemo((): FrameActions => {
    const regionRects = regions.map(({ regionRect }) => regionRect);
    const showDraft = ({ rect, isSnapped }: FrameDraft): void => {
      const problem = findFrameProblem(planet, rect);
      const overlapped = regions.find(({ regionRect }) => areFramesOverlapping(rect, regionRect));
      drawnFrame.set({ rect, isValid: problem === undefined });
      setDraft({ rect, isSnapped, problem, overlappedRegionName: overlapped?.name });
    };
    return {
      placeFrameAt: (position) => {
        const current = drawnFrame.get();
        const widthKm = current ? getFrameSizeKm(current.rect).widthKm : DEFAULT_FRAME_WIDTH_KM;
        const placed = placeFrame(position, widthKm, regionRects);
        showDraft(placed);
        showFrame(camera, placed.rect, minFrameLeft);
      },
      dragFrameTo: (grab, position) => showDraft(dragFrame(grab, position, regionRects)),
      scaleFrameBy: (factor) => {
        const current = drawnFrame.get();
        if (current) showDraft(scaleFrame(current.rect, factor));
      },
      clearFrame: () => {
        drawnFrame.set(undefined);
        setDraft(undefined);
      },
    };
  }, [planet, regions, camera, drawnFrame, minFrameLeft]);

  return { draft, drawnFrame, ...actions };
}
