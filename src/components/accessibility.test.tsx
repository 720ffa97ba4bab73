import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from './Button';
import { TextField } from './TextField';

test('an enabled button sends the explicit false that Android needs to enable its view', () => {
  render(<Button label="Save" isDisabled={false} onPress={jest.fn()} />);
  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});

test("a screen reader reads out a field's latest error", () => {
  jest.useFakeTimers();
  render(<TextField label="Name" value="" error="Enter a name" />);
  screen.rerender(<TextField label="Name" value="Arden" error="This name is taken" />);
  act(() => jest.runOnlyPendingTimers());
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['This name is taken']]);
});
