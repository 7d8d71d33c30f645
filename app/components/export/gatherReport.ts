import {
  partLifetimeSec,
  type PartKind,
  type ReportPart,
  type SectionKind,
  type Site,
} from '@city/contract';
import type {Answer} from '../../services/api/cachedQuery';
import {queryClient} from '../../services/api/queryClient';
import {fetchWholePart, partQuery} from '../../services/api/report';
import type {GatheredSection} from './document/documentSection';
import type {GatheredReport} from './document/reportDocument';

type ReportOrder = Omit<GatheredReport, 'overview' | 'sections'> & {
  sections: SectionKind[];
};

/** What the screen shows of a part, once it has stopped loading. */
async function settled<K extends PartKind>(
  kind: K,
  site: Site,
): Promise<{part?: ReportPart<K>; failure?: string; old?: boolean}> {
  const query = partQuery(kind, site);
  const read = () =>
    queryClient.getQueryState<Answer<ReportPart<K>>>(query.queryKey);
  if (read()?.fetchStatus !== 'idle') {
    // Joins the request that is under way.
    await queryClient.prefetchQuery({...query, staleTime: 0});
  }
  const {data, error, dataUpdatedAt = 0} = read() ?? {};
  const outlived = Date.now() - dataUpdatedAt > partLifetimeSec(kind) * 1000;
  return data
    ? {part: data.value, old: data.offline || Boolean(error) || outlived}
    : {failure: error?.message};
}

async function gatherSection(
  kind: SectionKind,
  {address, everyRecord}: ReportOrder,
): Promise<GatheredSection> {
  const section = {kind, ...(await settled(kind, address))};
  const {part} = section;
  if (!everyRecord || !part || part.items.length >= part.total) {
    return section;
  }
  try {
    const whole = await fetchWholePart(kind, address);
    // Paging may have refreshed the first page too.
    return {kind, ...(await settled(kind, address)), part: whole};
  } catch (error) {
    return {...section, failure: (error as Error).message};
  }
}

/** Never fails: whatever could not be had is reported in the document. */
export async function gatherReport(
  order: ReportOrder,
  onSection?: () => void,
): Promise<GatheredReport> {
  const [overview, ...sections] = await Promise.all([
    settled('overview', order.address),
    ...order.sections.map(kind =>
      gatherSection(kind, order).finally(() => onSection?.()),
    ),
  ]);
  return {...order, overview: overview.part, sections};
}
