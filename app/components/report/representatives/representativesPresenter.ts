import type {ReportPart, Representative} from '@city/contract';
import {compact} from '../../../common/lists';
import type {Block, Fact} from '../model/blocks';
import {previewRows} from '../model/phrases';
import type {Account, Presenter} from '../model/presenter';
import {officeRow, OFFICES, UNNAMED, type Tier} from './officeRow';

function lead({
  items,
  unmapped,
}: ReportPart<'representatives'>): Pick<
  Account,
  'outcome' | 'headline' | 'detail'
> {
  if (unmapped) {
    return {
      outcome: unmapped,
      headline:
        unmapped === 'unpublished'
          ? 'District maps are not published yet'
          : 'The district maps do not cover this spot',
      detail: 'The offices below serve a wider area.',
    };
  }
  const council = items.find(({office}) => office === 'council');
  return {
    outcome: 'found',
    headline: council
      ? `In ${council.title}`
      : 'Offices that serve this address',
  };
}

function officeFact({
  office,
  title,
  district,
  name,
  unnamed,
}: Representative): Fact {
  const label = office === 'boroughPresident' ? 'Borough President' : title;
  const holder = name ?? (unnamed && UNNAMED[unnamed]);
  const seat = `District ${district}`;
  return holder
    ? {
        label,
        value: holder,
        tone: unnamed === 'unchecked' ? 'caution' : undefined,
      }
    : {label: label.replace(` ${seat}`, ''), value: seat};
}

export const representativesPresenter: Presenter<'representatives'> = {
  order: 'most local',
  row: officeRow,
  account(part) {
    const inTiers = (...tiers: Tier[]): Representative[] =>
      part.items.filter(({office}) => tiers.includes(OFFICES[office].tier));
    const table = (heading: string, items: Representative[]): Block | false =>
      items.length > 0 && {
        type: 'facts',
        heading,
        facts: items.map(officeFact),
      };
    return {
      ...lead(part),
      scope: 'From the city’s district maps',
      blocks: compact<Block>([
        previewRows('Closest to home', inTiers('Local'), officeRow),
        part.boardless && {
          type: 'text',
          text: 'This spot is in a large park or an airport, which has no community board of its own.',
        },
        table('Borough and city', inTiers('City')),
        table('State and federal', inTiers('State', 'Federal')),
      ]),
      notes: [
        'A name is shown only when an official list says that it is current. Every office in the full list links to its official page.',
        'The State Assembly and Senate publish no open list of members, so their pages give the names.',
        'District lines often run down the middle of a street, so a neighbor across it may have other representatives.',
      ],
    };
  },
};
