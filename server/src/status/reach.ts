import type {Config} from '../common/config.ts';
import {boroughs} from '../datasets/boroughs.source.ts';
import {CityClient} from '../sources/city-client.ts';
import {metadataRequest} from '../sources/soda-requests.ts';

export const canReachCity = (config: Config): Promise<boolean> =>
  new CityClient(config)
    .text(metadataRequest(boroughs.id).url, AbortSignal.timeout(15_000))
    .then(
      () => true,
      () => false,
    );
