import {dayOf, type Extra, type Registration} from '@city/contract';
import {recordDate} from '../../common/calendar.ts';
import {compareText, uniqueBy} from '../../common/collections.ts';
import {squeeze} from '../../common/text.ts';
import {
  registeredCompanies,
  registrations,
  ROLES,
} from '../../datasets/registrations.source.ts';
import {placeholderBin, type Building} from '../../reading/building.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {isKnownEmpty, type Measured} from '../../reading/publication.ts';
import type {Row} from '../../sources/dataset.ts';

const fromCopy = <D extends Measured>(
  inquiry: Inquiry,
  dataset: D,
  keys: string[],
): Extra<Row<D>[]> =>
  isKnownEmpty(inquiry, dataset)
    ? 'unpublished'
    : inquiry.lookUpCopy(dataset, {keys});

const lotNumber = ({
  bin = '',
  block = '',
  lot = '',
}: Row<typeof registrations>): string =>
  bin.slice(0, 1) + block.padStart(5, '0') + lot.padStart(4, '0');

/** Each building's latest registration. Asking the city would take two round trips, so only the local copies are read. */
export function registrationsOf(
  inquiry: Inquiry,
  {bins, lots}: Building,
): Extra<Registration[]> {
  const unnumbered = lots.map(placeholderBin);
  const rows = fromCopy(inquiry, registrations, [...bins, ...unnumbered]);
  if (!Array.isArray(rows)) {
    return rows;
  }
  const own = rows
    .filter(
      row => bins.includes(row.bin ?? '') || lots.includes(lotNumber(row)),
    )
    .sort((a, b) =>
      compareText(b.lastregistrationdate, a.lastregistrationdate),
    );
  const current = uniqueBy(
    uniqueBy(own, row => row.bin),
    row => row.registrationid,
  );
  const companies = fromCopy(
    inquiry,
    registeredCompanies,
    current.map(row => row.registrationid),
  );
  if (!Array.isArray(companies)) {
    return companies;
  }
  return current.map(
    ({registrationid, lastregistrationdate, registrationenddate}) => {
      const named = (role: string): string[] =>
        companies
          .filter(
            company =>
              company.registrationid === registrationid &&
              company.type === role,
          )
          .map(({corporationname}) => squeeze(corporationname));
      return {
        owners: named(ROLES.owner),
        agents: named(ROLES.agent),
        date: recordDate(lastregistrationdate),
        validThrough: registrationenddate && dayOf(registrationenddate),
      };
    },
  );
}
