export const BATCH_ROW_COUNT = 2000;

/**
 * Calls `processBatch` with consecutive index ranges [start, end) that cover `itemCount` items.
 * It yields to the event loop between batches, so that the UI can render.
 */
export async function runInBatches(
  itemCount: number,
  batchSize: number,
  processBatch: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < itemCount; start += batchSize) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    processBatch(start, Math.min(start + batchSize, itemCount));
  }
}

/** The equivalent of `rows.forEach(visitRow)` that yields between batches. */
export function visitRows<Row>(
  rows: readonly Row[],
  visitRow: (row: Row, index: number) => void,
  onBatchVisited?: (batchRowCount: number) => void,
): Promise<void> {
  return runInBatches(rows.length, BATCH_ROW_COUNT, (start, end) => {
    rows.slice(start, end).forEach((row, offset) => visitRow(row, start + offset));
    onBatchVisited?.(end - start);
  });
}
