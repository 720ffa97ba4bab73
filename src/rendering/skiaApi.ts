import type * as SkiaModule from '@shopify/react-native-skia';

/** The native API on a phone, or the CanvasKit implementation of it in Node. */
export type SkiaApi = typeof SkiaModule.Skia;

// Importing a value from the package loads React Native, which Node cannot. These are the enum
// members that drawing uses; the type checker compares each number with the package's.
type Members<Enum, Name extends keyof Enum> = Pick<Enum, Name>;

export const AlphaType: Members<typeof SkiaModule.AlphaType, 'Opaque' | 'Premul'> = {
  Opaque: 1,
  Premul: 2,
};
export const BlendMode: Members<typeof SkiaModule.BlendMode, 'Modulate'> = {
  Modulate: 13,
};
export const ClipOp: Members<typeof SkiaModule.ClipOp, 'Difference' | 'Intersect'> = {
  Difference: 0,
  Intersect: 1,
};
export const ColorType: Members<typeof SkiaModule.ColorType, 'RGBA_8888'> = { RGBA_8888: 4 };
export const FilterMode: Members<typeof SkiaModule.FilterMode, 'Nearest' | 'Linear'> = {
  Nearest: 0,
  Linear: 1,
};
export const FontHinting: Members<typeof SkiaModule.FontHinting, 'None'> = { None: 0 };
export const MipmapMode: Members<typeof SkiaModule.MipmapMode, 'None'> = { None: 0 };
export const PaintStyle: Members<typeof SkiaModule.PaintStyle, 'Stroke'> = { Stroke: 1 };
export const Path1DEffectStyle: Members<typeof SkiaModule.Path1DEffectStyle, 'Rotate'> = {
  Rotate: 1,
};
export const PathVerb: Members<typeof SkiaModule.PathVerb, 'Move' | 'Line' | 'Cubic' | 'Close'> = {
  Move: 0,
  Line: 1,
  Cubic: 4,
  Close: 5,
};
export const StrokeCap: Members<typeof SkiaModule.StrokeCap, 'Round'> = { Round: 1 };
export const StrokeJoin: Members<typeof SkiaModule.StrokeJoin, 'Round'> = { Round: 1 };
export const TileMode: Members<typeof SkiaModule.TileMode, 'Clamp' | 'Repeat' | 'Mirror'> = {
  Clamp: 0,
  Repeat: 1,
  Mirror: 2,
};
