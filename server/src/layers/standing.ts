import {MAX_PINS} from '@city/contract';
import {parkingSigns, signRecord} from '../datasets/parking-signs.source.ts';
import {restaurantInspections} from '../datasets/restaurants.source.ts';
import {schoolLocations, schoolRecord} from '../datasets/schools.source.ts';
import {isKnownEmpty} from '../reading/publication.ts';
import {restaurantsIn} from '../reading/restaurants.ts';
import {withResults} from '../report/schools/schools.ts';
import {firstRows, type Finder} from './finding.ts';

export const findRestaurants: Finder = async (inquiry, {box}) => {
  const items = await restaurantsIn(inquiry, {box, limit: MAX_PINS + 1});
  const published = !isKnownEmpty(inquiry, restaurantInspections);
  return items && {items, cut: items.length > MAX_PINS, scope: {published}};
};

export const findSchools: Finder = async (inquiry, {box}) => {
  const published = !isKnownEmpty(inquiry, schoolLocations);
  const rows = await firstRows(inquiry, schoolLocations, box, {published});
  return (
    rows && {...rows, items: withResults(inquiry, rows.items.map(schoolRecord))}
  );
};

/** Plates that state no rule, such as bus routes, get no pin. */
export const findSigns: Finder = async (inquiry, {box}) => {
  const published = !isKnownEmpty(inquiry, parkingSigns);
  const rows = await firstRows(inquiry, parkingSigns, box, {published});
  return (
    rows && {
      ...rows,
      items: rows.items
        .map(signRecord)
        .filter(({understood, rules}) => !understood || rules.length > 0),
    }
  );
};
