import { appendParticle } from './koreanParticle';

test.each([
  ['한성', '을'],
  ['가야', '를'],
  ['Kessarin', '을'],
  ['Highvale', '을'],
  ['Orvane', '을'],
  ['Berwick', '을'],
  ['Selby', '를'],
  ['Dunholt', '를'],
  ['Ironford', '를'],
  ['Arnór', '를'],
  ['René', '를'],
  ['エデン', '을'],
  ['사본 2', '를'],
  ['사본 10', '을'],
  ['가야 (사본)', '을'],
  ['', '를'],
])('the object particle after "%s" is %s', (name, expectedParticle) => {
  expect(appendParticle(name, '을/를')).toBe(name + expectedParticle);
});

test.each([
  ['서울', '로'],
  ['Highvale', '로'],
  ['Kessarin', '으로'],
])('the direction particle after %s is %s', (name, expectedParticle) => {
  expect(appendParticle(name, '으로/로')).toBe(name + expectedParticle);
});
