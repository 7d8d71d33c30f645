import {Refusal} from '../../common/refusal.ts';
import type {PartBuilder} from '../part-builder.ts';

export const parking: PartBuilder<'parking'> = {
  mainSources: [],
  build: () =>
    Promise.reject(
      new Refusal(501, 'not-built', 'This section is not built yet.'),
    ),
};
