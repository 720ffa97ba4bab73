import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { CompactFontScale, useHasLargeText } from './fontScale';
import { Text } from './Text';

test('body text follows the system text size up to 200%', () => {
  render(<Text>Ironford</Text>);
  expect(screen.getByText('Ironford')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('text in a compact part stops at 130%', () => {
  render(<Text>Ironford</Text>, { wrapper: CompactFontScale });
  expect(screen.getByText('Ironford')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

test('text that shrinks to fit has no fixed line height', () => {
  render(<Text adjustsFontSizeToFit>Ironford</Text>);
  expect(screen.getByText('Ironford').props.style).not.toHaveProperty('lineHeight');
});

test.each([
  { fontScale: 1.3, wrapper: undefined, expected: false },
  { fontScale: 2, wrapper: undefined, expected: true },
  { fontScale: 2, wrapper: CompactFontScale, expected: false },
])(
  'text at $fontScale inside $wrapper counts as large: $expected',
  ({ fontScale, wrapper, expected }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    expect(renderHook(useHasLargeText, { wrapper }).result.current).toBe(expected);
  },
);
