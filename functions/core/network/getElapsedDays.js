const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Fractional number of 24-hour days from `startTime` to `endTime`. */
export function getElapsedDays(startTime, endTime) {
  return (new Date(endTime).getTime() - new Date(startTime).getTime()) / MILLISECONDS_PER_DAY;
}
