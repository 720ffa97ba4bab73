import fc from 'fast-check';

import {
  areFramesOverlapping,
  containsLonLat,
  createFrame,
  findSnapFrame,
  getAdjacentFrames,
  getFrameCenter,
  getFrameSizeKm,
  MAX_FRAME_WIDTH_KM,
  MIN_FRAME_WIDTH_KM,
  resizeFrame,
} from './regionFrame';

const anyFrame = fc
  .tuple(fc.integer({ min: -720, max: 720 }), fc.integer({ min: -90, max: 90 }), fc.nat(9000))
  .map(([lon, lat, widthKm]) => createFrame([lon, lat], widthKm));
const region = createFrame([20, 40], 2000);

function getAspect(frame) {
  const { widthKm, heightKm } = getFrameSizeKm(frame);
  return widthKm / heightKm;
}

test('a frame is 4:3 on the ground at every latitude', () => {
  fc.assert(fc.property(anyFrame, (frame) => Math.abs(getAspect(frame) - 4 / 3) < 1e-9));
});

test('the west edge of a frame is in [-180, 180)', () => {
  fc.assert(fc.property(anyFrame, ({ lon0 }) => lon0 >= -180 && lon0 < 180));
});

test('a frame never reaches a pole', () => {
  fc.assert(fc.property(anyFrame, ({ lat0, lat1 }) => lat0 > -90 && lat1 < 90));
});

test.each([
  [1, MIN_FRAME_WIDTH_KM],
  [99_000, MAX_FRAME_WIDTH_KM],
])('a requested width of %d km is limited to %d km', (requestedWidthKm, expectedWidthKm) => {
  const frame = createFrame([0, 0], requestedWidthKm);
  expect(getFrameSizeKm(frame).widthKm).toBeCloseTo(expectedWidthKm);
});

test('a frame across the antimeridian contains points on both sides', () => {
  const frame = createFrame([180, 0], 2000);
  expect([containsLonLat(frame, [175, 0]), containsLonLat(frame, [-175, 0])]).toEqual([true, true]);
});

test('resizing keeps the opposite corner fixed', () => {
  const resized = resizeFrame(region, 2, [region.lon1 + 6, region.lat0 - 4]);
  expect(resized.lon0).toBeCloseTo(region.lon0);
  expect(resized.lat1).toBeCloseTo(region.lat1);
});

test('pulling a corner across the antimeridian enlarges the frame', () => {
  const frame = createFrame([170, 0], 2000);
  const resized = resizeFrame(frame, 1, [-172, frame.lat1 + 6.75]);
  expect(getFrameSizeKm(resized).widthKm).toBeCloseTo(3000, -1);
});

test.each(['north', 'east', 'south', 'west'])('the adjacent frame to the %s is 4:3', (side) => {
  expect(getAspect(getAdjacentFrames(region)[side])).toBeCloseTo(4 / 3, 6);
});

test('adjacent frames do not overlap their region', () => {
  fc.assert(
    fc.property(anyFrame, (frame) =>
      Object.values(getAdjacentFrames(frame)).every((other) => !areFramesOverlapping(frame, other)),
    ),
  );
});

test('going north and then south returns to the same frame', () => {
  const { south } = getAdjacentFrames(getAdjacentFrames(region).north);
  expect(south.lat0).toBeCloseTo(region.lat0, 6);
});

test('frames on both sides of the antimeridian overlap', () => {
  expect(areFramesOverlapping(createFrame([176, 0], 2000), createFrame([-170, 0], 2000))).toBe(
    true,
  );
});

test('a centre near the free side of a region snaps to its edge and size', () => {
  const { east } = getAdjacentFrames(region);
  const [lon, lat] = getFrameCenter(east);
  expect(findSnapFrame([lon + 2, lat - 1], [region], 0.2)).toEqual(east);
});

test('a centre far from every region does not snap', () => {
  expect(findSnapFrame([-100, -20], [region], 0.5)).toBeUndefined();
});

test('a frame does not snap onto an existing region', () => {
  const { east } = getAdjacentFrames(region);
  expect(findSnapFrame(getFrameCenter(east), [region, east], 0.2)).toBeUndefined();
});
