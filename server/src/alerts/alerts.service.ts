import type {AreaActivity, AreaQuery} from '@city/contract';
import {Injectable} from '@nestjs/common';
import {Config} from '../common/config.ts';
import {CityData} from '../reading/city-data.ts';
import {refuseOutsideCity} from '../reading/city-limits.ts';
import {LocalCopies} from '../storage/local-copies.ts';
import {crimeFeed} from './feeds/crime.ts';
import {PERMIT_FEEDS} from './feeds/permits.ts';
import {requestFeed, STREET_FEEDS} from './feeds/streets.ts';
import {VIOLATION_FEEDS} from './feeds/violations.ts';
import {readFeed} from './read-feed.ts';

/** Most important first: the app spends an area's daily alerts in this order. */
const FEEDS = [
  crimeFeed,
  ...VIOLATION_FEEDS,
  ...PERMIT_FEEDS,
  ...STREET_FEEDS,
  requestFeed,
];

@Injectable()
export class AlertsService {
  constructor(
    private readonly config: Config,
    private readonly city: CityData,
    private readonly copies: LocalCopies,
  ) {}

  async activity(query: AreaQuery): Promise<AreaActivity> {
    refuseOutsideCity(this.copies, query);
    const feeds = FEEDS.filter(({category}) =>
      query.categories.includes(category),
    ).map(feed =>
      readFeed(this.city.inquire(feed.lifetimeSec ?? 0), feed, query),
    );
    return {feeds: await Promise.all(feeds), sample: this.config.sample};
  }
}
