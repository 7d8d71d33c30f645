import type {Point} from '@city/contract';
import Chance from 'chance';
import {districtOf} from './districts.ts';
import {NEIGHBOURHOODS, type Neighbourhood} from './neighbourhoods.ts';
import {moved} from './shapes.ts';

/** `#` is the school's number and `*` its name. Every neighbourhood has one of each. */
const ROLES = {
  elementary: {title: 'P.S. # *', grades: 'PK,0K,01,02,03,04,05'},
  earlyYears: {title: 'P.S. # *', grades: 'PK,0K,01,02'},
  middle: {title: 'M.S. # *', grades: '06,07,08'},
  high: {title: '* High School', grades: '09,10,11,12'},
  charter: {title: '* Charter School', grades: '0K,01,02,03,04,05,06,07,08'},
  secondary: {title: '* Academy', grades: '06,07,08,09,10,11,12,SE'},
};

export type SchoolRole = keyof typeof ROLES;

export type School = Point & {
  neighbourhood: Neighbourhood;
  role: SchoolRole;
  number: number;
  dbn: string;
  name: string;
  grades: string;
};

// The names are invented, so that no real school gets made-up results.
const TREES =
  'Alder Aspen Birch Catalpa Dogwood Ginkgo Hawthorn Hazel Hornbeam Larch Quince Redbud Rowan Sumac Tupelo'.split(
    ' ',
  );
const PLACES = ['Hill', 'Green', 'Commons', 'Harbor', 'Bridge', 'Square'];

const random = new Chance('schools');
const offsetM = (): number => random.integer({min: -520, max: 520});

export const SCHOOLS: School[] = NEIGHBOURHOODS.flatMap(neighbourhood =>
  Object.entries(ROLES).map(([role, {title, grades}], place) => {
    const {index, borough, centre} = neighbourhood;
    const number = 900 + index * PLACES.length + place;
    const district =
      role === 'charter' ? 84 : districtOf(neighbourhood, 'school');
    const name = `${TREES[(index + place * 2) % TREES.length]} ${PLACES[place]}`;
    return {
      ...moved(centre, offsetM(), offsetM()),
      neighbourhood,
      role: role as SchoolRole,
      number,
      dbn: `${String(district).padStart(2, '0')}${'MXKQR'[borough.digit - 1]}${number}`,
      name: title.replace('#', String(number)).replace('*', name),
      grades,
    };
  }),
);

export const schoolOf = (
  neighbourhood: Neighbourhood,
  role: SchoolRole,
): School =>
  SCHOOLS.find(
    school => school.neighbourhood === neighbourhood && school.role === role,
  ) as School;
