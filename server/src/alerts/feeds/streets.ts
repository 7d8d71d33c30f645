import {CLOSURE_DAYS_AHEAD} from '@city/contract';
import {addDays} from '../../common/calendar.ts';
import {closureRecords} from '../../datasets/closure-records.ts';
import {
  blockClosures,
  intersectionClosures,
} from '../../datasets/closures.source.ts';
import {
  requestRecord,
  serviceRequests,
} from '../../datasets/service-requests.source.ts';
import {rowsNear} from '../../reading/nearby.ts';
import {eachRowNear, type Feed} from '../feed.ts';

const requestsNear = eachRowNear(serviceRequests, requestRecord);

export const requestFeed: Feed = {
  key: 'requests',
  category: 'complaints311',
  dataset: serviceRequests,
  lookBackDays: 5,
  read: requestsNear,
};

const streetRequestFeed: Feed = {
  ...requestFeed,
  key: 'streetRequests',
  category: 'streetConditions',
  read: async (inquiry, area) =>
    (await requestsNear(inquiry, area)).filter(
      ({topic}) => topic === 'streetConditions',
    ),
};

/** A closure is listed for as long as it lasts, however long ago it began. */
const closureFeed = (
  key: string,
  dataset: typeof intersectionClosures,
): Feed => ({
  key,
  category: 'streetConditions',
  dataset,
  lookBackDays: 14,

  async read(inquiry, {centre, radiusM}) {
    const {today} = inquiry;
    const rows = inquiry
      .need(await rowsNear(inquiry, dataset, {centre, radiusM}))
      .map(({row, distanceM}) => ({...row, distanceM}));
    const ahead = {from: today, to: addDays(today, CLOSURE_DAYS_AHEAD)};
    return closureRecords(dataset, rows, ahead).map(closure => ({
      ...closure,
      title: 'Street closure permit',
      address: closure.title,
      period: {from: closure.firstDay, to: closure.lastDay},
      listedThrough: closure.lastDay,
    }));
  },
});

export const STREET_FEEDS: Feed[] = [
  closureFeed('blockClosures', blockClosures),
  closureFeed('intersectionClosures', intersectionClosures),
  streetRequestFeed,
];
