import {streetName} from './street-name.ts';
import {squeeze} from './text.ts';

/** "34 West 14th Street", of the two cells in which the city keeps it. */
export const streetAddress = (
  houseNumber = '',
  street?: string,
): string | undefined =>
  street && squeeze(`${houseNumber} ${streetName(street)}`);
