import {setImmediate as nextTurn} from 'node:timers/promises';
import {REQUEST_TIMEOUT_MS} from '@city/contract';
import type {CityClient} from '../sources/city-client.ts';
import {SharedWork} from '../sources/shared-work.ts';
import type {SourceRequest} from '../sources/soda-requests.ts';
import type {Reading} from '../storage/local-copies.ts';
import type {Reply, ReplyCache} from '../storage/reply-cache.ts';

/** Leaves time to answer with the other sources before the app gives up. */
export const SOURCE_DEADLINE_MS = REQUEST_TIMEOUT_MS - 1500;

type Terms = {
  lifetimeSec: number;
  waitMs: number;
  /** A reply from before this time is void, even as a stand-in. */
  notBefore?: number;
};

function reread<T>(
  request: SourceRequest<T>,
  reply: Reply,
  stale: boolean,
): Reading<T> | undefined {
  try {
    return {
      value: request.parse(reply.body),
      fetchedAt: reply.fetchedAt,
      stale,
    };
  } catch {
    return undefined;
  }
}

/** Asks the city through the cache. Only a reply that could be read is kept. */
export class LiveReader {
  private readonly requests = new SharedWork<string>(SOURCE_DEADLINE_MS);

  constructor(
    private readonly client: CityClient,
    private readonly cache: ReplyCache,
  ) {}

  async read<T>(
    request: SourceRequest<T>,
    {lifetimeSec, waitMs, notBefore = 0}: Terms,
  ): Promise<Reading<T>> {
    const {url} = request;
    const kept = this.cache.get(url);
    const cached = kept && kept.fetchedAt >= notBefore && kept;
    const fresh =
      cached &&
      Date.now() - cached.fetchedAt < lifetimeSec * 1000 &&
      reread(request, cached, false);
    if (fresh) {
      return fresh;
    }
    try {
      const body = await this.requests.join(url, waitMs, async signal => {
        // Sections that need only the local copies are answered first.
        await nextTurn();
        return this.client.text(url, signal);
      });
      const reading = {
        value: request.parse(body),
        fetchedAt: Date.now(),
        stale: false,
      };
      this.cache.set(url, {body, fetchedAt: reading.fetchedAt});
      return reading;
    } catch (error) {
      const standIn = cached && reread(request, cached, true);
      if (standIn) {
        return standIn;
      }
      throw error;
    }
  }
}
