import { createTinyMap } from '../../../test/fakes/tinyMap';
import { planJourney } from './journey';
import { findRoadRoute } from './roadRoute';

const WESTON = [11.5, 12.5];
const EASTON = [21.5, 12.5];

function createMapWithRoads(roads) {
  const map = createTinyMap();
  return { ...map, politics: { ...map.politics, roads } };
}

test('a downhill road takes its length over the daily distance', () => {
  expect(planJourney(createTinyMap(), WESTON, EASTON)).toMatchObject({
    straightKm: 20,
    days: { foot: 20 / 30, horse: 20 / 50, cart: 20 / 24 },
  });
});

test('a climb of 100 m adds 800 m to a walk', () => {
  expect(planJourney(createTinyMap(), EASTON, WESTON).days.foot).toBeCloseTo(20.8 / 30, 3);
});

test('without a road, the journey goes across country', () => {
  expect(planJourney(createMapWithRoads([]), WESTON, EASTON).legs).toMatchObject([
    { isRoad: false },
  ]);
});

test('a place off the network is reached from the nearest town', () => {
  const { legs } = planJourney(createTinyMap(), WESTON, [23.5, 12.5]);
  expect(legs).toMatchObject([
    { isRoad: true, lengthKm: 20 },
    { isRoad: false, lengthKm: 4 },
  ]);
});

test('a place at sea has a distance but no route', () => {
  expect(planJourney(createTinyMap(), WESTON, [1.5, 12.5])).toMatchObject({
    straightKm: 20,
    legs: [],
  });
});

test('a flooded road is impassable', () => {
  const map = createMapWithRoads([
    { id: 0, fromId: 0, toId: 1, points: [WESTON, [16.5, 21.5], EASTON] },
  ]);
  expect(findRoadRoute({ ...map, seaLevel: 100 }, 0, 1)).toBeUndefined();
});

test('the shorter of two routes is taken', () => {
  const map = createMapWithRoads([
    { id: 0, fromId: 0, toId: 1, points: [WESTON, [16.5, 20.5], EASTON] },
    { id: 1, fromId: 2, toId: 0, points: [[16.5, 11.5], WESTON] },
    { id: 2, fromId: 2, toId: 1, points: [[16.5, 11.5], EASTON] },
  ]);
  expect(findRoadRoute(map, 0, 1)).toEqual([WESTON, [16.5, 11.5], EASTON]);
});

test('a route turns at a fork and skips the town beyond it', () => {
  const [fork, town] = [
    [16.5, 12.5],
    [16.5, 6.5],
  ];
  const map = createMapWithRoads([
    { id: 0, fromId: 0, toId: 2, points: [WESTON, fork, town] },
    { id: 1, fromId: 2, toId: 1, points: [town, fork, EASTON] },
  ]);
  expect(findRoadRoute(map, 0, 1)).toEqual([WESTON, fork, EASTON]);
});
