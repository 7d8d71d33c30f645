/** Keeps a query's address under 4 KB. */
const KEYS_AT_ONCE = 100;

export const batchesOf = (
  keys: string[],
  size: number = KEYS_AT_ONCE,
): string[][] =>
  Array.from({length: Math.ceil(keys.length / size)}, (_, index) =>
    keys.slice(index * size, (index + 1) * size),
  );

/** Reads the rows of many keys, all at once. Nothing if any part fails. */
export async function inBatches<Row>(
  keys: string[],
  read: (batch: string[]) => Promise<Row[] | undefined>,
): Promise<Row[] | undefined> {
  const parts = await Promise.all(batchesOf(keys).map(read));
  return parts.every(part => part !== undefined) ? parts.flat() : undefined;
}
