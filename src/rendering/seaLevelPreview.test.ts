import { range } from 'es-toolkit';

import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { loadTestScene, takePixels } from '../../test/fixtures/renderTestMap';
import { getSeaLevelPreview, getSeaLevelPreviewUniforms } from './seaLevelPreview';
import { FilterMode, MipmapMode, TileMode } from './skiaApi';

const { grid, terrain } = generateTestMap();
const FIRST_ROW = 160;
const ROW_COUNT = 64;
const cellOffsets = range(grid.width * ROW_COUNT);
/** So close that neither anti-aliasing nor the coast line reaches the centre of a cell. */
const EXTREME_SCALE = 1e6;

/** The offsets of the cells, from the start of `FIRST_ROW`, that the overlay colours. */
async function findTintedCells(previewSeaLevel) {
  const scene = await loadTestScene();
  const { effect, image } = getSeaLevelPreview(scene);
  const uniforms = getSeaLevelPreviewUniforms({
    seaLevel: 0,
    previewSeaLevel,
    scale: EXTREME_SCALE,
  });
  const values = range(effect.getUniformCount()).flatMap(
    (index) => uniforms[effect.getUniformName(index)],
  );
  const child = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  const paint = scene.skia.Paint();
  paint.setShader(effect.makeShaderWithChildren(values, [child]));
  const surface = scene.skia.Surface.Make(grid.width, ROW_COUNT);
  surface.getCanvas().translate(0, -FIRST_ROW);
  surface.getCanvas().drawPaint(paint);
  const pixels = takePixels(surface.makeImageSnapshot());
  return cellOffsets.filter((offset) => pixels[4 * offset + 3] > 0);
}

test.each([100, -100])(
  'a preview of %i m tints exactly the cells that change',
  async (previewSeaLevel) => {
    const changedCells = cellOffsets.filter((offset) => {
      const elevation = terrain.layers.elevation[FIRST_ROW * grid.width + offset];
      return elevation <= 0 !== elevation <= previewSeaLevel;
    });
    expect(changedCells.length).toBeGreaterThan(0);
    expect(await findTintedCells(previewSeaLevel)).toEqual(changedCells);
  },
);
