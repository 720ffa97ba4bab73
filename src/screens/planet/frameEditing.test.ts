import { createFrame, getAdjacentFrames, getFrameCenter, getFrameSizeKm } from '@model/regionFrame';

import { dragFrame, placeFrame } from './frameEditing';

const region = createFrame([20, 10], 2000);
const { east } = getAdjacentFrames(region);
const grabCenter = (rect) => ({ rect, position: getFrameCenter(rect) });

test("a tap beside a region takes that region's size, whatever the frame's was", () => {
  expect(placeFrame([33, 12], 5000, [region])).toEqual({ rect: east, isSnapped: true });
});

test('a dragged frame crosses the antimeridian with its size', () => {
  const { rect } = dragFrame(grabCenter(createFrame([170, 0], 2000)), [-175, 0], []);
  expect(rect).toEqual({
    ...createFrame([-175, 0], 2000),
    lon0: expect.closeTo(176, 1),
    lon1: expect.closeTo(194, 1),
  });
});

test('a snapped frame stays snapped after a short drag', () => {
  const [lon, lat] = getFrameCenter(east);
  expect(dragFrame(grabCenter(east), [lon + 2, lat], [region]).rect).toEqual(east);
});

test('a snapped frame unsnaps after a long drag', () => {
  const [lon, lat] = getFrameCenter(east);
  expect(dragFrame(grabCenter(east), [lon - 8, lat], [region]).isSnapped).toBe(false);
});

test('grabbing beside a corner does not make the frame jump', () => {
  const position = [region.lon1 + 2, region.lat1 + 2];
  const { rect } = dragFrame({ rect: region, position, cornerIndex: 1 }, position, []);
  expect(getFrameSizeKm(rect).widthKm).toBeCloseTo(2000);
});
