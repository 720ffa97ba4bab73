import { createFormatters } from './formatters';

const english = createFormatters('en', 'km');

afterEach(() => jest.useRealTimers());

test.each([
  ['en', 'km', 1234.4, '1,234 km'],
  ['en', 'km', 2.54, '2.5 km'],
  ['en', 'mi', 160.9344, '100 mi'],
  ['ko', 'mi', 160.9344, '100마일'],
])('a distance in %s and %s of %d km reads %s', (language, unit, distanceKm, expectedText) => {
  expect(createFormatters(language, unit).formatDistance(distanceKm)).toBe(expectedText);
});

test.each([
  ['en', 'km', 3048.4, '3,048 m'],
  ['en', 'mi', 3048, '10,000 ft'],
  ['ja', 'mi', 3048, '10,000フィート'],
])('a height in %s and %s of %d m reads %s', (language, unit, heightM, expectedText) => {
  expect(createFormatters(language, unit).formatHeight(heightM)).toBe(expectedText);
});

test('an area converts by the square of the unit', () => {
  expect(createFormatters('en', 'mi').formatArea(259)).toBe('100 sq mi');
});

test.each([
  [0, '0 KB'],
  [999_900, '1 MB'],
  [24_300_000, '24 MB'],
  [1_500_000_000, '1.5 GB'],
])('%d bytes read %s', (byteCount, expectedText) => {
  expect(english.formatBytes(byteCount)).toBe(expectedText);
});

test.each([
  ['en', '2027-03-01T00:01', 'Today'],
  ['en', '2027-02-28T23:59', 'Yesterday'],
  ['en', '2027-01-03T12:00', 'Jan 3'],
  ['ko', '2027-01-03T12:00', '1월 3일'],
  ['ja', '2026-12-31T12:00', '2026年12月31日'],
])('on 1 March 2027 the %s date of %s is %s', (language, localTime, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-03-01T00:05') });
  expect(createFormatters(language, 'km').formatDate(localTime)).toBe(expectedText);
});
