/** A loop over cells polls for cancellation whenever its counter has none of these bits set. */
export const POLL_INTERVAL_MASK = 0x7fff;
