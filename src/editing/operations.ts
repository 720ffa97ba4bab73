import type { NamedEntityKind } from '@model/entities';
import type { UnitLevel } from '@model/politics';

export type EditOperation =
  | { type: 'merge'; payload: { unitLevel: UnitLevel; sourceId: number; targetId: number } }
  | { type: 'remove' | 'split'; payload: { unitLevel: UnitLevel; unitId: number } }
  | { type: 'paint'; payload: { unitLevel: UnitLevel; targetId: number; countyIds: number[] } }
  | {
      type: 'rename';
      payload: { unitLevel: NamedEntityKind; unitId: number; name: string; color?: string };
    };
