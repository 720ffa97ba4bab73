import { act, renderHook } from '@testing-library/react-native';

import { useTypedText } from './useTypedText';

function getTextAfterTyping(edits: string[], nextValue: string) {
  const { result, rerender } = renderHook(useTypedText, { initialProps: '' });
  for (const edit of edits) act(() => result.current[1](edit));
  rerender(nextValue);
  return result.current[0];
}

test('a value that arrives late does not undo newer typing', () => {
  expect(getTextAfterTyping(['A', 'As', 'Ash'], 'A')).toBe('Ash');
});

test('a value that was not typed replaces the text', () => {
  expect(getTextAfterTyping(['A', 'As'], 'Varn')).toBe('Varn');
});
