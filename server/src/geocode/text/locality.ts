import type {Borough} from '@city/contract';
import {mentionsIn, type Mention} from './mentions.ts';

/** What the words after the street say. */
export type Locality = {
  /** `unknown` is a name that is not one of the city's. */
  where: 'city' | 'outside' | 'unknown';
  boroughs: Borough[];
  /** Whether a borough was named outright, rather than inferred. */
  named: boolean;
  zip?: string;
  /** Set for a place on the city line, where an address with any other ZIP is a namesake. */
  onlyZips?: string[];
};

export function readLocality(words: string[]): Locality {
  const mentions = mentionsIn(words);
  const all = (kind: Mention['kind']): Mention[] =>
    mentions.filter(mention => mention.kind === kind);
  const has = (kind: Mention['kind']): boolean => all(kind).length > 0;
  const zip = all('zip').at(-1);
  // "Yonkers, New York" names the state; "New York, NY" names the city.
  const surelyCity =
    has('borough') || has('city') || has('zip') || all('new-york').length > 1;
  // With no comma before it, an unknown word may be the rest of the street's name.
  const unknown = has('unknown') && !(surelyCity && words[0] === ',');
  const outside =
    has('state') || (zip && !zip.borough) || (has('town') && !surelyCity);
  const boroughs = (['borough', 'zip', 'district', 'nothing'] as const)
    .map(kind => all(kind).flatMap(({borough}) => borough ?? []))
    .find(codes => codes.length > 0);
  const within = unknown ? 'unknown' : 'city';
  return {
    where: outside ? 'outside' : within,
    boroughs:
      boroughs ?? (all('new-york').some(({key}) => key !== 'NY') ? ['MN'] : []),
    named: has('borough'),
    zip: zip?.key,
    onlyZips: (zip ?? mentions.find(({zips}) => zips))?.zips,
  };
}

export const endsWithNeighbour = (words: string[]): boolean =>
  mentionsIn(words).findLast(
    ({kind}) => kind !== 'new-york' && kind !== 'nothing',
  )?.kind === 'town';

export const beginsWithPlace = (words: string[]): boolean =>
  !['nothing', 'unknown', undefined].includes(mentionsIn(words)[0]?.kind);
