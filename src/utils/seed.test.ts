import { parseSeed } from './seed';

test.each([
  ['zero', '0', 0],
  ['the largest seed', '4294967295', 4294967295],
  ['surrounding spaces', ' 42\u3000\n', 42],
  ['full-width digits', '４２', 42],
  ['leading zeros', '007', 7],
  ['thousands separators', '4,294,967,295', 4294967295],
])('parseSeed accepts %s', (_description, text, expectedSeed) => {
  expect(parseSeed(text)).toEqual({ value: expectedSeed });
});

test.each([
  ['  ', 'empty'],
  ['-1', 'negative'],
  ['－１', 'negative'],
  ['1.5', 'fractional'],
  ['1,5', 'fractional'],
  ['4294967296', 'tooLarge'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
])('parseSeed refuses "%s" as %s', (text, expectedProblem) => {
  expect(parseSeed(text)).toEqual({ problem: expectedProblem });
});
