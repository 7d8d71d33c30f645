import {
  SCHOOL_LEVELS,
  type Point,
  type ReportPart,
  type SchoolZone,
} from '@city/contract';
import {boxAround} from '../../common/geometry.ts';
import {squeeze} from '../../common/text.ts';
import {
  elementaryZones,
  highZones,
  middleZones,
} from '../../datasets/school-zones.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {covers} from '../../reading/nearby.ts';
import {isPublished} from '../../reading/publication.ts';
import type {Row} from '../../sources/dataset.ts';

export const ZONE_MAPS = {
  elementary: elementaryZones,
  middle: middleZones,
  high: highZones,
};

type ZoneMap = typeof elementaryZones;

/** Of every outline that holds the point, since a few of them overlap. */
function readZone(rows: Row<ZoneMap>[]): SchoolZone {
  const dbns = [
    ...new Set(rows.flatMap(row => row.dbn?.match(/\d\d[A-Z]\d{3}/g) ?? [])),
  ];
  const remarks =
    squeeze([...new Set(rows.map(row => row.remarks))].join(' ')) || undefined;
  if (dbns.length > 0) {
    return {type: 'zoned', dbns, remarks};
  }
  // Only the remarks tell a choice district from a park.
  return remarks && /choice|no zoned school/i.test(remarks)
    ? {
        type: 'choice',
        dbns,
        remarks,
        district: /District (\d+)/i.exec(remarks)?.[1],
      }
    : {type: 'unzoned', dbns, remarks};
}

/** The nearest zone is never taken for the address's own: a seat at a school depends on it. */
async function zoneAt(
  inquiry: Inquiry,
  map: ZoneMap,
  point: Point,
): Promise<SchoolZone | undefined> {
  const [rows, published] = await Promise.all([
    inquiry.lookUp(map, {box: boxAround(point, 0)}),
    isPublished(inquiry, map),
  ]);
  if (!rows || published === undefined) {
    return undefined;
  }
  const holding = rows.filter(row => covers(map, row, point));
  return holding.length > 0
    ? readZone(holding)
    : {type: published ? 'uncovered' : 'unpublished', dbns: []};
}

export const zonesAt = async (
  inquiry: Inquiry,
  point: Point,
): Promise<ReportPart<'schools'>['zones']> =>
  Object.fromEntries(
    await Promise.all(
      SCHOOL_LEVELS.map(async level => [
        level,
        await zoneAt(inquiry, ZONE_MAPS[level], point),
      ]),
    ),
  );
