import { Path } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import { getBoundaryRings, getRingPoints } from '@model/polygons';
import type { Topology } from '@model/topology';

const BRUSH_OPACITY = 0.85;

interface BrushedCountyProps {
  topology: Topology;
  countyId: number;
  color: string;
}

/** Tints one county during a stroke, which is much cheaper than redrawing the map. */
export const BrushedCounty = memo(function BrushedCounty({
  topology,
  countyId,
  color,
}: BrushedCountyProps): ReactElement {
  const svgPath = getBoundaryRings(topology, [countyId])
    .map((ring) => `M${getRingPoints(topology, ring).join('L')}Z`)
    .join('');
  return <Path path={svgPath} color={color} opacity={BRUSH_OPACITY} />;
});
