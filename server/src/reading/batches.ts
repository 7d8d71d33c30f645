/** Keeps a query's address under 4 KB. */
const KEYS_AT_ONCE = 100;

/** Reads the rows of many keys, all at once. Nothing if any part fails. */
export async function inBatches<Row>(
  keys: string[],
  read: (batch: string[]) => Promise<Row[] | undefined>,
): Promise<Row[] | undefined> {
  const parts = await Promise.all(
    Array.from({length: Math.ceil(keys.length / KEYS_AT_ONCE)}, (_, index) =>
      read(keys.slice(index * KEYS_AT_ONCE, (index + 1) * KEYS_AT_ONCE)),
    ),
  );
  return parts.every(part => part !== undefined) ? parts.flat() : undefined;
}
