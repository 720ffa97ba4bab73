import { getSafeFileName } from './fileNames';

test.each([
  ['Kessarin Reach', 'Kessarin Reach.png'],
  ['새벽 대륙', '새벽 대륙.png'],
  ['../../etc/passwd', 'etc passwd.png'],
  ['North: "100%" <#1>?', 'North 100 1.png'],
  ['...', 'Landfold.png'],
  ['.hidden', 'hidden.png'],
  ['CON', 'Landfold.png'],
])('the map name %s gives the file name %s', (mapName, expectedFileName) => {
  expect(getSafeFileName(mapName, '.png')).toBe(expectedFileName);
});
