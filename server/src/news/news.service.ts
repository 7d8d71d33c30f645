import {LIFETIME_SEC, type News, type NewsItem} from '@city/contract';
import {Injectable} from '@nestjs/common';
import {compareText, uniqueBy} from '../common/collections.ts';
import {
  cityRecord,
  ruleItem,
  ruleNotices,
} from '../datasets/city-record.source.ts';
import {NEWS_FEEDS} from '../datasets/news-feeds.source.ts';
import {CityData} from '../reading/city-data.ts';
import type {Inquiry} from '../reading/inquiry.ts';
import {latestWindow} from '../reading/latest-window.ts';

/** Leaves time to ask the City Record if every feed hangs. */
const FEED_PATIENCE_MS = 5000;

async function feedStories(inquiry: Inquiry): Promise<NewsItem[]> {
  const feeds = await Promise.all(
    NEWS_FEEDS.map(feed => inquiry.fetch(feed, feed.request)),
  );
  return feeds.flatMap(stories => stories ?? []);
}

async function ruleStories(inquiry: Inquiry): Promise<NewsItem[]> {
  const rules = (await latestWindow(inquiry, cityRecord, ruleNotices)) ?? [];
  return rules.map(ruleItem).map(({id, agency, title, date, sourceUrl}) => ({
    id,
    title: agency ? `${agency}: ${title}` : title,
    publishedAt: date,
    sourceName: cityRecord.name,
    url: sourceUrl,
  }));
}

@Injectable()
export class NewsService {
  constructor(private readonly city: CityData) {}

  async latest(): Promise<News> {
    const inquiry = this.city.inquire(LIFETIME_SEC.feed);
    const fed = await feedStories(inquiry.within(FEED_PATIENCE_MS));
    const stories = fed.length > 0 ? fed : await ruleStories(inquiry);
    return {
      items: uniqueBy(stories, ({url}) => url).sort((a, b) =>
        compareText(b.publishedAt, a.publishedAt),
      ),
      ...inquiry.provenance([...NEWS_FEEDS, cityRecord]),
    };
  }
}
