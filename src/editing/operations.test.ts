import { createBlockMap } from '../../test/fixtures/blockMap';
import { applyOperations } from './operations';

test('a refusal in a list of operations names the index of its operation', () => {
  const removal = { type: 'remove', payload: { unitLevel: 'country', unitId: 1 } } as const;
  expect(() => applyOperations(createBlockMap(['Aa1* Ba1*']), [removal, removal])).toThrow(
    'Operation at index 1 (remove): No country has id 1',
  );
});
