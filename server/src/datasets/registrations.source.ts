import {LIFETIME_SEC} from '@city/contract';
import {code, required, text, timestamp} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {and, columns, isNull, not, oneOf} from '../sources/soql.ts';

const registry = {
  publisher: 'Department of Housing Preservation and Development',
  cadence: 'Monthly, sometimes weeks late',
  copy: {checkEverySec: LIFETIME_SEC.section},
};

const registration = columns({
  registrationid: required(code),
  bin: code,
  block: code,
  lot: code,
  lastregistrationdate: timestamp,
  registrationenddate: timestamp,
});

export const registrations = defineDataset({
  ...registry,
  id: 'tesw-yqqr',
  name: 'Building registrations',
  use: 'Whether a rental building is registered with the city',
  columns: registration,
  key: registration.bin,
});

export const ROLES = {owner: 'CorporateOwner', agent: 'Agent'};

// The other columns hold people's names and addresses.
const contact = columns({
  registrationid: required(code),
  type: text,
  corporationname: required(text),
});

export const registeredCompanies = defineDataset({
  ...registry,
  id: 'feu5-w2e2',
  name: 'Registered owners and agents',
  use: 'The companies that own and manage a building',
  columns: contact,
  key: contact.registrationid,
  only: and(
    oneOf(contact.type, Object.values(ROLES)),
    not(isNull(contact.corporationname)),
  ),
});
