import {Q} from '@nozbe/watermelondb';
import type {z} from 'zod';
import {database} from './database';
import {CacheEntryModel} from './models/CacheEntryModel';

/** Room for the reports of fifty saved places, and as many again. */
const MAX_ENTRIES = 1200;

const entries = database.get<CacheEntryModel>(CacheEntryModel.table);

const entryFor = async (key: string): Promise<CacheEntryModel | undefined> =>
  (await entries.query(Q.where('key', key)).fetch())[0];

/** An entry that is damaged, or in an older form, counts as absent. */
export async function readCache<T>(
  key: string,
  schema: z.ZodType<T>,
): Promise<{value: T; expiresAt: number} | undefined> {
  try {
    const entry = await entryFor(key);
    return (
      entry && {
        value: schema.parse(JSON.parse(entry.payload)),
        expiresAt: entry.fetchedAt + entry.ttlSec * 1000,
      }
    );
  } catch {
    return undefined;
  }
}

export async function writeCache(
  key: string,
  value: unknown,
  ttlSec: number,
): Promise<void> {
  const fill = (entry: CacheEntryModel): void => {
    Object.assign(entry, {
      key,
      payload: JSON.stringify(value),
      fetchedAt: Date.now(),
      ttlSec,
    });
  };
  try {
    await database.write(async () => {
      await ((await entryFor(key))?.update(fill) ?? entries.create(fill));
      const surplus = (await entries.query().fetchCount()) - MAX_ENTRIES;
      if (surplus > 0) {
        await entries
          .query(Q.sortBy('fetched_at'), Q.take(surplus))
          .destroyAllPermanently();
      }
    });
  } catch {
    // On a full device the answer is still shown; it is only not kept.
  }
}

export const clearCache = (): Promise<void> =>
  database.write(() => entries.query().destroyAllPermanently());
