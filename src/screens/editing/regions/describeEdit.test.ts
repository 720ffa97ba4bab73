import '@i18n/i18n';
import { applyOperation } from '@editing/operations';

import { createBlockMap } from '../../../../test/fixtures/blockMap';
import { describeEdit, describeRefusal } from './describeEdit';

const MERGE = { type: 'merge', payload: { unitLevel: 'country', sourceId: 0, targetId: 1 } };

function describeMerge({ note, isPlayerView }) {
  const map = createBlockMap(['Aa1* Ba1*']);
  map.politics.countries[0].note = note;
  return describeEdit(map, applyOperation(map, MERGE), MERGE, { isPlayerView });
}

test('a merge says where the note of the dissolved country went', () => {
  expect(describeMerge({ note: 'Cursed', isPlayerView: false }).message).toContain(
    'Your note on A moved to B.',
  );
});

test('in player view, a merge reads the same with and without a note', () => {
  expect(describeMerge({ note: 'Cursed', isPlayerView: true })).toEqual(
    describeMerge({ note: undefined, isPlayerView: true }),
  );
});

test('in player view, a refusal mentions no note', () => {
  const refusal = { reason: 'notesTooLong', entityName: 'A' };
  expect(describeRefusal(refusal, { isPlayerView: true }).message).toBe(
    'Turn off player view to make this edit.',
  );
});

test('outside player view, a refusal gives its reason', () => {
  const refusal = { reason: 'notesTooLong', entityName: 'A' };
  expect(describeRefusal(refusal, { isPlayerView: false }).message).toMatch(
    'Your note on A is too long',
  );
});
