import { mapValues } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

import { getCenteredPose, isPointClear } from '@components/map/cameraMath';
import type { MapTap } from '@components/map/MapCanvas';
import type { Camera } from '@components/map/useCamera';
import { useViewerInsets } from '@components/map/ViewerOverlay';
import { findEntity } from '@model/entities';
import type { Point } from '@model/geometry';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { playHaptic } from '@store/haptics';
import { SPACING } from '@theme/tokens';

import { getEntityPose } from './selectionView';

interface Target {
  ref: EntityRef;
  /** Where it was tapped. Without it, the entity was chosen from a list and may be out of view. */
  tapPoint?: Point;
  /** A tapped label opens only the rename sheet, with no card under it. */
  hasCard: boolean;
}

export interface Selection {
  entity: EntityRef | undefined;
  isRenaming: boolean;
  handleTap: (tap: MapTap) => void;
  /** Opens the entity's card and moves the view to it. */
  showEntity: (ref: EntityRef) => void;
  startRenaming: () => void;
  stopRenaming: () => void;
  clear: () => void;
  setSheetHeight: (height: number) => void;
}

/** Between a selection and whatever covers the map, in points. */
const CLEARANCE = SPACING.xl;

/** The selected entity, which the camera keeps clear of the sheet that describes it. */
export function useSelection(map: WorldMap, camera: Camera): Selection {
  const viewerInsets = useViewerInsets();
  const [target, setTarget] = useState<Target>();
  const [isRenaming, setIsRenaming] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  // An undo can remove the entity while it is selected.
  const entity = target && findEntity(map, target.ref) ? target.ref : undefined;

  const revealTarget = useEffectEvent(({ ref, tapPoint }: Target, bottom: number) => {
    const viewport = camera.viewport.get();
    const insets = mapValues({ ...viewerInsets, bottom }, (inset) => inset + CLEARANCE);
    if (tapPoint && isPointClear(tapPoint, viewport, insets)) return;
    const pose = tapPoint
      ? getCenteredPose(tapPoint, viewport.scale, insets)
      : getEntityPose(map, ref, viewport, insets);
    if (pose) camera.moveTo(pose);
  });
  useEffect(() => {
    if (target && sheetHeight > 0) revealTarget(target, sheetHeight);
  }, [target, sheetHeight]);

  function selectTarget(nextTarget: Target | undefined): void {
    setTarget(nextTarget);
    setIsRenaming(nextTarget?.hasCard === false);
  }

  return {
    entity,
    isRenaming: isRenaming && entity !== undefined,
    setSheetHeight,
    handleTap: ({ point, hit }) => {
      if (hit) playHaptic('selection');
      selectTarget(hit && { ref: hit.ref, tapPoint: point, hasCard: hit.part === 'symbol' });
    },
    showEntity: (ref) => selectTarget({ ref, hasCard: true }),
    startRenaming: () => setIsRenaming(true),
    stopRenaming: () => selectTarget(target?.hasCard ? target : undefined),
    clear: () => selectTarget(undefined),
  };
}
