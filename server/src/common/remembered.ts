import {LRUCache} from 'lru-cache';

/** For a slow, pure reading of a text that the city's rows repeat. Callers share each result. */
export function remembered<Result extends {}>(
  read: (text: string) => Result,
): (text: string) => Result {
  const results = new LRUCache<string, Result>({
    max: 5000,
    memoMethod: text => read(text),
  });
  return text => results.memo(text);
}
