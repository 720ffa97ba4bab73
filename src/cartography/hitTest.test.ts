import { findHit } from './hitTest';
import type { LabelLayout } from './labels/types';

const town = { kind: 'settlement', id: 1 };
const deposit = { kind: 'deposit', id: 2 };
const layout = {
  symbols: [
    { ref: town, x: 100, y: 100 },
    { ref: deposit, x: 70, y: 100 },
  ],
  labels: [{ ref: town, boxes: [{ minX: 105, minY: 93, maxX: 160, maxY: 107 }] }],
} as LabelLayout;

test('a symbol is a target of 44 points', () => {
  expect(findHit(layout, [100, 122], 1)).toEqual({ part: 'symbol', ref: town });
});

test('the reach of a finger is in screen points, not cells', () => {
  expect(findHit(layout, [100, 122], 4)).toBeUndefined();
});

test('the nearer of two symbols wins', () => {
  expect(findHit(layout, [83, 100], 1)?.ref).toBe(deposit);
});

test('a tap on a name hits the label', () => {
  expect(findHit(layout, [120, 100], 1)).toEqual({ part: 'label', ref: town });
});

test('a tap on the first letter, right beside the symbol, hits the symbol', () => {
  expect(findHit(layout, [108, 100], 1)?.part).toBe('symbol');
});

test('a tap just below a name hits the label', () => {
  expect(findHit(layout, [140, 118], 1)?.part).toBe('label');
});
