import {
  COPIED_SECTIONS,
  isWhole,
  PAGE_SIZE,
  partLifetimeSec,
  siteKey,
  type PartKind,
  type ReportPart,
  type ReportQuery,
  type Site,
} from '@city/contract';
import {Injectable, type OnApplicationBootstrap} from '@nestjs/common';
import {LRUCache} from 'lru-cache';
import {today} from '../common/calendar.ts';
import {CityData} from '../reading/city-data.ts';
import {refuseOutsideCity} from '../reading/city-limits.ts';
import {LocalCopies} from '../storage/local-copies.ts';
import {BUILDERS} from './builders.ts';
import {pack, unpack, type PackedPage} from './packed-page.ts';

type Finished = {firstPage: PackedPage; laterItems: ReportPart['items']};

const MIDTOWN: Site = {lat: 40.7484, lon: -73.9857};
const KEPT_BYTES = 32 * 1024 * 1024;
/** About what a record, or an entry's own bookkeeping, takes in memory. */
const OBJECT_BYTES = 1000;

@Injectable()
export class ReportService implements OnApplicationBootstrap {
  /** So that a repeat is not worked out, written or compressed again. */
  private readonly finished = new LRUCache<string, Finished>({
    ttl: 5 * 60 * 1000,
    maxSize: KEPT_BYTES,
    sizeCalculation: ({firstPage, laterItems}) =>
      firstPage.length + (laterItems.length + 1) * OBJECT_BYTES,
  });

  constructor(
    private readonly city: CityData,
    private readonly copies: LocalCopies,
  ) {
    for (const builder of Object.values(BUILDERS)) {
      builder.copies?.forEach(plan => copies.keep(plan));
    }
  }

  onApplicationBootstrap(): void {
    this.copies.whenReady().then(() => this.warmUp());
  }

  async page(
    kind: PartKind,
    {offset, ...site}: ReportQuery,
  ): Promise<PackedPage> {
    const {firstPage, laterItems} = await this.finish(kind, site);
    if (offset === 0) {
      return firstPage;
    }
    const first = unpack(firstPage);
    const items = [...first.items, ...laterItems].slice(
      offset,
      offset + PAGE_SIZE,
    );
    return pack({...first, items} as ReportPart);
  }

  /** Code is several times slower on its first run, which should not be a user's. */
  private async warmUp(): Promise<void> {
    const copies = this.copies.statuses();
    // With a copy missing, this would send queries to the city.
    if (copies.length > 0 && copies.every(({state}) => state === 'ready')) {
      await Promise.allSettled(
        COPIED_SECTIONS.map(kind => this.build(kind, MIDTOWN).then(pack)),
      );
    }
  }

  private async finish(kind: PartKind, site: Site): Promise<Finished> {
    const key = [kind, siteKey(site), today(), this.copies.generation].join();
    let finished = this.finished.get(key);
    if (!finished) {
      const part = await this.build(kind, site);
      const items = part.items.slice(0, PAGE_SIZE);
      finished = {
        firstPage: pack({...part, items} as ReportPart),
        laterItems: part.items.slice(PAGE_SIZE),
      };
      if (isWhole(part)) {
        this.finished.set(key, finished);
      }
    }
    return finished;
  }

  private async build(kind: PartKind, site: Site): Promise<ReportPart> {
    refuseOutsideCity(this.copies, site);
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
