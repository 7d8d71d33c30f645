import {SCHOOL_LEVELS, type Point, type SchoolRecord} from '@city/contract';
import {groupBy, uniqueBy} from '../../common/collections.ts';
import {metresBetween} from '../../common/geometry.ts';
import {squeeze} from '../../common/text.ts';
import {
  latestReport,
  schoolQuality,
} from '../../datasets/school-quality.source.ts';
import {ZONE_YEAR} from '../../datasets/school-zones.source.ts';
import {
  DIRECTORY_YEAR,
  schoolLocations,
  schoolRecord,
  type SchoolRow,
} from '../../datasets/schools.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {rowsNear} from '../../reading/nearby.ts';
import {isPublished} from '../../reading/publication.ts';
import {pointOf} from '../../sources/position.ts';
import type {PartBuilder} from '../part-builder.ts';
import {ZONE_MAPS, zonesAt} from './zones.ts';

/** About ten minutes on foot. It is doubled where it holds fewer than `FEW` schools. */
const WALK_M = 800;
const FEW = 3;

/** Zoned schools that are not nearby: far off, without a position, or newer than the list. */
async function fartherSchools(
  inquiry: Inquiry,
  dbns: string[],
  home: Point,
): Promise<{row: SchoolRow; distanceM?: number}[]> {
  const rows =
    dbns.length > 0 ? await inquiry.lookUp(schoolLocations, {keys: dbns}) : [];
  return dbns.map(dbn => {
    const row = rows?.find(({system_code}) => system_code === dbn) ?? {
      system_code: dbn,
    };
    const at = pointOf(schoolLocations.position, row);
    return {row, distanceM: at && Math.round(metresBetween(home, at))};
  });
}

export function withResults(
  inquiry: Inquiry,
  listed: SchoolRecord[],
): SchoolRecord[] {
  const rows = inquiry.lookUpCopy(schoolQuality, {
    keys: listed.map(({dbn}) => dbn),
  });
  if (!rows) {
    return listed;
  }
  const bySchool = groupBy(rows, ({dbn}) => dbn);
  return listed.map(school => {
    const {name = school.title, results} = latestReport(
      bySchool.get(school.dbn) ?? [],
    );
    return {...school, title: squeeze(name), results};
  });
}

export const schools: PartBuilder<'schools'> = {
  mainSources: [...Object.values(ZONE_MAPS), schoolLocations],

  async build(inquiry, site) {
    const [zones, around, published] = await Promise.all([
      zonesAt(inquiry, site),
      rowsNear(inquiry, schoolLocations, {centre: site, radiusM: 2 * WALK_M}),
      isPublished(inquiry, schoolLocations),
    ]);
    const dbns = [
      ...new Set(SCHOOL_LEVELS.flatMap(level => zones[level]?.dbns ?? [])),
    ];
    const close = uniqueBy(around ?? [], ({row}) => row.system_code);
    const farther = await fartherSchools(
      inquiry,
      dbns.filter(dbn => !close.some(({row}) => row.system_code === dbn)),
      site,
    );
    const others = close.filter(({row}) => !dbns.includes(row.system_code));
    const walkable = others.filter(({distanceM}) => distanceM <= WALK_M);
    const [near, radiusM] =
      walkable.length < FEW ? [others, 2 * WALK_M] : [walkable, WALK_M];
    const zoned = dbns.flatMap(dbn =>
      [...close, ...farther].filter(({row}) => row.system_code === dbn),
    );
    const items = withResults(
      inquiry,
      [...zoned, ...near].map(({row, distanceM}) => ({
        ...schoolRecord(row),
        status: dbns.includes(row.system_code) ? 'zoned' : 'nearby',
        distanceM,
      })),
    );
    return {
      items,
      summary: {count: items.length},
      zones,
      zoneYear: ZONE_YEAR,
      directoryYear: DIRECTORY_YEAR,
      nearby: around && {radiusM, published: published !== false},
    };
  },
};
