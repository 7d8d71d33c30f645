import {newsItemSchema, type NewsItem, type SourceInfo} from '@city/contract';
import type {z} from 'zod';
import {recordDate, type WallTime} from '../common/calendar.ts';
import {digest} from '../common/digest.ts';
import {textOfHtml} from '../common/html.ts';
import {parseJson} from './rows.ts';
import type {SourceRequest} from './soda-requests.ts';
import {SourceError} from './source-error.ts';

export type Feed = SourceInfo & {request: SourceRequest<NewsItem[]>};

type Format = {
  url: string;
  list: z.ZodType<unknown[]>;
  story: z.ZodType<{titleHtml: string; url: string; time: WallTime}>;
};

/** A story without a title, a possible date or a web link is skipped. A feed of only such stories has failed. */
export function defineFeed(
  info: Omit<SourceInfo, 'cadence'>,
  format: Format,
): Feed {
  const itemSchema = format.story
    .transform(({titleHtml, url, time}): unknown => ({
      id: digest(url),
      title: textOfHtml(titleHtml),
      publishedAt: recordDate(time),
      sourceName: info.name,
      url: URL.parse(url)?.href,
    }))
    .pipe(newsItemSchema);

  function parse(body: string): NewsItem[] {
    const given = parseJson(body, format.list);
    const items = given.flatMap(
      story => itemSchema.safeParse(story).data ?? [],
    );
    if (given.length > 0 && items.length === 0) {
      throw new SourceError('changed', 'none of its stories could be read');
    }
    return items;
  }

  return {...info, cadence: 'As published', request: {url: format.url, parse}};
}
