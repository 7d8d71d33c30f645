import {LIFETIME_SEC} from '@city/contract';
import {code, link, text, timestamp} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {and, columns, equals} from '../sources/soql.ts';

const copy = {checkEverySec: LIFETIME_SEC.civic};

const term = columns({
  name: text,
  district: code,
  term_start: timestamp,
  term_end: timestamp,
});

/** A row for each term since 1999. A member chosen in a special election can be missing for months. */
export const councilTerms = defineDataset({
  id: 'uvw5-9znb',
  name: 'City Council members',
  publisher: 'City Council',
  use: 'The name and term of a council member',
  cadence: 'As needed',
  columns: term,
  key: term.district,
  copy,
});

const listing = columns({
  agency_name: text,
  office_title: text,
  division_name: text,
  first_name: text,
  last_name: text,
  division_primary_phone: text,
});

export const greenBook = defineDataset({
  id: 'mdcw-n682',
  name: 'The Green Book, the city’s directory',
  publisher: 'Department of Citywide Administrative Services',
  use: 'Council phone numbers, and members whom the Council’s own list lacks',
  cadence: 'Quarterly',
  columns: listing,
  key: listing.division_name,
  only: and(
    equals(listing.agency_name, 'City Council'),
    equals(listing.office_title, 'Member of City Council'),
  ),
  copy,
});

const office = columns({
  record_id: text,
  organization_type: text,
  principal_officer_full_name: text,
  url: link,
});

export const electedOffices = defineDataset({
  id: 't3jq-9nkf',
  name: 'City agencies and elected offices',
  publisher: 'Office of Technology and Innovation',
  use: 'The mayor, public advocate, comptroller and borough presidents',
  cadence: 'As needed',
  columns: office,
  key: office.record_id,
  only: equals(office.organization_type, 'Elected Office'),
  copy,
});

// Its chairs, meeting times and websites are too often out of date to show.
const board = columns({
  community_board_1: code,
  cb_office_address: text,
  cb_office_phone: text,
  cb_office_email: text,
});

export const communityBoards = defineDataset({
  id: 'ruf7-3wgc',
  name: 'Community boards',
  publisher: 'City of New York',
  use: 'How to reach a community board’s office',
  cadence: 'As needed',
  columns: board,
  key: board.community_board_1,
  copy,
});
