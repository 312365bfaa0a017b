import type { ProgressListener } from '@/types/notebook';

/** Returns a function that adds to the completed count and reports its share of `totalCount`. */
export function createProgressCounter(
  totalCount: number,
  onProgress?: ProgressListener,
): (count: number) => void {
  let completedCount = 0;
  return (count) => {
    completedCount += count;
    onProgress?.(completedCount / totalCount);
  };
}

/** Returns the listener of a step that spans `startFraction` to `endFraction` of an operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (completedFraction) =>
    onProgress?.(startFraction + completedFraction * (endFraction - startFraction));
}
