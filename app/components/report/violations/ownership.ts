import type {BuildingHistory, Registration} from '@city/contract';
import {formatDay} from '../../../common/dates';
import type {Fact} from '../model/blocks';
import type {Reader} from '../model/presenter';

function companies(label: string, names: string[]): Fact {
  return names.length > 0
    ? {label, value: [...new Set(names)].join('; ')}
    : {
        label,
        value: 'No company named',
        note: 'It may be a person. Names of people are not shown.',
      };
}

function registered({date, validThrough}: Registration, {now}: Reader): Fact {
  const fact = {
    label: 'Last registered',
    value: date ? formatDay(date) : 'Date not given',
  };
  if (!validThrough) {
    return fact;
  }
  return {
    ...fact,
    note:
      Date.parse(`${validThrough}T23:59:59-05:00`) < now
        ? `Ran to ${formatDay(validThrough)}. A renewal can take weeks to be published.`
        : `Valid through ${formatDay(validThrough)}.`,
  };
}

export function ownership(
  {registrations, isPublicHousing}: BuildingHistory,
  reader: Reader,
): Fact[] {
  const label = 'Registration';
  if (!registrations) {
    return [{label, value: 'Could not be checked', tone: 'caution'}];
  }
  if (registrations === 'unpublished') {
    return [{label, value: 'Not published yet'}];
  }
  const [latest] = registrations;
  if (!latest && isPublicHousing) {
    return [{label: 'Landlord', value: 'NYC Housing Authority'}];
  }
  return latest
    ? [
        companies(
          'Owner',
          registrations.flatMap(({owners}) => owners),
        ),
        companies(
          'Managing agent',
          registrations.flatMap(({agents}) => agents),
        ),
        registered(latest, reader),
      ]
    : [
        {
          label,
          value: 'None found',
          note: 'Required for three or more homes, or for a house that its owner does not live in.',
        },
      ];
}
