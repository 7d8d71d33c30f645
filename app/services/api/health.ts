import {healthSchema, type Health} from '@city/contract';
import {cachedQuery, type CachedQuery} from './cachedQuery';

export const healthQuery: CachedQuery<Health> = cachedQuery({
  path: '/health',
  schema: healthSchema,
  ttlSec: 60,
});
