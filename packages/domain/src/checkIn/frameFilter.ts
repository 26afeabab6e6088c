/** A code counts as presented again once it has been out of view for this long. */
const REPEAT_INTERVAL_MS = 3000;

/** Returns a function that is true for the first camera frame of each presentation of a code. */
export function createFrameFilter(): (content: string, now: number) => boolean {
  // One time per code: two tickets in one frame are reported alternately.
  const lastSeenTimes = new Map<string, number>();
  return (content, now) => {
    for (const [seenContent, lastSeenAt] of lastSeenTimes) {
      if (Math.abs(now - lastSeenAt) >= REPEAT_INTERVAL_MS) {
        lastSeenTimes.delete(seenContent);
      }
    }
    const isFirstFrame = !lastSeenTimes.has(content);
    lastSeenTimes.set(content, now);
    return isFirstFrame;
  };
}
