import {SCHOOL_LEVELS, type ReportPart} from '@city/contract';
import {listed} from '../../../common/lists';
import type {Block} from '../model/blocks';
import {previewRows, unpublished, within} from '../model/phrases';
import type {Account, Presenter, Reader} from '../model/presenter';
import {resultsInBrief, schoolYear} from './schoolResults';
import {schoolRow} from './schoolRow';
import {zoneBlocks, zonedFor} from './zoneBlocks';

type Part = ReportPart<'schools'>;

const CONFIRM: Block = {
  type: 'link',
  link: {
    label: 'Confirm this address’s zones',
    url: 'https://schoolsearch.schools.nyc/',
  },
};

/** The elementary zone leads, as it is the one that an address most often decides. */
function lead(part: Part): Pick<Account, 'outcome' | 'headline' | 'brief'> {
  const zone = part.zones.elementary;
  const [first, ...others] = zonedFor('elementary', part);
  if (first && others.length === 0) {
    return {
      outcome: 'found',
      headline: `Zoned for ${first.title}`,
      brief: resultsInBrief(first.results),
    };
  }
  if (first) {
    const rest =
      others.length > 1
        ? [`${others.length} other schools`]
        : others.map(({title}) => title);
    return {
      outcome: 'found',
      headline: `In a zone shared by ${listed([first.title, ...rest])}`,
    };
  }
  const outcome = part.items.length > 0 ? 'found' : 'none';
  switch (zone?.type) {
    case undefined:
      return {outcome, headline: 'The elementary zone could not be checked'};
    case 'unpublished':
      return {
        outcome: 'unpublished',
        headline: 'Elementary zones are not published yet',
      };
    case 'uncovered':
      return {outcome: 'uncovered', headline: 'Not on the elementary zone map'};
    default:
      return {
        outcome,
        headline: 'No zoned elementary school',
        brief:
          zone?.district && `families apply across District ${zone.district}`,
      };
  }
}

function nearbyBlock({items, nearby}: Part, reader: Reader): Block {
  if (!nearby?.published) {
    return {
      type: 'text',
      heading: 'Nearby schools',
      text: nearby
        ? 'The list of schools is not published yet.'
        : 'The list of schools could not be checked.',
    };
  }
  const others = items.filter(({status}) => status === 'nearby');
  const heading = `${others.length < items.length ? 'Other schools' : 'Schools'} ${within(nearby.radiusM, reader)}`;
  return (
    previewRows(heading, others, school => schoolRow(school, reader)) ?? {
      type: 'text',
      heading,
      text: 'None found.',
    }
  );
}

export const schoolsPresenter: Presenter<'schools'> = {
  order: 'zoned and nearest',
  row: schoolRow,
  account(part, reader) {
    const scope = `Zones for the ${schoolYear(part.zoneYear)} school year`;
    const top = lead(part);
    if (top.outcome === 'unpublished' && part.items.length === 0) {
      return unpublished(scope);
    }
    return {
      ...top,
      scope,
      blocks: [
        ...SCHOOL_LEVELS.flatMap(level => zoneBlocks(level, part, reader)),
        CONFIRM,
        nearbyBlock(part, reader),
      ],
      notes: [
        'Zones can change each year, and living in one gives priority, not a guaranteed seat. Confirm yours before you sign or apply.',
        'Reading and math are the shares of tested students in grades 3 to 8 who met the state’s standard. “Similar schools” is the city’s figure for comparable students elsewhere, not the citywide average.',
        `Addresses, grades and phone numbers are from ${schoolYear(part.directoryYear)}, the city’s last full list. Newer schools are missing from the nearby ones, and a school with no recent results may have closed.`,
        'Public and charter schools are listed; private and religious ones are not. Distances are in a straight line.',
      ],
    };
  },
};
