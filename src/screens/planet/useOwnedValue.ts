import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { disposeAfterDrawing } from '@utils/disposeAfterDrawing';

/** A shared value whose `pixels` are disposed when it is replaced, and on unmount. */
export function useOwnedValue<Value extends { pixels: { dispose: () => void } }>(): [
  value: SharedValue<Value | undefined>,
  replaceValue: (next: Value | undefined) => void,
] {
  const value = useSharedValue<Value | undefined>(undefined);
  const replaceValue = useMemo(() => {
    const swapValue = (next: Value | undefined): void => {
      'worklet';
      const previous = value.get();
      value.set(next);
      if (previous) disposeAfterDrawing(previous.pixels);
    };
    return (next: Value | undefined) => scheduleOnUI(swapValue, next);
  }, [value]);
  useEffect(() => () => replaceValue(undefined), [replaceValue]);
  return [value, replaceValue];
}
