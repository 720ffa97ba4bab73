import { getShadowDepth } from '../../../dev/sampleImages';
import { measureLandIou } from '../../../test/fixtures/maskComparison';
import { extractMask, isCoast, isIsland, PAPER, SIZE } from '../../../test/fixtures/outlineDrawing';

const PENCIL = 150;
const MIN_IOU = 0.97;

test.each([
  { name: 'soft', penumbraWidth: 20, darkness: 0.5 },
  { name: 'sharp', penumbraWidth: 4, darkness: 0.5 },
  { name: 'deep', penumbraWidth: 6, darkness: 0.7 },
])('a $name shadow across a pencil coast is not land', ({ penumbraWidth, darkness }) => {
  const mask = extractMask(
    (x, y) =>
      (isCoast(x, y) ? PENCIL : PAPER) * (1 - darkness * getShadowDepth(SIZE, x, y, penumbraWidth)),
  );
  expect(measureLandIou(mask, SIZE, isIsland)).toBeGreaterThan(MIN_IOU);
});

test('a grey shape with a crisp edge is land, though it reaches the border like a shadow', () => {
  const isPainted = (x, y) => getShadowDepth(SIZE, x, y, 1) > 0;
  const mask = extractMask((x, y) => (isPainted(x, y) ? PENCIL : PAPER));
  expect(measureLandIou(mask, SIZE, isPainted)).toBeGreaterThan(MIN_IOU);
});
