import type { SkShader } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';

import { isWrapped } from '@model/geometry';

import type { DrawContext } from '../drawContext';
import { FilterMode, MipmapMode, type SkiaApi, TileMode } from '../skiaApi';
import { type ShaderName, SHADERS, type TextureName } from './shaderList';

type UniformValues = Record<string, number | number[]>;

/** The values of a `float3` array uniform. */
export function getColorUniform(skia: SkiaApi, colors: readonly string[]): number[] {
  return colors.flatMap((color) => Array.from(skia.Color(color)).slice(0, 3));
}

function createTextureShader({ painter, scene, map }: DrawContext, name: TextureName): SkShader {
  // Mirroring lets the sea floor run on past the grid's edge while it fades out.
  const tileY = name === 'noise' ? TileMode.Repeat : TileMode.Mirror;
  const tileX = isWrapped(map.grid) ? TileMode.Repeat : tileY;
  const filter = name === 'terrain' ? FilterMode.Nearest : FilterMode.Linear;
  return painter.track(scene.images[name].makeShaderOptions(tileX, tileY, filter, MipmapMode.None));
}

function getViewUniforms({ map, viewport, pixelRatio }: DrawContext): UniformValues {
  const poleLatitude = isWrapped(map.grid) ? Math.PI / 2 : 0;
  return {
    origin: [viewport.x, viewport.y],
    scale: viewport.scale,
    pixelsPerCell: viewport.scale * pixelRatio,
    gridSize: [map.grid.width, map.grid.height],
    seaLevel: map.seaLevel,
    latitudeRange: [poleLatitude, -poleLatitude],
  };
}

/** A shader in screen points, which the context's painter owns. */
export function createShader(
  context: DrawContext,
  name: ShaderName,
  styleUniforms: UniformValues = {},
): SkShader {
  const effect = context.scene.getEffect(name);
  const uniforms = { ...getViewUniforms(context), ...styleUniforms };
  const values = range(effect.getUniformCount()).flatMap(
    (index) => uniforms[effect.getUniformName(index)],
  );
  const textures = SHADERS[name].textures.map((texture) => createTextureShader(context, texture));
  return context.painter.track(effect.makeShaderWithChildren(values, textures));
}
