import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Frames arrive in bursts. Each stays this long, so that the plates are seen to move. */
const FRAME_DURATION_MS = 90;
/** Under reduced motion, the newest frame is shown as a still picture at this interval. */
const STILL_DURATION_MS = 1200;

/** The frame to show now, of a list that grows while the generator runs. */
export function useCurrentFrame<Frame>(frames: Frame[]): Frame | undefined {
  const isMotionReduced = useReducedMotion();
  const [frameIndex, setFrameIndex] = useState(0);
  const hasNextFrame = frameIndex + 1 < frames.length;
  const showNextFrame = useEffectEvent(() =>
    setFrameIndex(isMotionReduced ? frames.length - 1 : frameIndex + 1),
  );
  useEffect(() => {
    if (!hasNextFrame) return undefined;
    const timer = setTimeout(
      () => showNextFrame(),
      isMotionReduced ? STILL_DURATION_MS : FRAME_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [frameIndex, hasNextFrame, isMotionReduced]);
  return frames[frameIndex];
}
