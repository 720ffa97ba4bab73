import { createBlockMap, listCapitals } from '../../test/fixtures/blockMap';
import { applyOperations } from './operations';

test('a refusal in a list of operations names the index of its operation', () => {
  const removal = { type: 'remove', payload: { unitLevel: 'country', unitId: 1 } } as const;
  expect(() => applyOperations(createBlockMap(['Aa1* Ba1*']), [removal, removal])).toThrow(
    'Operation at index 1 (remove): No country has id 1',
  );
});

test('finishing the operations gives a founded capital a road', () => {
  const finished = applyOperations(createBlockMap(['Aa1* Ba1* Ba1']), [
    { type: 'paint', payload: { unitLevel: 'country', targetId: 0, countyIds: [1] } },
  ]);
  const roadEndIds = finished.politics.roads.flatMap(({ fromId, toId }) => [fromId, toId]);
  expect(roadEndIds).toContain(listCapitals(finished)[1].id);
});
