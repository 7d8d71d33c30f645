import {
  COPIED_SECTIONS,
  PAGE_SIZE,
  PART_SCHEMAS,
  partLifetimeSec,
  SECTION_KINDS,
  type PartKind,
  type ReportPart,
  type Site,
} from '@city/contract';
import {
  cachedQuery,
  recall,
  type CachedQuery,
  type CachedRequest,
} from './cachedQuery';
import {queryClient} from './queryClient';

const partRequest = <K extends PartKind>(
  kind: K,
  {lat, lon, bbl, bin}: Site,
  offset?: number,
): CachedRequest<ReportPart<K>> => ({
  path: `/report/${kind}`,
  params: {lat, lon, bbl, bin, offset},
  schema: PART_SCHEMAS[kind],
  ttlSec: partLifetimeSec(kind),
});

export const partQuery = <K extends PartKind>(
  kind: K,
  site: Site,
  offset?: number,
): CachedQuery<ReportPart<K>> => cachedQuery(partRequest(kind, site, offset));

/** Only five or six requests to one host are sent at once, so the quick ones must not queue behind the slow. */
const ASKING_ORDER = [
  ...new Set<PartKind>([...COPIED_SECTIONS, ...SECTION_KINDS, 'overview']),
];

export const loadReport = (
  site: Site,
  freshness: {staleTime?: 0} = {},
): Promise<unknown> =>
  Promise.all(
    ASKING_ORDER.map(kind =>
      queryClient.prefetchQuery({...partQuery(kind, site), ...freshness}),
    ),
  );

export const recallReport = (site: Site): void =>
  ASKING_ORDER.forEach(kind => recall(partRequest(kind, site)));

async function joinPages<K extends PartKind>(
  kind: K,
  site: Site,
  freshness: {staleTime?: 0},
): Promise<{part: ReportPart<K>; agree: boolean}> {
  const page = async (offset?: number): Promise<ReportPart<K>> =>
    (
      await queryClient.fetchQuery({
        ...partQuery(kind, site, offset),
        ...freshness,
      })
    ).value;
  const first = await page();
  const offsets = Array.from(
    {length: Math.ceil(first.total / PAGE_SIZE) - 1},
    (_, index) => (index + 1) * PAGE_SIZE,
  );
  const pages: ReportPart[] = [
    first,
    ...(await Promise.all(offsets.map(page))),
  ];
  const items = new Map(
    pages.flatMap(each => each.items.map(item => [item.id, item] as const)),
  );
  return {
    part: {...first, items: [...items.values()]},
    agree: pages.every(({total}) => total === items.size),
  };
}

/** A part with every page of its list. Pages kept from different times are asked for again. */
export async function fetchWholePart<K extends PartKind>(
  kind: K,
  site: Site,
): Promise<ReportPart<K>> {
  const kept = await joinPages(kind, site, {});
  return kept.agree
    ? kept.part
    : (await joinPages(kind, site, {staleTime: 0})).part;
}
