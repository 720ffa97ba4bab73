import type { SettlementKind } from '@model/politics';
import type { ZoomLevel } from '@model/viewSettings';

interface ZoomRule {
  largePopulation: number;
  large: ZoomLevel;
  small: ZoomLevel;
}

const ZOOM_RULES: Record<SettlementKind, ZoomRule> = {
  city: { largePopulation: 50_000, large: 'overview', small: 'regional' },
  town: { largePopulation: 2500, large: 'regional', small: 'detail' },
  village: { largePopulation: 550, large: 'detail', small: 'village' },
};

/** The farthest zoom level that shows a settlement. */
export function getMinZoom(
  kind: SettlementKind,
  population: number,
  isCapital: boolean,
): ZoomLevel {
  if (isCapital && kind !== 'village') return 'overview';
  const rule = ZOOM_RULES[kind];
  return isCapital || population >= rule.largePopulation ? rule.large : rule.small;
}
