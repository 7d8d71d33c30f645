import {format} from 'date-fns/format';

/** Something that happened on this device, by its own clock. */
export const formatMoment = (epochMs: number): string =>
  format(epochMs, 'MMM d, yyyy, h:mm aaa');
