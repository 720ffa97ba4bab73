import { useRef, useState } from 'react';

import type { Camera } from '@components/map/useCamera';
import type { StrokeHandlers } from '@components/map/useMapGestures';
import { findCountyAt, listBrushedCountyIds } from '@editing/brush';
import type { Point } from '@model/geometry';
import type { WorldMap } from '@model/worldMap';

/** In screen points. */
const BRUSH_RADIUS = 6;
/** A finger that moves less than this, in screen points, is tapping one county. */
const MIN_MOVE_DISTANCE = 6;

interface BrushOptions {
  map: WorldMap;
  camera: Camera;
  isPaintable: (countyId: number) => boolean;
  onStroke: (countyIds: number[]) => void;
}

interface BrushStroke {
  /** The counties of the stroke in progress. */
  brushedIds: number[];
  handlers: StrokeHandlers;
}

export function useBrushStroke({ map, camera, isPaintable, onStroke }: BrushOptions): BrushStroke {
  const strokeRef = useRef<{ lastPoint: Point; countyIds: Set<number> }>(undefined);
  const [brushedIds, setBrushedIds] = useState<number[]>([]);

  function addCounties(strokeIds: Set<number>, countyIds: number[]): void {
    const newIds = countyIds.filter((id) => isPaintable(id) && !strokeIds.has(id));
    newIds.forEach((id) => strokeIds.add(id));
    if (newIds.length > 0) setBrushedIds(Array.from(strokeIds));
  }

  function clearStroke(): void {
    strokeRef.current = undefined;
    setBrushedIds([]);
  }

  const handlers: StrokeHandlers = {
    onStart(point) {
      strokeRef.current = { lastPoint: point, countyIds: new Set() };
      const countyId = findCountyAt(map, point);
      if (countyId !== undefined) addCounties(strokeRef.current.countyIds, [countyId]);
    },
    onMove(point) {
      const stroke = strokeRef.current;
      if (!stroke) return;
      const { lastPoint, countyIds } = stroke;
      const scale = camera.scale.get();
      const distance = Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]) * scale;
      if (distance < MIN_MOVE_DISTANCE) return;
      stroke.lastPoint = point;
      addCounties(countyIds, listBrushedCountyIds(map, lastPoint, point, BRUSH_RADIUS / scale));
    },
    onEnd() {
      if (strokeRef.current) onStroke(Array.from(strokeRef.current.countyIds));
      clearStroke();
    },
    onCancel: clearStroke,
  };
  return { brushedIds, handlers };
}
