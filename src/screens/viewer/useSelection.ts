import { useState } from 'react';

import { getRevealingPose } from '@components/map/cameraMath';
import type { MapTap } from '@components/map/MapCanvas';
import type { Camera } from '@components/map/useCamera';
import { useRevealAboveSheet } from '@components/map/useRevealAboveSheet';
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
  clearSelection: () => void;
  setSheetHeight: (height: number) => void;
}

/** The selected entity, which the camera keeps clear of the sheet that describes it. */
export function useSelection(map: WorldMap, camera: Camera): Selection {
  const [target, setTarget] = useState<Target>();
  const [isRenaming, setIsRenaming] = useState(false);
  // An undo can remove the entity while it is selected.
  const entity = target && findEntity(map, target.ref) ? target.ref : undefined;

  const setSheetHeight = useRevealAboveSheet(camera, {
    target,
    clearance: SPACING.xl,
    getPose({ ref, tapPoint }, viewport, insets) {
      if (!tapPoint) return getEntityPose(map, ref, viewport, insets);
      return getRevealingPose(tapPoint, viewport, insets);
    },
  });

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
    clearSelection: () => selectTarget(undefined),
  };
}
