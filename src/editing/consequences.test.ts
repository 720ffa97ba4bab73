import { createBlockMap } from '../../test/fixtures/blockMap';
import { listConsequences } from './consequences';
import { applyOperation } from './operations';

function getConsequences(map, operation) {
  return listConsequences(map, applyOperation(map, operation), operation);
}

function paintIntoFirstCountry(map, countyIds) {
  return getConsequences(map, {
    type: 'paint',
    payload: { unitLevel: 'country', targetId: 0, countyIds },
  });
}

test('moving a border has no further consequence', () => {
  expect(paintIntoFirstCountry(createBlockMap(['Aa1* Ba1 Ba1*']), [1])).toEqual([]);
});

test('painting an exclave warns that the target is disconnected', () => {
  expect(paintIntoFirstCountry(createBlockMap(['Aa1* Ba1* Ba1']), [2])).toEqual([
    { kind: 'disconnected', names: ['A'] },
  ]);
});

test('painting through a neighbour warns that the neighbour is disconnected', () => {
  const map = createBlockMap(['Aa1* Aa1 Aa1', 'Ba1* Ba1 Ba1']);
  expect(paintIntoFirstCountry(map, [4])).toEqual([{ kind: 'disconnected', names: ['B'] }]);
});

test('islands that a unit already had cause no warning', () => {
  expect(paintIntoFirstCountry(createBlockMap(['Aa1* ... Aa1 Ba1 Ba1*']), [2])).toEqual([]);
});

test('a new capital is reported', () => {
  expect(paintIntoFirstCountry(createBlockMap(['Aa1* Ba1* Ba1*']), [1])).toEqual([
    { kind: 'capitalChanged', names: ['B'], otherName: 'Town 2' },
  ]);
});

test('a country that is painted away is reported, with the destination of its note', () => {
  const map = createBlockMap(['Aa1* Ba1*']);
  map.politics.countries[1].note = 'Ruled by a lich';
  expect(paintIntoFirstCountry(map, [1])).toEqual([
    { kind: 'dissolved', names: ['B'] },
    { kind: 'noteTransferred', names: ['B'], otherName: 'A' },
  ]);
});

test('removing a province names the other country that gains land', () => {
  const operation = { type: 'remove', payload: { unitLevel: 'province', unitId: 1 } };
  expect(getConsequences(createBlockMap(['Aa1* Ab1 Ab1 Ba1*']), operation)).toEqual([
    { kind: 'landTransferred', names: ['B'] },
  ]);
});
