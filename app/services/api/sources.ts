import {LIFETIME_SEC, sourceInfoSchema, type SourceInfo} from '@city/contract';
import {cachedQuery, type CachedQuery} from './cachedQuery';

export const sourcesQuery: CachedQuery<SourceInfo[]> = cachedQuery({
  path: '/sources',
  schema: sourceInfoSchema.array(),
  ttlSec: LIFETIME_SEC.civic,
});
