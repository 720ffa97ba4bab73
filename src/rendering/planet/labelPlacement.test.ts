import { placeSprites } from './labelPlacement';

const view = {
  projection: 'globe',
  lon: 0,
  lat: 0,
  radius: 160,
  centerX: 195,
  centerY: 400,
  width: 390,
  height: 800,
};
const createSprite = (source, lon, minRadius = 0) => ({
  source,
  position: [lon, 0],
  minRadius,
  width: 60,
  height: 16,
  anchorX: 30,
});
const listShown = (sprites) => placeSprites(view, sprites).map(({ source }) => source);

test('an earlier label hides a later one that overlaps it', () => {
  expect(
    listShown([createSprite('first', 0), createSprite('near', 5), createSprite('far', 40)]),
  ).toEqual(['first', 'far']);
});

test('a label on the far side is hidden', () => {
  expect(listShown([createSprite('behind', 170)])).toEqual([]);
});

test('a label is hidden until the view is close enough', () => {
  expect(listShown([createSprite('city', 0, 700)])).toEqual([]);
});
