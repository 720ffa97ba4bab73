import { parseRegion } from './parseRegion';

test.each(['170,0,-170,15', '170, 0, 190, 15'])('%s crosses the antimeridian', (text) => {
  expect(parseRegion(text)).toEqual({ lon0: 170, lat0: 0, lon1: 190, lat1: 15 });
});

test('a west edge of 180 is -180', () => {
  expect(parseRegion('180,0,200,15')).toMatchObject({ lon0: -180, lon1: -160 });
});

test.each([
  ['0,0,20', 'four numbers'],
  ['0,0,20E,15N', 'four numbers'],
  ['200,0,220,15', 'West'],
  ['0,15,20,0', 'South'],
  ['0,70,60,85', 'pole'],
  ['-180,-30,180,30', 'less than 360'],
  ['0,0,380,15', 'less than 360'],
  ['180,0,-180,15', 'at least'],
])('%s is refused with its cause', (text, expectedCause) => {
  expect(() => parseRegion(text)).toThrow(expectedCause);
});
