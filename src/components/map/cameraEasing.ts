/**
 * Eases a camera move in and out. After a stall, a frame's timestamp can precede the start of the
 * animation, and extrapolating that negative `progress` would give the camera a negative scale.
 */
export function easeCameraMove(progress: number): number {
  'worklet';
  const share = Math.max(0, progress);
  return share < 0.5 ? 4 * share ** 3 : 1 - 4 * (1 - share) ** 3;
}
