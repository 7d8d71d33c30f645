import {
  PAGE_SIZE,
  partLifetimeSec,
  siteKey,
  type PartKind,
  type ReportPart,
  type ReportQuery,
  type Site,
} from '@city/contract';
import {Injectable} from '@nestjs/common';
import {LRUCache} from 'lru-cache';
import {today} from '../common/calendar.ts';
import {outsideCity} from '../common/refusal.ts';
import {CityData} from '../reading/city-data.ts';
import {isInCity} from '../reading/city-limits.ts';
import {LocalCopies} from '../storage/local-copies.ts';
import {BUILDERS} from './builders.ts';

@Injectable()
export class ReportService {
  /** Finished parts, so that a repeat or a next page is not worked out again. */
  private readonly finished = new LRUCache<string, ReportPart>({
    ttl: 5 * 60 * 1000,
    maxSize: 60_000,
    sizeCalculation: part => part.total + 20,
  });

  constructor(
    private readonly city: CityData,
    private readonly copies: LocalCopies,
  ) {
    for (const builder of Object.values(BUILDERS)) {
      builder.copies?.forEach(plan => copies.keep(plan));
    }
  }

  async page(
    kind: PartKind,
    {offset, ...site}: ReportQuery,
  ): Promise<ReportPart> {
    const key = [kind, siteKey(site), today(), this.copies.generation].join();
    let part = this.finished.get(key);
    if (!part) {
      part = await this.build(kind, site);
      if (part.sources.every(({status}) => status === 'ok')) {
        this.finished.set(key, part);
      }
    }
    return {
      ...part,
      items: part.items.slice(offset, offset + PAGE_SIZE),
    } as ReportPart;
  }

  private async build(kind: PartKind, site: Site): Promise<ReportPart> {
    if (!isInCity(this.copies, site)) {
      throw outsideCity();
    }
    const builder = BUILDERS[kind];
    const inquiry = this.city.inquire(partLifetimeSec(kind));
    const findings = await builder.build(inquiry, site);
    return {
      ...findings,
      total: findings.items.length,
      ...inquiry.provenance(builder.mainSources),
    };
  }
}
