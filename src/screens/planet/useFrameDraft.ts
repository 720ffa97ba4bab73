import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { findFrameProblem, type FrameProblem } from '@model/frameProblems';
import { PLANET_RADIUS_KM } from '@model/geometry';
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
import type { FrameGrab } from './planetCameraMath';
import type { PlanetCamera } from './usePlanetCamera';

export interface CheckedDraft extends FrameDraft {
  problem?: FrameProblem;
  overlappedRegionName?: string;
}

interface FrameActions {
  placeAt: (position: LonLat) => void;
  dragTo: (grab: FrameGrab, position: LonLat) => void;
  scaleBy: (factor: number) => void;
  clearFrame: () => void;
}

/** A frame narrower than this on screen is hard to hold, so placing one moves the camera closer. */
const MIN_PLACED_WIDTH_POINTS = 110;
const ZOOMED_WIDTH_POINTS = 150;

/** The frame of the region that the user is choosing. The actions keep their identity. */
export function useFrameDraft(
  planet: WorldMap,
  regions: readonly NamedRegion[],
  camera: PlanetCamera,
): { draft?: CheckedDraft; drawnFrame: SharedValue<DrawnFrame | undefined> } & FrameActions {
  const [draft, setDraft] = useState<CheckedDraft>();
  const drawnFrame = useSharedValue<DrawnFrame | undefined>(undefined);

  const actions = useMemo((): FrameActions => {
    const regionRects = regions.map(({ regionRect }) => regionRect);
    const showDraft = ({ rect, isSnapped }: FrameDraft): void => {
      const problem = findFrameProblem(planet, rect);
      const overlapped = regions.find(({ regionRect }) => areFramesOverlapping(rect, regionRect));
      drawnFrame.set({ rect, isValid: problem === undefined });
      setDraft({ rect, isSnapped, problem, overlappedRegionName: overlapped?.name });
    };
    return {
      placeAt: (position) => {
        const current = drawnFrame.get();
        const widthKm = current ? getFrameSizeKm(current.rect).widthKm : DEFAULT_FRAME_WIDTH_KM;
        const placed = placeFrame(position, widthKm, regionRects);
        showDraft(placed);
        const widthRad = getFrameSizeKm(placed.rect).widthKm / PLANET_RADIUS_KM;
        if (widthRad * camera.radius.get() < MIN_PLACED_WIDTH_POINTS) {
          camera.moveTo(getFrameCenter(placed.rect), ZOOMED_WIDTH_POINTS / widthRad);
        }
      },
      dragTo: (grab, position) => showDraft(dragFrame(grab, position, regionRects)),
      scaleBy: (factor) => {
        const current = drawnFrame.get();
        if (current) showDraft(scaleFrame(current.rect, factor));
      },
      clearFrame: () => {
        drawnFrame.set(undefined);
        setDraft(undefined);
      },
    };
  }, [planet, regions, camera, drawnFrame]);

  return { draft, drawnFrame, ...actions };
}
