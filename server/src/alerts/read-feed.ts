import {
  areaRecordSchema,
  dayOf,
  FEED_SIZE,
  isWhole,
  type AreaFeed,
  type AreaQuery,
  type AreaRecord,
  type Day,
} from '@city/contract';
import {addDays} from '../common/calendar.ts';
import {newestFirst, uniqueBy} from '../common/collections.ts';
import {Refusal} from '../common/refusal.ts';
import type {Inquiry} from '../reading/inquiry.ts';
import {
  isKnownEmpty,
  lastKnownDay,
  type Measured,
} from '../reading/publication.ts';
import type {Dataset} from '../sources/dataset.ts';
import type {Area, Feed} from './feed.ts';

/** How much further back than usual a phone that has missed checks may read. */
const CATCH_UP_DAYS = 30;

const isDated = (dataset: Dataset): dataset is Measured => 'date' in dataset;

/** Nothing unless every source answered just now: an expired reply would hide what is new. */
async function currentRecords(
  inquiry: Inquiry,
  feed: Feed,
  area: Area,
): Promise<AreaRecord[] | undefined> {
  try {
    const found = await feed.read(inquiry, area);
    if (!isWhole(inquiry.provenance([]))) {
      return undefined;
    }
    return uniqueBy(found.sort(newestFirst), ({id}) => id)
      .map(record => ({listedThrough: dayOf(record.date ?? ''), ...record}))
      .filter(({listedThrough}) => listedThrough >= area.period.from);
  } catch (error) {
    if (error instanceof Refusal) {
      return undefined;
    }
    throw error;
  }
}

/** The first day to read, given where the phone left off, and where its next check should start. */
function startingDays(
  inquiry: Inquiry,
  {dataset, lookBackDays}: Feed,
  leftOff: Day | undefined,
): {start: Day; resumeFrom: Day} {
  const {today} = inquiry;
  const newest = isDated(dataset) ? lastKnownDay(inquiry, dataset) : today;
  const usual = addDays(newest ?? today, -lookBackDays);
  // The middle one of the three is the wanted day, kept within its bounds.
  const [, start = usual] = [
    addDays(usual, -CATCH_UP_DAYS),
    leftOff ?? usual,
    today,
  ].sort();
  // While a source's lag is unknown, moving on could skip days that it has yet to publish.
  return {start, resumeFrom: newest ? usual : start};
}

export async function readFeed(
  inquiry: Inquiry,
  feed: Feed,
  {lat, lon, radiusM, from}: AreaQuery,
): Promise<AreaFeed> {
  const {key, category, dataset} = feed;
  const {start, resumeFrom} = startingDays(
    inquiry,
    feed,
    new Map(from).get(key),
  );
  const heading = {key, category, name: dataset.name, resumeFrom};
  if (isDated(dataset) && isKnownEmpty(inquiry, dataset)) {
    return {...heading, status: 'unpublished', records: []};
  }
  const records = await currentRecords(inquiry, feed, {
    centre: {lat, lon},
    radiusM,
    period: {from: start, to: inquiry.today},
  });
  if (!records) {
    return {...heading, status: 'failed', records: []};
  }
  return {
    ...heading,
    status: records.length > FEED_SIZE ? 'cut' : 'complete',
    // Parsing drops the fields that only the report shows.
    records: areaRecordSchema.array().parse(records.slice(0, FEED_SIZE)),
  };
}
