import { adaptPose, getOverviewPose } from './overviewPose';

const map = {
  grid: { width: 1000, height: 750 },
  topology: {
    coordinates: Float32Array.of(100, 100, 480, 100, 480, 300),
    arcOffsets: Int32Array.of(0, 3),
    arcLengthsKm: Float32Array.of(580),
    arcRightCountyIds: Int32Array.of(-1),
  },
};
const fullArea = {
  size: { width: 400, height: 600 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const areaAboveSheet = { ...fullArea, insets: { ...fullArea.insets, bottom: 420 } };
const sheetOpening = { from: fullArea, to: areaAboveSheet };
const overviewPose = { centerX: 290, centerY: 200, scale: 1 };

test('a map opens with its land, not its open sea, filling the view', () => {
  expect(getOverviewPose(map, 'political', fullArea)).toEqual(overviewPose);
});

test('a Sepia map opens with its frame in view', () => {
  expect(getOverviewPose(map, 'sepia', fullArea).scale).toBe(0.4);
});

test('a region opens with its frame in view', () => {
  const region = { ...map, grid: { ...map.grid, bounds: {} } };
  expect(getOverviewPose(region, 'political', fullArea).scale).toBe(0.38);
});

test('an overview shrinks to keep all land above a sheet', () => {
  expect(adaptPose(map, 'political', overviewPose, sheetOpening)).toEqual({
    centerX: 290,
    centerY: 462.5,
    scale: 0.8,
  });
});

test('an overview grows back when the sheet closes', () => {
  const pose = adaptPose(map, 'political', overviewPose, sheetOpening);
  expect(adaptPose(map, 'political', pose, { from: areaAboveSheet, to: fullArea })).toEqual(
    overviewPose,
  );
});

test('a close view keeps its scale and moves its centre above a sheet', () => {
  const pose = { centerX: 150, centerY: 150, scale: 4 };
  expect(adaptPose(map, 'political', pose, sheetOpening)).toEqual({ ...pose, centerY: 202.5 });
});
