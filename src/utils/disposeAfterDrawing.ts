/**
 * Disposes a Skia object that a canvas has just been told to stop drawing. The canvas records the
 * replacement within one frame and presents it by the next.
 */
export function disposeAfterDrawing(object: { dispose: () => void }): void {
  'worklet';
  requestAnimationFrame(() => requestAnimationFrame(() => object.dispose()));
}
