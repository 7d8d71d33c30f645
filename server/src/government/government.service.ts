import {
  LIFETIME_SEC,
  type GovItem,
  type GovList,
  type GovTopic,
  type Point,
} from '@city/contract';
import {Injectable} from '@nestjs/common';
import {cityRecord} from '../datasets/city-record.source.ts';
import {landUse} from '../datasets/land-use.source.ts';
import {CityData} from '../reading/city-data.ts';
import {refuseOutsideCity} from '../reading/city-limits.ts';
import {districtsAt, type Districts} from '../reading/districts.ts';
import {isKnownEmpty} from '../reading/publication.ts';
import {boardName, seenFrom} from './area.ts';
import {recentDecisions} from './decisions.ts';
import {upcomingHearings} from './hearings.ts';

const TOPICS = {
  hearings: {read: upcomingHearings, sources: [cityRecord]},
  decisions: {read: recentDecisions, sources: [cityRecord, landUse]},
};

const NOWHERE: Districts = {};

const remoteness = ({near}: GovItem): number =>
  ['district', 'borough', undefined].indexOf(near);

@Injectable()
export class GovernmentService {
  constructor(private readonly city: CityData) {}

  /** The city is asked for the same items whatever the point, so one cached reply serves everyone. */
  async list(topic: GovTopic, point?: Point): Promise<GovList> {
    const inquiry = this.city.inquire(LIFETIME_SEC.feed);
    if (point) {
      refuseOutsideCity(inquiry.copies, point);
    }
    const {read, sources} = TOPICS[topic];
    const [found, home] = await Promise.all([
      read(inquiry),
      point
        ? districtsAt(inquiry, point, ['communityBoard', 'council'])
        : NOWHERE,
    ]);
    return {
      items: found
        .map(({item, area}) => ({...item, ...seenFrom(home, area)}))
        .sort((a, b) => remoteness(a) - remoteness(b)),
      district: boardName(home.communityBoard ?? ''),
      unpublished: sources.every(source => isKnownEmpty(inquiry, source)),
      ...inquiry.provenance(sources),
    };
  }
}
