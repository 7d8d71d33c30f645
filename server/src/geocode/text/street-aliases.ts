import type {Borough} from '@city/contract';
import {keyOfName} from './fold.ts';

/** Names that share their house numbers. Whichever one the city lists answers to the others. */
// prettier-ignore
const SAME_STREET: Record<Borough, string[]> = {
  MN: [
    'Avenue of the Americas = 6 Avenue',
    'Lenox Avenue = Malcolm X Boulevard',
    'Adam Clayton Powell Boulevard = 7 Avenue',
    'Adam Clayton Powell Boulevard = Adam C Powell Boulevard = A C Powell Boulevard = ACP Boulevard',
    'Frederick Douglass Boulevard = 8 Avenue',
    '7 Avenue = Fashion Avenue',
    'Avenue C = Loisaida Avenue',
    'Lexington Avenue = Lex Avenue',
    'Franklin D Roosevelt Drive = FDR Drive',
    'Central Park West = CPW',
    'Central Park South = CPS',
    'Central Park North = West 110 Street',
    'Cathedral Parkway = West 110 Street',
    'Duke Ellington Boulevard = West 106 Street',
    'Centre Street = Center Street',
    'World Trade Center = WTC',
    'United Nations Plaza = UN Plaza',
    'Penn Plaza = Pennsylvania Plaza',
    'Rockefeller Plaza = Rockefeller Center',
  ],
  BX: [
    'University Avenue = Dr M L King Boulevard = Dr Martin Luther King Boulevard = Martin Luther King Boulevard = MLK Boulevard',
    'Grand Concourse = Concourse',
  ],
  BK: [
    'Malcolm X Boulevard = Reid Avenue',
    'Marcus Garvey Boulevard = Sumner Avenue',
    'Mother Gaston Boulevard = Stone Avenue',
    'Thomas S Boyland Street = Hopkinson Avenue',
    'Prospect Park West = PPW',
  ],
  QN: [
    '71 Avenue = Continental Avenue',
    'Horace Harding Expressway = Horace Harding Boulevard',
    'Brooklyn Queens Expressway = BQE',
  ],
  SI: ['Father Capodanno Boulevard = Capodanno Boulevard'],
};

const GROUPS = Object.entries(SAME_STREET).flatMap(([borough, lines]) =>
  lines
    .map(line => line.split(' = '))
    .map(names => ({borough, names, keys: names.map(keyOfName)})),
);

export const aliasesOf = (borough: Borough, key: string): string[] =>
  GROUPS.filter(
    group => group.borough === borough && group.keys.includes(key),
  ).flatMap(({names}) => names);
