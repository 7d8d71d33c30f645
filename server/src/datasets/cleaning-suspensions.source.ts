import type {Day, SourceInfo} from '@city/contract';

// The planned days on which alternate-side parking is suspended, from the yearly
// calendars of the NYC Department of Transportation, as transcribed in
// github.com/chrisgaun/curbnyc on 2026-11-26. The city's host refuses clients that
// are not browsers, so each year is added here, whole, from
// https://www.nyc.gov/html/dot/downloads/misc/YEAR-alternate-side.ics
const CALENDARS = {
  2026: `
    01-01 01-06 01-19 02-12 02-16 02-17 02-18 03-03 03-20 03-21 04-02 04-03
    04-08 04-09 04-10 05-14 05-22 05-23 05-25 05-27 05-28 06-19 07-03 07-04
    07-23 08-15 09-07 09-12 09-13 09-21 09-26 09-27 10-03 10-04 10-12 11-01
    11-03 11-08 11-11 11-26 12-08 12-25`,
  2027: `
    01-01 01-06 01-18 02-05 02-06 02-07 02-10 02-12 02-15 03-09 03-10 03-23
    03-25 03-26 03-28 04-22 04-23 04-28 04-29 04-30 05-06 05-16 05-17 05-31
    06-11 06-12 06-18 06-19 07-04 07-05 08-12 08-15 09-06 10-02 10-03 10-11
    10-16 10-17 10-23 10-24 10-28 11-01 11-02 11-11 11-25 12-08 12-24 12-25
    12-31`,
};

export const SUSPENDED_DAYS: ReadonlySet<Day> = new Set(
  Object.entries(CALENDARS).flatMap(([year, days]) =>
    days
      .trim()
      .split(/\s+/)
      .map(day => `${year}-${day}`),
  ),
);

const LAST_YEAR = Object.keys(CALENDARS).at(-1);

export const SUSPENSIONS_THROUGH: Day = `${LAST_YEAR}-12-31`;

export const cleaningSuspensions: SourceInfo = {
  id: 'alternate-side-calendar',
  name: 'Alternate-side parking suspension calendar',
  publisher: 'Department of Transportation',
  use: 'Holidays on which street cleaning is called off',
  cadence: `Yearly; our copy runs to the end of ${LAST_YEAR}`,
  url: 'https://www.nyc.gov/html/dot/html/motorist/alternate-side-parking.shtml',
};
