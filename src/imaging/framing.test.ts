import {
  dragCrop,
  getCropRect,
  getMapShapedCrop,
  getSourceRect,
  rotateFraming,
  WHOLE_CROP,
} from './framing';

const PHOTO_SIZE = { width: 400, height: 200 };
const CROP = { left: 0.25, top: 0, right: 0.5, bottom: 0.5 };

test('the top of a photo turned clockwise is its original left side', () => {
  const framing = { quarterTurns: 1, crop: { ...WHOLE_CROP, bottom: 0.25 } };
  expect(getSourceRect(PHOTO_SIZE, framing)).toEqual({ x: 0, y: 0, width: 100, height: 200 });
});

test('a rotation keeps the cropped pixels', () => {
  const framing = { quarterTurns: 0, crop: CROP };
  expect(getSourceRect(PHOTO_SIZE, rotateFraming(framing))).toEqual(
    getSourceRect(PHOTO_SIZE, framing),
  );
});

test('the map-shaped crop of a portrait photo is its central 4:3 part', () => {
  const size = { width: 400, height: 900 };
  expect(getCropRect(size, getMapShapedCrop(size))).toEqual({
    x: 0,
    y: 300,
    width: 400,
    height: 300,
  });
});

test('a moved crop stops at the side of the photo and keeps its size', () => {
  expect(dragCrop(CROP, [], 5, 0)).toEqual({ ...CROP, left: 0.75, right: 1 });
});

test('a corner moves only its two edges', () => {
  expect(dragCrop(CROP, ['right', 'bottom'], 0.25, 0.25)).toEqual({
    ...CROP,
    right: 0.75,
    bottom: 0.75,
  });
});

test('an edge cannot pass the opposite one', () => {
  expect(dragCrop(CROP, ['left'], 5, 0).left).toBeLessThan(CROP.right);
});
