import { drawImage } from '../../../dev/sampleImages';
import { addSample, findMissingClass, readColorAt, removeSample } from './legend';

const LEGEND = { sea: ['#2040c0', '#80c0f0'], land: ['#40a040'], mountain: [] };

test('a sample ignores a single noisy pixel', () => {
  const image = drawImage({ width: 5, height: 5 }, (x, y) =>
    x === 2 && y === 2 ? [255, 0, 0] : [16, 32, 48],
  );
  expect(readColorAt(image, [2.5, 2.5])).toBe('#102030');
});

test('a class holds several samples', () => {
  expect(addSample(LEGEND, 'land', '#e0d090').land).toEqual(['#e0d090', '#40a040']);
});

test('a new sample displaces one that looks the same in another class', () => {
  expect(addSample(LEGEND, 'land', '#82c1ef').sea).toEqual(['#2040c0']);
});

test('mountains are optional', () => {
  expect(findMissingClass(LEGEND)).toBeUndefined();
});

test('land is required', () => {
  expect(findMissingClass(removeSample(LEGEND, '#40a040'))).toBe('land');
});
