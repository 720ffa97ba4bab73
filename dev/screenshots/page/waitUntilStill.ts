/** Longer than the pause between a camera move and the redraw that follows it, at 60 Hz. */
const STILL_FRAME_COUNT = 10;
const TIMEOUT_MS = 5000;

/** Waits until the page stops changing, which a fixed delay cannot ensure on a busy machine. */
export async function waitUntilStill(): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  let stillFrameCount = 0;
  const observer = new MutationObserver(() => {
    // A task in progress stands still only once it has ended.
    if (!document.querySelector('[role=progressbar][aria-valuenow]')) stillFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, attributes: true, childList: true });
  while (stillFrameCount++ < STILL_FRAME_COUNT && Date.now() < deadline) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}
