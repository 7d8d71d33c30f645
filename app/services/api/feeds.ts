import {
  govListSchema,
  LIFETIME_SEC,
  newsSchema,
  type GovList,
  type GovTopic,
  type News,
  type Point,
} from '@city/contract';
import {cachedQuery, type CachedQuery} from './cachedQuery';

export const newsQuery: CachedQuery<News> = cachedQuery({
  path: '/news',
  schema: newsSchema,
  ttlSec: LIFETIME_SEC.feed,
});

export const governmentQuery = (
  topic: GovTopic,
  point: Point | null,
): CachedQuery<GovList> =>
  cachedQuery({
    path: `/government/${topic}`,
    params: {lat: point?.lat, lon: point?.lon},
    schema: govListSchema,
    ttlSec: LIFETIME_SEC.feed,
  });
