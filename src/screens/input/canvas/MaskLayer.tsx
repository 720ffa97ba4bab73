import { ImageShader, Rect, Shader, Skia } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { useRasterImage } from '@hooks/useRasterImage';
import { MASK_SIZE } from '@imaging/maskGrid';
import type { Point } from '@model/geometry';
import type { InputMask } from '@model/project';
import { MASK_COLORS } from '@theme/maskColors';

import { NEAREST_SAMPLING } from './PhotoLayer';

const MASK_SHADER = `
uniform shader mask;
uniform float2 origin;
uniform float2 size;
uniform float cellSize;
uniform float pointsPerCell;
uniform float fillOpacity;
uniform float4 seaColor;
uniform float4 landColor;
uniform float4 mountainColor;
uniform float4 coastColor;

// In screen points.
const float COAST_RADIUS = 0.8;

// x is 1 on land, and y is 1 on a mountain. The alpha channel holds the cell's class.
float2 readCell(float2 center) {
  return step(float2(0.5, 1.5), float2(mask.eval(center).a * 255.0));
}

float2 interpolateCells(float2 position) {
  float2 center = floor(position - 0.5) + 0.5;
  float2 weight = position - center;
  return mix(
    mix(readCell(center), readCell(center + float2(1, 0)), weight.x),
    mix(readCell(center + float2(0, 1)), readCell(center + float2(1, 1)), weight.x),
    weight.y);
}

half4 main(float2 xy) {
  float2 position = (xy - origin) / cellSize;
  float radius = max(0.3, COAST_RADIUS / pointsPerCell);
  float2 offset = float2(1.0, 0.4) * radius;
  float2 normal = float2(-offset.y, offset.x);
  float2 coverage = (interpolateCells(position + offset) + interpolateCells(position - offset)
    + interpolateCells(position + normal) + interpolateCells(position - normal)) / 4.0;
  if (position != clamp(position, float2(0), size)) coverage = float2(0);
  // Signed distances, in screen points, to the coast and to the foot of the mountains.
  float2 distances = (coverage - 0.5) * (2.0 * radius + 1.0) * pointsPerCell;
  float2 inside = smoothstep(-0.5, 0.5, distances);
  float4 fill = mix(mix(seaColor, landColor, inside.x), mountainColor, inside.y) * fillOpacity;
  return half4(mix(coastColor, fill, smoothstep(COAST_RADIUS / 2.0, COAST_RADIUS, abs(distances.x))));
}`;

const getMaskEffect = once(() => {
  const effect = Skia.RuntimeEffect.Make(MASK_SHADER);
  if (!effect) throw new Error('MASK_SHADER does not compile');
  return effect;
});

const getColorUniforms = once(() => ({
  seaColor: Array.from(Skia.Color(MASK_COLORS.sea)),
  landColor: Array.from(Skia.Color(MASK_COLORS.land)),
  mountainColor: Array.from(Skia.Color(MASK_COLORS.mountain)),
  coastColor: Array.from(Skia.Color(MASK_COLORS.coast)),
}));

interface MaskLayerProps {
  mask: InputMask;
  /** For a coarse preview: its position on the mask grid, and the mask cells per cell of it. */
  origin?: Point;
  cellSize?: number;
  /** The coastline stays opaque. */
  fillOpacity: number;
  /** Screen points per mask cell. */
  scale: DerivedValue<number>;
}

/** Sea, land and mountains, with a coastline of constant width on screen. */
export function MaskLayer({
  mask,
  origin: [originX, originY] = [0, 0],
  cellSize = 1,
  fillOpacity,
  scale,
}: MaskLayerProps): ReactElement {
  const image = useRasterImage(mask, mask.cells);
  const { width, height } = mask;
  const colorUniforms = getColorUniforms();
  const uniforms = useDerivedValue(() => ({
    ...colorUniforms,
    origin: [originX, originY],
    size: [width, height],
    cellSize,
    pointsPerCell: scale.get() * cellSize,
    fillOpacity,
  }));
  return (
    <Rect x={0} y={0} {...MASK_SIZE}>
      <Shader source={getMaskEffect()} uniforms={uniforms}>
        <ImageShader image={image} tx="clamp" ty="clamp" sampling={NEAREST_SAMPLING} />
      </Shader>
    </Rect>
  );
}
