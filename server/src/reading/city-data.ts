import {Injectable} from '@nestjs/common';
import {Config} from '../common/config.ts';
import {CityClient} from '../sources/city-client.ts';
import {LocalCopies} from '../storage/local-copies.ts';
import {ReplyCache} from '../storage/reply-cache.ts';
import {DATASET_PLANS} from './dataset-plans.ts';
import {Inquiry} from './inquiry.ts';
import {LiveReader} from './live-reader.ts';
import {lotsPlan} from './lots-plan.ts';

/** A feature's way to the city's data. */
@Injectable()
export class CityData {
  private readonly live: LiveReader;

  constructor(
    private readonly config: Config,
    private readonly copies: LocalCopies,
    cache: ReplyCache,
  ) {
    this.live = new LiveReader(new CityClient(config), cache);
    [...DATASET_PLANS, lotsPlan].forEach(plan => copies.keep(plan));
  }

  /** Starts the clock for one answer, which may use cached replies of up to this age. */
  inquire(lifetimeSec: number): Inquiry {
    return new Inquiry({
      live: this.live,
      copies: this.copies,
      sample: this.config.sample,
      lifetimeSec,
    });
  }
}
