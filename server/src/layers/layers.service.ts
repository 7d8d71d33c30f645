import {
  boxHolds,
  hasTimeWindow,
  inTurns,
  LIFETIME_SEC,
  MAX_PINS,
  roundedBox,
  type Layer,
  type LayerKey,
  type LayerQuery,
  type MapRecord,
  type Outlines,
  type TimeWindow,
} from '@city/contract';
import {Injectable} from '@nestjs/common';
import {today} from '../common/calendar.ts';
import {uniqueBy} from '../common/collections.ts';
import {Refusal} from '../common/refusal.ts';
import {CityData} from '../reading/city-data.ts';
import {LocalCopies} from '../storage/local-copies.ts';
import type {Search} from './finding.ts';
import {FinishedAnswers} from './finished-answers.ts';
import {readOutlines} from './outlines.ts';
import {READERS} from './readers.ts';

const DAYS: Record<TimeWindow, number> = {'24h': 1, '7d': 7, '30d': 30};

@Injectable()
export class LayersService {
  private readonly layers = new FinishedAnswers<Layer>(60);
  private readonly drawn = new FinishedAnswers<Outlines>(LIFETIME_SEC.civic);

  constructor(
    private readonly city: CityData,
    private readonly copies: LocalCopies,
  ) {}

  layer(key: LayerKey, {window, ...view}: LayerQuery): Promise<Layer> {
    const box = roundedBox(view);
    if (!box) {
      throw new Refusal(
        422,
        'outside-city',
        'The map area is outside New York City.',
      );
    }
    const days = DAYS[window];
    return this.layers.get(
      [key, box, hasTimeWindow(key) && days, today(), this.copies.generation],
      () => this.read(key, {box, days}),
    );
  }

  outlines(): Promise<Outlines> {
    return this.drawn.get([], () =>
      readOutlines(this.city.inquire(LIFETIME_SEC.civic)),
    );
  }

  private async read(key: LayerKey, search: Search): Promise<Layer> {
    const {finders, mainSources} = READERS[key];
    const {box} = search;
    const inquiry = this.city.inquire(LIFETIME_SEC.layer);
    const findings = (
      await Promise.all(finders.map(find => find(inquiry, search)))
    ).filter(finding => finding !== undefined);
    const records = uniqueBy(
      inTurns(findings.map(({items}) => items)).filter(({lat = 0, lon = 0}) =>
        boxHolds(box, {lat, lon}),
      ),
      ({id}) => id,
    );
    return {
      items: records.slice(0, MAX_PINS) as MapRecord[],
      cut: records.length > MAX_PINS || findings.some(({cut}) => cut),
      box,
      scopes: findings.map(({scope}) => scope),
      ...inquiry.provenance(mainSources),
    };
  }
}
