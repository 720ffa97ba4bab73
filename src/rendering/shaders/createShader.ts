import type { SkShader } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';

import type { DrawContext } from '../drawContext';
import { FilterMode } from '../skiaApi';
import { type ShaderName, SHADERS, type TextureName } from './shaderList';
import { createImage, createPaletteTexture, createSampler } from './textures';

type UniformValues = Record<string, number | number[]>;
type ChildName = TextureName | 'palette';

/** In the order of declaration, which is the order in which Skia binds them. */
function getChildNames(source: string): ChildName[] {
  return Array.from(source.matchAll(/uniform shader (\w+);/g), (match) => match[1] as ChildName);
}

function getViewUniforms({ map, viewport, pixelRatio }: DrawContext): UniformValues {
  return {
    origin: [viewport.x, viewport.y],
    scale: viewport.scale,
    pixelsPerCell: viewport.scale * pixelRatio,
    gridSize: [map.grid.width, map.grid.height],
    seaLevel: map.seaLevel,
  };
}

/** A shader in screen points, which the context's painter owns. */
export function createShader(
  context: DrawContext,
  name: ShaderName,
  { uniforms, palette = [] }: { uniforms?: UniformValues; palette?: readonly string[] } = {},
): SkShader {
  const { skia, textures, getEffect } = context.scene;
  const { track } = context.painter;
  const effect = getEffect(name);
  const valuesByName = { ...getViewUniforms(context), ...uniforms };
  const values = range(effect.getUniformCount()).flatMap(
    (index) => valuesByName[effect.getUniformName(index)],
  );
  const children = getChildNames(SHADERS[name].source).map((childName) => {
    if (childName !== 'palette') return textures.getSampler(childName);
    const image = track(createImage(skia, createPaletteTexture(skia, palette)));
    return track(createSampler(image, FilterMode.Linear));
  });
  return track(effect.makeShaderWithChildren(values, children));
}
