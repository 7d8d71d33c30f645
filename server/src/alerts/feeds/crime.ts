import {isDuring, toInstant, windowEnding} from '../../common/calendar.ts';
import {tally} from '../../common/collections.ts';
import {crimeThisYear} from '../../datasets/crime.source.ts';
import {
  complaintsNear,
  isCovered,
  lastCrimeDay,
} from '../../reading/police-complaints.ts';
import type {Feed} from '../feed.ts';

const TYPES_NAMED = 3;

const crimes = (count: number): string =>
  count === 1 ? '1 crime' : `${count.toLocaleString('en-US')} crimes`;

/** The police publish a quarter at once, so the latest release is one record. */
export const crimeFeed: Feed = {
  key: 'crime',
  category: 'crime',
  dataset: crimeThisYear,
  lookBackDays: 365,

  async read(inquiry, area) {
    const last = await lastCrimeDay(inquiry);
    if (!last) {
      return [];
    }
    const period = windowEnding(last);
    const {records, published} = await complaintsNear(inquiry, {
      ...area,
      period,
    });
    const reported = inquiry
      .need(isCovered(period, published) ? records : undefined)
      .filter(({date}) => isDuring(date, period));
    const commonest = tally(reported, ({title}) => title)
      .slice(0, TYPES_NAMED)
      .map(({type, count}) => `${type} (${count})`)
      .join(', ');
    return [
      {
        id: `crime-release-${last}`,
        datasetId: crimeThisYear.id,
        kind: 'crime',
        title: `${crimes(reported.length)} reported in the area`,
        detail: commonest ? `Most reported: ${commonest}` : undefined,
        date: toInstant(`${last}T00:00:00`),
        period,
        sourceUrl: crimeThisYear.url,
      },
    ];
  },
};
