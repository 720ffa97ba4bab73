import type { ViewProps } from 'react-native';

interface Adjustable {
  label: string;
  value: number;
  min: number;
  max: number;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** The props that let a screen reader announce a view's value and change it by swiping. */
export function getAdjustableProps({
  label,
  value,
  min,
  max,
  valueText,
  onAdjust,
}: Adjustable): ViewProps {
  return {
    accessible: true,
    // The native platforms enable the swipe gesture for this role, not for role="slider".
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
