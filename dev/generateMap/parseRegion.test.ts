import { parseRegion } from './parseRegion';

test.each(['170,0,-170,15', '170, 0, 190, 15'])('%s crosses the antimeridian', (text) => {
  expect(parseRegion(text)).toEqual({ lon0: 170, lat0: 0, lon1: 190, lat1: 15 });
});

test('a west edge of 180 is -180', () => {
  expect(parseRegion('180,0,200,15')).toMatchObject({ lon0: -180, lon1: -160 });
});

test.each([
  ['the smallest region', '10,10,10.2,10.2'],
  ['the largest region', '-90,-67.5,90,67.5'],
  ['a region that is 4:3 in degrees at the highest latitude', '0,72,4,75'],
])('%s is accepted', (_description, text) => {
  expect(() => parseRegion(text)).not.toThrow();
});

test.each([
  ['0,0,20', 'four numbers'],
  ['0,0,20E,15N', 'four numbers'],
  ['200,0,220,15', 'West'],
  ['0,15,20,0', 'South'],
  ['0,70,60,85', 'pole'],
  ['170,0,-190,15', 'East'],
  ['20,0,0,15', '340 degrees from west to east'],
  ['-170,-60,170,60', 'less detail than its planet'],
  ['0,-70,170,70', 'less detail than its planet'],
  ['0,0,90,15', 'stretch'],
  ['0,0,4,15', 'stretch'],
  ['180,0,-180,15', 'at least'],
])('%s is refused with its cause', (text, expectedCause) => {
  expect(() => parseRegion(text)).toThrow(expectedCause);
});
