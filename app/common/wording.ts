import type {Instant} from '@city/contract';
import {formatInstant} from './dates';

export const SAMPLE_MARK = 'Sample data · not the city’s live records';

export const TRY_AGAIN = 'That did not work. Please try again.';

export const offlineSince = (asOf: Instant): string =>
  `Offline — showing data from ${formatInstant(asOf)}`;

/** Why there is no answer. A device that has a network is not told that it is offline. */
export const noAnswer = (online: boolean): string =>
  online ? 'Our server could not be reached' : 'Not available offline';
