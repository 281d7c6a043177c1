/** A code that has been out of view for longer than this counts as a new read. */
export const REREAD_DELAY_MS = 2000;

/**
 * Reduces the camera's many reads of one box to a single event. Paused time does not count, so a
 * box that is still in view when the user returns to the scanner is not read again.
 */
export const createReadFilter = () => {
  const lastReadTimes = new Map<string, number>();
  let pauseTime: number | null = null;

  return {
    /** Records a read of `code`, and returns whether the scanner should act on it. */
    acceptRead(code: string): boolean {
      if (pauseTime !== null) {
        return false;
      }
      const lastReadTime = lastReadTimes.get(code) ?? -Infinity;
      lastReadTimes.set(code, Date.now());
      return Date.now() - lastReadTime > REREAD_DELAY_MS;
    },
    pause() {
      pauseTime ??= Date.now();
    },
    resume() {
      const pauseDuration = Date.now() - (pauseTime ?? Date.now());
      lastReadTimes.forEach((time, code) => lastReadTimes.set(code, time + pauseDuration));
      pauseTime = null;
    },
  };
};
