import { useCallback, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

/** Whether a list has left its top, and the `onScroll` handler that tracks it. */
export function useIsScrolled(): [
  isScrolled: boolean,
  onScroll: (event: { nativeEvent: NativeScrollEvent }) => void,
] {
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = useCallback(
    ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
    [],
  );
  return [isScrolled, onScroll];
}
