import type { Painter } from '../painter';
import type { SymbolPalette } from '../styles/types';

/** A role in the style's palette, or a fixed colour. */
type ArtworkColor = keyof SymbolPalette | `#${string}`;

interface Shape {
  /** SVG path data. */
  path: string;
  fill?: ArtworkColor;
  stroke?: ArtworkColor;
}

/** Shapes from back to front, within `ARTWORK_RADIUS` of the origin on both axes. */
export type Artwork = Shape[];

const ARTWORK_RADIUS = 10;

interface Placement {
  x: number;
  y: number;
  radius: number;
  /** In the units of `radius`, so that outlines keep their weight at any size. */
  strokeWidth: number;
}

/** SVG path data of a circle. */
export function getCirclePath(radius: number, x = 0, y = 0): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function resolveColor(color: ArtworkColor, palette: SymbolPalette): string {
  return color.startsWith('#') ? color : palette[color as keyof SymbolPalette];
}

export function drawArtwork(
  painter: Painter,
  artwork: Artwork,
  palette: SymbolPalette,
  { x, y, radius, strokeWidth }: Placement,
): void {
  const scale = radius / ARTWORK_RADIUS;
  const width = strokeWidth / scale;
  painter.isolateState(() => {
    painter.canvas.translate(x, y);
    painter.canvas.scale(scale, scale);
    for (const { path, fill, stroke } of artwork) {
      const shape = painter.getSvgPath(path);
      if (fill) painter.fillPath(shape, resolveColor(fill, palette));
      if (stroke) painter.strokePath(shape, { color: resolveColor(stroke, palette), width });
    }
  });
}
