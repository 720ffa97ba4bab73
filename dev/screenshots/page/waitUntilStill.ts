/** Longer than the pause between a camera move and the redraw that follows it, at 60 Hz. */
const STILL_FRAME_COUNT = 10;
const IDLE_TIMEOUT_MS = 1000;
const TIMEOUT_MS = 5000;

function waitUntilIdle(): Promise<unknown> {
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
}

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
    // A deferred React render changes nothing until it commits, but it keeps the page busy.
    if (stillFrameCount === 1) await waitUntilIdle();
  }
  observer.disconnect();
}
