import type {Period, Point} from '@city/contract';
import {boxAround} from '../common/geometry.ts';
import {serviceRequests} from '../datasets/service-requests.source.ts';
import {
  and,
  during,
  rowCount,
  type RowOf,
  type Selection,
} from '../sources/soql.ts';
import type {Inquiry} from './inquiry.ts';
import {inReach} from './nearby.ts';

type Counted<By extends Selection> = RowOf<By> & {requests: number};

/**
 * Counts 311 requests without fetching them. The portal groups them by point as
 * well, so the circle is cut here, exactly as it is for a list of requests.
 */
export async function requestCountsNear<By extends Selection>(
  inquiry: Inquiry,
  {centre, radiusM, period}: {centre: Point; radiusM: number; period: Period},
  by: By,
): Promise<Counted<By>[] | undefined> {
  const {position, date, columns} = serviceRequests;
  const keys = {
    ...by,
    latitude: columns.latitude,
    longitude: columns.longitude,
  };
  const groups = (await inquiry.select(
    serviceRequests,
    {...keys, requests: rowCount},
    {
      where: and(
        position.inBox(boxAround(centre, radiusM)),
        during(date, period),
      ),
      group: Object.values(keys),
    },
  )) as Counted<By>[] | undefined;
  return (
    groups &&
    inReach(serviceRequests, groups, centre, radiusM).map(({row}) => row)
  );
}

export const totalRequests = (groups: {requests: number}[]): number =>
  groups.reduce((sum, {requests}) => sum + requests, 0);
