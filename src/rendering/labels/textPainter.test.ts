import { decode } from 'fast-png';

import { loadNodeFonts, loadNodeSkia } from '../../../dev/nodeSkia';
import { createTextPainter } from './textPainter';

const WIDTH = 240;
const HEIGHT = 60;
const FONT_SIZE = 20;

/** The offsets from the centre of every pixel that drawing `text` there touches. */
async function listInkedOffsets(text: string) {
  const skia = await loadNodeSkia();
  const surface = skia.Surface.Make(WIDTH, HEIGHT);
  createTextPainter(skia, await loadNodeFonts()).drawRuns(
    surface.getCanvas(),
    [{ text, x: WIDTH / 2, y: HEIGHT / 2, angle: 0 }],
    { face: 'bold', fontSize: FONT_SIZE, color: 'black' },
  );
  const { data } = decode(surface.makeImageSnapshot().encodeToBytes());
  return Array.from({ length: WIDTH * HEIGHT }, (_, index) => index)
    .filter((index) => data[index * 4 + 3] > 0)
    .map((index) => ({
      x: (index % WIDTH) - WIDTH / 2,
      y: Math.floor(index / WIDTH) - HEIGHT / 2,
    }));
}

test.each(['Ærøskøbing', 'Москва', '한내고을', 'ひがしのミヤコ', '竜王国', 'Fort 한 東'])(
  'the bundled fonts have every glyph of %s',
  async (text) => {
    expect((await loadNodeFonts()).getGlyphs(text, 'regular')).toHaveLength(text.length);
  },
);

test.each(['Cove 🐉', 'بغداد'])('%s is left to a paragraph and the system fonts', async (text) => {
  expect((await loadNodeFonts()).getGlyphs(text, 'regular')).toBeUndefined();
});

test.each([
  ['Latin', 'Highgate'],
  ['Korean', '한내고을'],
  ['Japanese', 'ひがしの都'],
  ['shaped', 'Spin\u0308al Gap'],
])('%s text fills its measured box', async (_description, text) => {
  const halfWidth = ((await loadNodeFonts()).measureText(text, 'bold') * FONT_SIZE) / 2;
  const offsets = await listInkedOffsets(text);
  const inkedHalfWidth = Math.max(...offsets.map(({ x }) => Math.abs(x)));
  expect(Math.abs(inkedHalfWidth - halfWidth)).toBeLessThan(3);
  expect(Math.max(...offsets.map(({ y }) => Math.abs(y)))).toBeLessThan(0.7 * FONT_SIZE);
});
